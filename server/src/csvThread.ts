// The script of the thread that reads one large CSV file.
import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '@pit/core/refusal';
import type { Answer, Task } from './services/csvImport/offThread';
import { readCsv } from './services/csvImport/readCsv';

function answerTo({ bytes, options }: Task): Answer {
  try {
    return { preview: readCsv(Buffer.from(bytes), options) };
  } catch (error) {
    if (error instanceof Refusal) {
      return { refusal: [error.code, error.message, error.extra] };
    }
    throw error;
  }
}

parentPort?.postMessage(answerTo(workerData as Task));
