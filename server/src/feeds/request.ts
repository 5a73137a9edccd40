import type { Source } from './description';
import { FeedFailure } from './failure';
import type { Question, Reply } from './reading';

const MAX_REPLY_MB = 5;

export const PLACEHOLDER = /\{(\w+)\}/g;

const dayInSeconds = (date?: string) => date && `${Date.parse(date) / 1000}`;

/** What each placeholder of an address stands for. */
export const placeholdersOf = (
  source: Pick<Source, 'currency'>,
  question: Question,
  now: Date,
): Record<string, string | string[] | undefined> => ({
  market: question.market,
  symbol: question.symbols?.[0],
  symbols: question.symbols,
  from: question.from,
  fromSeconds: dayInSeconds(question.from),
  nowSeconds: `${Math.floor(now.getTime() / 1000)}`,
  text: question.text,
  base: source.currency,
  quote: question.quote,
});

function addressOf(source: Source, question: Question, now: Date): URL {
  const values = placeholdersOf(source, question, now);
  return new URL(
    source.url.replace(PLACEHOLDER, (_whole, name: string) =>
      [values[name] ?? []].flat().map(encodeURIComponent).join(','),
    ),
  );
}

function checkStatus(status: number, retryAfter: unknown): void {
  const message = `The source answered with status ${status}.`;
  if (status === 429) {
    const seconds = Number(retryAfter) > 0 ? Number(retryAfter) : 60;
    const waitMs = Math.min(seconds, 3600) * 1000;
    throw new FeedFailure('rate_limited', message, waitMs);
  }
  if (status >= 502 && status <= 504) {
    throw new FeedFailure('unreachable', message);
  }
  if (status === 400 || status === 422) {
    throw new FeedFailure('bad_request', message);
  }
  if (status >= 300 && status < 400) {
    throw new FeedFailure('status', `${message} Redirects are not followed.`);
  }
  if (status !== 200 && status !== 404) {
    throw new FeedFailure('status', message);
  }
}

function failureOf(error: unknown, { timeoutMs }: Source): FeedFailure {
  const { code = 'no code', message } = error as NodeJS.ErrnoException;
  if (code === 'ERR_CANCELED') {
    return new FeedFailure('timeout', `No reply within ${timeoutMs} ms.`);
  }
  return message.startsWith('maxContentLength')
    ? new FeedFailure('too_large', `The reply is over ${MAX_REPLY_MB} MB.`)
    : new FeedFailure('unreachable', `The request failed (${code}).`);
}

/** Gives a reply with status 200 or 404, or throws a `FeedFailure`. */
export async function send(
  source: Source,
  question: Question,
  now: Date,
  stopping?: AbortSignal,
): Promise<Reply> {
  const { default: axios } = await import('axios');
  const address = addressOf(source, question, now);
  const isLocal = /^(127\.[\d.]+|localhost|\[::1\])$/.test(address.hostname);
  // The timeout of axios alone would let a slow drip of bytes go on forever.
  const cutoff = new AbortController();
  const cut = () => cutoff.abort();
  const timer = setTimeout(cut, source.timeoutMs);
  stopping?.addEventListener('abort', cut);
  const response = await axios
    .get<Buffer>(address.href, {
      headers: source.headers,
      responseType: 'arraybuffer',
      maxContentLength: MAX_REPLY_MB * 1024 * 1024,
      // A redirect would carry the secrets to a host that nobody configured.
      maxRedirects: 0,
      validateStatus: null,
      signal: cutoff.signal,
      ...(isLocal && { proxy: false }),
    })
    .catch((error: unknown) => {
      throw failureOf(error, source);
    })
    .finally(() => {
      clearTimeout(timer);
      stopping?.removeEventListener('abort', cut);
    });
  checkStatus(response.status, response.headers['retry-after']);
  return { status: response.status, body: response.data };
}
