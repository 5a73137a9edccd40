import { Refusal, type RefusalCode } from '@pit/core/refusal';

const TIMEOUT_MS = 120_000;

interface Call {
  token?: string;
  /** A file is sent as it is, anything else as JSON. With none, it is a GET. */
  body?: object;
  signal?: AbortSignal;
}

interface Failure {
  error?: { code: RefusalCode; message: string };
}

const unreachable = () =>
  new Refusal(
    'unavailable',
    'The server did not answer. Check your connection and try again.',
  );

/** Calls the server that served this page. Every failure is a `Refusal`. */
export async function call<Reply>(
  path: string,
  { token, body, signal }: Call = {},
): Promise<Reply> {
  const isFile = body instanceof Blob;
  const response = await fetch(`/api${path}`, {
    method: body ? 'POST' : 'GET',
    headers: {
      'Content-Type': isFile ? 'text/csv' : 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: isFile ? body : JSON.stringify(body),
    signal: AbortSignal.any([
      AbortSignal.timeout(TIMEOUT_MS),
      ...(signal ? [signal] : []),
    ]),
  }).catch(() => null);
  const reply: unknown = await response?.json().catch(() => null);
  if (response?.ok && reply) {
    return reply as Reply;
  }
  const { error, ...extra } = (reply ?? {}) as Failure;
  throw error ? new Refusal(error.code, error.message, extra) : unreachable();
}
