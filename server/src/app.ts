import { Refusal } from '@pit/core/refusal';
import compression from 'compression';
import express, { Router, type Express } from 'express';
import { replyWithError } from './middleware/errors';
import { servePages } from './middleware/pages';
import { assignRequestId, logRequests } from './middleware/requestLog';
import { RESOURCES } from './routes';
import type { Context } from './services/context';

function serveApi(context: Context): Router {
  const api = Router().use(
    assignRequestId,
    logRequests(context),
    (_request, response, next) => {
      // The pages' other security headers mean nothing on JSON.
      response.setHeader('Cache-Control', 'no-store');
      response.setHeader('X-Content-Type-Options', 'nosniff');
      next();
    },
  );
  api.use(['/sync', '/market', '/export', '/payments'], compression());
  for (const { method, path, serve } of Object.values(RESOURCES).flat()) {
    api[method](path, serve(context));
  }
  return api.use(() => {
    throw new Refusal('not_found', 'There is no such call.');
  });
}

export function createApp(context: Context, pagesDir?: string): Express {
  const app = express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', context.config.TRUST_PROXY)
    .use('/api', serveApi(context));
  if (pagesDir) {
    app.use(servePages(pagesDir));
  }
  return app.use(replyWithError(context));
}
