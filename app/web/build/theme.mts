import path from 'node:path';
import { runnerImport } from 'vite';
import type * as Theme from '../../src/styles/theme.ts';

/** Loaded by Vite, since Node would take the app's files for CommonJS. */
export const { module: theme } = await runnerImport<typeof Theme>(
  path.join(import.meta.dirname, '../../src/styles/theme.ts'),
);
