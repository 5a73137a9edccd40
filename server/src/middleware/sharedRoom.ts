import { Refusal } from '@pit/core/refusal';
import type { Request, RequestHandler } from 'express';

const LARGEST_AT_ONCE = 2;

/** A body of unknown or compressed length may be as large as is allowed. */
function sizeOf({ headers }: Request, largest: number): number {
  const declared = Number(headers['content-length'] ?? largest);
  return headers['content-encoding'] ? largest : Math.min(declared, largest);
}

/**
 * Lets `read` take a body only while this process has room for it, since the
 * body and all that is made of it stay in memory until the reply.
 */
export function withSharedRoom(
  largest: number,
  read: RequestHandler,
): RequestHandler {
  let room = LARGEST_AT_ONCE * largest;
  return (request, response, next) => {
    const size = sizeOf(request, largest);
    // A response that has closed would never give its room back.
    if (size > room || response.closed) {
      const message =
        'The server is reading other large files. Try again soon.';
      return next(new Refusal('rate_limited', message));
    }
    room -= size;
    response.once('close', () => {
      room += size;
    });
    return read(request, response, next);
  };
}
