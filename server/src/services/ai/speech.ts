import { LIMITS } from '@pit/core/limits';
import * as field from '@pit/core/schemas/fields';
import { z } from 'zod';
import type { Context } from '../context';
import { callEndpoint } from './endpointCall';

const transcriptSchema = z.object({
  text: field.text(2 * LIMITS.questionCharacters),
});

/** What was said in a recording; empty for silence. */
export function transcribe(
  context: Context,
  recording: File,
  signal: AbortSignal,
): Promise<string> {
  return callEndpoint(context, 'speech', signal, async ({ model, post }) => {
    const form = new FormData();
    form.set('file', recording);
    form.set('model', model);
    form.set('response_format', 'json');
    const reply = await post('audio/transcriptions', form);
    return transcriptSchema.parse(JSON.parse(reply)).text;
  });
}
