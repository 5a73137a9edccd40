import fs from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';

/** Bundles our own code. The package's `dependencies` stay outside. */
export async function buildServer(outdir: string): Promise<void> {
  await build({
    entryPoints: {
      server: path.join(import.meta.dirname, '../server/src/main.ts'),
      csvThread: path.join(import.meta.dirname, '../server/src/csvThread.ts'),
    },
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    banner: { js: '#!/usr/bin/env node' },
    logLevel: 'warning',
  });
  fs.writeFileSync(path.join(outdir, 'package.json'), '{"type":"module"}\n');
}
