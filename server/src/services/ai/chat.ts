import * as field from '@pit/core/schemas/fields';
import { z } from 'zod';
import type { Context } from '../context';
import { callEndpoint } from './endpointCall';

interface Prompt {
  /** Our own instructions. What the user supplied belongs in `text`. */
  system: string;
  text: string;
  jpeg?: Buffer;
  signal: AbortSignal;
}

/** A reply that was cut short or filtered is no result. */
const completionSchema = z.object({
  choices: z.tuple(
    [
      z.object({
        message: z.object({ content: field.text(200_000).min(1) }),
        finish_reason: z
          .string()
          .nullish()
          .refine(reason => reason !== 'length' && reason !== 'content_filter'),
      }),
    ],
    z.unknown(),
  ),
});

export const hasAi = ({ config }: Context): boolean =>
  Boolean(config.AI_BASE_URL);

function userContent({ text, jpeg }: Prompt) {
  if (!jpeg) {
    return text;
  }
  const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  return [
    { type: 'text' as const, text },
    { type: 'image_url' as const, image_url: { url } },
  ];
}

/** The model's reply as text that can be stored, or an `upstream` refusal. */
export async function askModel(
  context: Context,
  prompt: Prompt,
): Promise<string> {
  const { ChatOpenAICompletions } = await import('@langchain/openai');
  return callEndpoint(context, 'AI', prompt.signal, async call => {
    const chat = new ChatOpenAICompletions({
      model: call.model,
      // The client insists on a key; `call.post` sends the real one, if any.
      apiKey: 'unused',
      maxRetries: 0,
      configuration: {
        baseURL: call.baseUrl,
        logLevel: 'off',
        // Leaves out the headers that the client takes from the environment.
        fetch: async (_url, request) =>
          new Response(
            await call.post('chat/completions', String(request?.body)),
            { headers: { 'Content-Type': 'application/json' } },
          ),
      },
    });
    // Unlike `invoke`, this runs no callbacks, so no variable in the
    // environment can trace or print what users send.
    const completion = await chat.completionWithRetry(
      {
        model: call.model,
        messages: [
          { role: 'system', content: prompt.system },
          { role: 'user', content: userContent(prompt) },
        ],
      },
      { signal: call.signal },
    );
    return completionSchema.parse(completion).choices[0].message.content;
  });
}
