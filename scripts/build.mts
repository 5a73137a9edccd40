import fs from 'node:fs';
import path from 'node:path';
import { build } from 'vite';
import { buildServer } from './buildServer.mts';

const root = path.join(import.meta.dirname, '..');
const dist = path.join(root, 'dist');

fs.rmSync(dist, { recursive: true, force: true });
await buildServer(dist);
for (const page of ['app', 'import-page']) {
  await build({
    configFile: path.join(root, page, 'vite.config.mts'),
    logLevel: 'warn',
  });
}
