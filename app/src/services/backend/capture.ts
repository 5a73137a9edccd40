import {
  captureReplySchema,
  quotaReplySchema,
  type CaptureReply,
} from '@pit/core/schemas/capture';
import type { Media } from '../media';
import type { Backend } from './client';

/** Outlasts the server's own limit for a transcription and a reading. */
const TIMEOUT_MS = 260_000;

/** A call that reads holdings. It saves nothing. */
export type CaptureCall = (
  backend: Backend,
  signal: AbortSignal,
) => Promise<CaptureReply>;

const post =
  (path: string, body: unknown): CaptureCall =>
  (backend, signal) =>
    backend.request({
      method: 'POST',
      path,
      body,
      signal,
      timeoutMs: TIMEOUT_MS,
      reply: captureReplySchema,
    });

/** Sending an image again under the same `requestId` is charged once. */
export function readScreenshot(image: Media, requestId: string): CaptureCall {
  const form = new FormData();
  form.append('requestId', requestId);
  image.appendTo(form, 'image');
  return post('/import/screenshot', form);
}

export function readRecording(audio: Media): CaptureCall {
  const form = new FormData();
  audio.appendTo(form, 'audio');
  return post('/import/voice', form);
}

export const readSentence = (text: string): CaptureCall =>
  post('/import/sentence', { text });

export async function fetchQuota(backend: Backend) {
  const { quota } = await backend.request({
    method: 'GET',
    path: '/quota',
    reply: quotaReplySchema,
  });
  return quota;
}
