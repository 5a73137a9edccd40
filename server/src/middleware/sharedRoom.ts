import { Refusal } from '@pit/core/refusal';
import type { Request, RequestHandler } from 'express';

/** A body of unknown or compressed length may be as large as is allowed. */
function sizeOf({ headers }: Request, largest: number): number {
  const declared = Number(headers['content-length'] ?? largest);
  return headers['content-encoding'] ? largest : Math.min(declared, largest);
}

/**
 * Lets `read` take a body only while this process has room for it, since the
 * body and all that is made of it stay in memory until the reply. There is room
 * for `atOnce` of the largest, and one user gets the room of one.
 */
export function withSharedRoom(
  { largest, atOnce }: { largest: number; atOnce: number },
  read: RequestHandler,
): RequestHandler {
  const bodies = new Set<{ userId: unknown; size: number }>();
  const sum = (some: { size: number }[]) =>
    some.reduce((total, { size }) => total + size, 0);

  return (request, response, next) => {
    const body = {
      userId: response.locals.userId,
      size: sizeOf(request, largest),
    };
    const all = [...bodies, body];
    const putOff = (cause: string) =>
      next(new Refusal('rate_limited', `${cause} Try again soon.`));
    if (sum(all.filter(({ userId }) => userId === body.userId)) > largest) {
      return putOff('The server is still reading another file of yours.');
    }
    // A response that has closed would never give its room back.
    if (sum(all) > atOnce * largest || response.closed) {
      return putOff('The server is reading other large files.');
    }
    bodies.add(body);
    response.once('close', () => bodies.delete(body));
    return read(request, response, next);
  };
}
