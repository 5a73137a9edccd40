import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import morgan from 'morgan';
import type { Context } from '../services/context';

export const assignRequestId: RequestHandler = (_request, response, next) => {
  response.setHeader('X-Request-Id', randomUUID());
  next();
};

/** Logs the route's pattern, so no id, query or body reaches the log. */
export const logRequests = ({ log }: Context): RequestHandler =>
  morgan<Request, Response>((tokens, request, response) => {
    log.info({
      requestId: response.getHeader('X-Request-Id'),
      method: request.method,
      route: (request.route as { path: string } | undefined)?.path,
      status: response.statusCode,
      ms: Number(tokens['response-time']?.(request, response, 1)),
    });
    return undefined;
  });
