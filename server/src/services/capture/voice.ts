import type { CaptureReply } from '@pit/core/schemas/capture';
import type { User } from '../../db/models/accounts';
import { hasAi } from '../ai/chat';
import { transcribe } from '../ai/speech';
import type { Context } from '../context';
import { readQuota } from '../quota';
import { countTry } from '../rateLimits';
import { readByModel } from './modelReading';
import { checkRecording } from './recording';
import { toReviewRows } from './rows';
import { readSentence } from './sentence/readSentence';

/** Voice has no quota, so this is what bounds the operator's cost. */
const TRIES = { name: 'voice', points: 60, seconds: 3600 };

async function replyTo(
  context: Context,
  user: User,
  text: string,
  signal: AbortSignal,
): Promise<CaptureReply> {
  const readings =
    text && hasAi(context)
      ? await readByModel(context, { text, signal })
      : readSentence(text);
  return {
    rows: await toReviewRows(context, readings, 'voice'),
    quota: await readQuota(context, user),
  };
}

export async function importSentence(
  context: Context,
  user: User,
  text: string,
  signal: AbortSignal,
): Promise<CaptureReply> {
  await countTry(context, TRIES, user.id);
  return replyTo(context, user, text, signal);
}

export async function importRecording(
  context: Context,
  user: User,
  audio: Buffer,
  signal: AbortSignal,
): Promise<CaptureReply> {
  await countTry(context, TRIES, user.id);
  const recording = await checkRecording(audio);
  const transcript = await transcribe(context, recording, signal);
  return { ...(await replyTo(context, user, transcript, signal)), transcript };
}
