import fs from 'node:fs';
import { afterAll, vi } from 'vitest';

// No test cuts the power, so none need wait for the disk. Calls can still be
// spied on, and a server in a process of its own does wait.
fs.fsyncSync = () => {};

// The next file runs in the same process.
afterAll(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});
