import { Refusal } from '@pit/core/refusal';
import type { CaptureReply } from '@pit/core/schemas/capture';
import PQueue from 'p-queue';
import type { User } from '../../db/models/accounts';
import { hasAi } from '../ai/chat';
import { perServer, type Context } from '../context';
import { withDeadline } from '../deadline';
import { withQuota } from '../quota';
import { countTry } from '../rateLimits';
import { requirePro } from '../users';
import { cleanImage } from './image';
import { readByModel } from './modelReading';
import { readScreen } from './ocr/readScreen';
import { recognize } from './ocr/recognize';
import { toReviewRows } from './rows';

/** Bounds the work on images that find nothing, which costs no quota. */
const TRIES = { name: 'screenshot', points: 120, seconds: 3600 };

const OCR_MS = 90_000;
const MAX_WAITING = 16;

/** One image at a time, since each takes two threads. */
const ocrQueueOf = perServer(() => new PQueue({ concurrency: 1 }));

async function readLocally(
  context: Context,
  jpeg: Buffer,
  cancel: AbortSignal,
) {
  const queue = ocrQueueOf(context);
  const late = new Refusal(
    'unavailable',
    'The server could not read the image in time. Try again soon.',
  );
  if (queue.size >= MAX_WAITING) {
    throw late;
  }
  const words = await withDeadline(cancel, { ms: OCR_MS, late }, signal =>
    queue.add(() => recognize(jpeg, signal), { signal, throwOnTimeout: true }),
  );
  return readScreen(words);
}

export async function importScreenshot(
  context: Context,
  user: User,
  upload: { image: Buffer; requestId?: string; signal: AbortSignal },
): Promise<CaptureReply> {
  const { image, requestId, signal } = upload;
  requirePro(context, user, 'Screenshot import');
  await countTry(context, TRIES, user.id);
  const { result, quota } = await withQuota<CaptureReply['rows']>(
    context,
    user.id,
    {
      kind: 'screenshots',
      requestId,
      input: image,
      signal,
      worthCharging: rows => rows.length > 0,
    },
    async () => {
      const jpeg = await cleanImage(image);
      const text = 'Copy the holdings in this screenshot.';
      const readings = hasAi(context)
        ? await readByModel(context, { text, jpeg, signal })
        : await readLocally(context, jpeg, signal);
      return toReviewRows(context, readings, 'screenshot');
    },
  );
  return { rows: result, quota };
}
