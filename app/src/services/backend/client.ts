import { Refusal, REFUSAL_CODES } from '@pit/core/refusal';
import { z } from 'zod';
import { parseJson } from '../parseJson';
import { Cancelled, Unreachable } from './errors';
import type { Incoming, Outgoing, Transport } from './transport';

const DEFAULT_TIMEOUT_MS = 15_000;

interface Call extends Omit<Outgoing, 'token' | 'timeoutMs'> {
  /** Needs no sign-in. */
  open?: true;
  timeoutMs?: number;
}

/** Its calls reject with a `Refusal`, `Unreachable` or `Cancelled`. */
export interface Backend {
  request<Reply>(call: Call & { reply: z.ZodType<Reply> }): Promise<Reply>;
  request(call: Call & { text: true }): Promise<string>;
  request(call: Call): Promise<unknown>;
}

/** The signed-in user on whose behalf a request is made. */
export interface Bearer {
  token(): Promise<string>;
  /** The server answered this user's token with a 401. */
  rejected(refusal: Refusal): Promise<void>;
}

interface Options {
  transport: Transport;
  bearer?: () => Bearer | undefined;
  onContact?: (answered: boolean) => void;
}

const errorBodySchema = z.looseObject({
  error: z.object({ code: z.enum(REFUSAL_CODES), message: z.string() }),
});

/**
 * A reply that is not in the API's own shape came from a proxy or a Wi-Fi
 * portal. It counts as no answer, whatever its status.
 */
function read({ status, text }: Incoming, reply?: z.ZodType, raw?: true) {
  if (status >= 300) {
    const { error, ...extra } = errorBodySchema.parse(parseJson(text));
    return new Refusal(error.code, error.message, extra);
  }
  if (raw) {
    return text;
  }
  const body: unknown = JSON.parse(text || '{}');
  return reply ? reply.parse(body) : body;
}

export function createBackend({
  transport,
  bearer,
  onContact,
}: Options): Backend {
  async function request({
    open,
    reply,
    text,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    ...call
  }: Call & { reply?: z.ZodType; text?: true }) {
    const user = open ? undefined : bearer?.();
    const token = await user?.token();
    let answer: unknown;
    try {
      const incoming = await transport({ ...call, token, timeoutMs });
      answer = read(incoming, reply, text);
    } catch {
      if (call.signal?.aborted) {
        throw new Cancelled();
      }
      onContact?.(false);
      throw new Unreachable();
    }
    if (!(answer instanceof Refusal)) {
      onContact?.(true);
      return answer;
    }
    if (answer.status < 500) {
      onContact?.(true);
    }
    if (answer.status === 401) {
      await user?.rejected(answer);
    }
    throw answer;
  }
  return { request } as Backend;
}
