import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '@pit/core/refusal';
import type { CsvOptions, CsvPreview } from '@pit/core/schemas/csvImport';
import PQueue from 'p-queue';
import type { Context } from '../context';
import { readCsv } from './readCsv';

export interface Task {
  bytes: Uint8Array;
  options: CsvOptions;
}

export type Answer =
  { preview: CsvPreview } | { refusal: ConstructorParameters<typeof Refusal> };

/** A file up to this size is read in less time than a thread takes to start. */
const SMALL_BYTES = 8 * 1024;

/** Reading one takes a core and many times its size in memory. */
const threads = new PQueue({ concurrency: 2 });

async function askThread(script: string, task: Task, signal: AbortSignal) {
  signal.throwIfAborted();
  const thread = new Worker(script, { workerData: task });
  try {
    const [answer] = await once(thread, 'message', { signal });
    return answer as Answer;
  } catch (error) {
    signal.throwIfAborted();
    throw error;
  } finally {
    await thread.terminate();
  }
}

/** As `readCsv`, while the server goes on answering other requests. */
export async function readCsvAside(
  { csvThread }: Context,
  bytes: Buffer,
  options: CsvOptions,
  signal: AbortSignal,
): Promise<CsvPreview> {
  if (!csvThread || bytes.length <= SMALL_BYTES) {
    return readCsv(bytes, options);
  }
  const answer = await threads.add(
    () => askThread(csvThread, { bytes, options }, signal),
    { throwOnTimeout: true },
  );
  if ('refusal' in answer) {
    throw new Refusal(...answer.refusal);
  }
  return answer.preview;
}
