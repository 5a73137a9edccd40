import { Refusal } from '@pit/core/refusal';
import type { ErrorRequestHandler } from 'express';
import { ConnectionError } from 'sequelize';
import type { Context } from '../services/context';
import { describeError } from '../services/log';

/** What Express and its body parsers add to the errors that they raise. */
interface RequestError {
  status?: number;
  type?: string;
  limit?: number;
}

const sizeOf = (bytes: number) =>
  bytes < 2 ** 20 ? `${bytes / 1024} kB` : `${bytes / 2 ** 20} MB`;

function refusalFor(error: unknown): Refusal | null {
  if (error instanceof Refusal) {
    return error;
  }
  const { status = 500, type, limit = 0 } = error as RequestError;
  if (type === 'entity.too.large') {
    return new Refusal(
      'too_large',
      `That is larger than the limit of ${sizeOf(limit)}.`,
    );
  }
  if (type === 'entity.parse.failed') {
    return new Refusal('invalid', 'request: the body is not valid JSON');
  }
  return status >= 400 && status < 500
    ? new Refusal('invalid', 'request: could not be read')
    : null;
}

export const replyWithError =
  ({ log }: Context): ErrorRequestHandler =>
  (error: unknown, _request, response, _next) => {
    let refusal = refusalFor(error);
    if (!refusal) {
      const requestId = response.getHeader('X-Request-Id');
      log.error({ requestId, ...describeError(error) }, 'A request failed');
      refusal =
        error instanceof ConnectionError
          ? new Refusal('unavailable', 'The server is busy. Try again soon.')
          : new Refusal('internal', 'The server failed. Try again soon.');
    }
    if (response.headersSent) {
      // A cut connection tells the client that the download is incomplete.
      response.destroy();
      return;
    }
    response.status(refusal.status).json(refusal.body);
  };
