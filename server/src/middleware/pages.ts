import path from 'node:path';
import compression from 'compression';
import express, { Router } from 'express';
import helmet from 'helmet';

const filesOf = (folder: string) =>
  express.static(folder, {
    redirect: false,
    setHeaders(response, file) {
      const hashed = path.basename(path.dirname(file)) === 'assets';
      response.setHeader(
        'Cache-Control',
        hashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

/** Serves the app's screens at `/` and the CSV page at `/import`. */
export function servePages(pagesDir: string): Router {
  const importPage = path.join(pagesDir, 'import');
  return Router()
    .use(
      helmet({
        contentSecurityPolicy: {
          directives: {
            // It would break a server that is reached over plain HTTP.
            upgradeInsecureRequests: null,
            imgSrc: ["'self'", 'data:', 'blob:'],
            connectSrc: ["'self'", 'blob:'],
            fontSrc: ["'self'", 'data:'],
            styleSrc: ["'self'", "'unsafe-inline'"],
          },
        },
      }),
      compression(),
    )
    .get('/import', (_request, response) =>
      response.sendFile('index.html', { root: importPage }),
    )
    .use('/import', filesOf(importPage))
    .use(filesOf(path.join(pagesDir, 'web')));
}
