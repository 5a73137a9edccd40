import type { CsvPart } from '@pit/core/export/file';
import {
  restorePreviewSchema,
  restoreReplySchema,
} from '@pit/core/export/preview';
import { isWholeExport } from '@pit/core/export/write';
import type { PickedFile } from '../filePicker';
import type { Backend } from './client';
import { Unreachable } from './errors';

/** The largest account, over a slow connection. */
const TIMEOUT_MS = 10 * 60_000;

const BYTE_ORDER_MARK = '\uFEFF';

interface Download {
  signal: AbortSignal;
  onDownload(bytes: number): void;
}

interface Upload {
  signal?: AbortSignal;
  onUpload(fraction: number): void;
}

/** A Wi-Fi portal answers 200 too, and its page must not pass for the data. */
async function download(
  backend: Backend,
  path: string,
  watch: Download,
  isGenuine: (text: string) => boolean,
): Promise<string> {
  const text = await backend.request({
    ...watch,
    method: 'GET',
    path,
    text: true,
    timeoutMs: TIMEOUT_MS,
  });
  if (!isGenuine(text)) {
    throw new Unreachable();
  }
  return text;
}

export const downloadExport = (backend: Backend, watch: Download) =>
  download(backend, '/export', watch, isWholeExport);

export async function downloadCsv(
  backend: Backend,
  part: CsvPart,
  watch: Download,
): Promise<string> {
  const text = await download(backend, `/export/${part}.csv`, watch, reply =>
    /^\uFEFF?\w+,/.test(reply),
  );
  // Decoding the reply drops the mark by which a spreadsheet knows UTF-8.
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
}

function upload(file: PickedFile, watch: Upload, leftOut: string[] = []) {
  const body = new FormData();
  body.append('leaveOut', leftOut.join(','));
  file.appendTo(body, 'file');
  return { ...watch, method: 'POST', body, timeoutMs: TIMEOUT_MS } as const;
}

export const previewRestore = (
  backend: Backend,
  file: PickedFile,
  watch: Upload,
) =>
  backend.request({
    ...upload(file, watch),
    path: '/restore/preview',
    reply: restorePreviewSchema,
  });

export const sendRestore = (
  backend: Backend,
  file: PickedFile,
  leftOut: string[],
  watch: Upload,
) =>
  backend.request({
    ...upload(file, watch, leftOut),
    path: '/restore',
    reply: restoreReplySchema,
  });
