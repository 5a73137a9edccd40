import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { apiClient } from './apiClient';

/** Runs a built `server.js` as its own process, as an operator does. */
export async function startServerProcess(
  script: string,
  env: Record<string, string>,
  args: string[] = [],
) {
  const child = spawn(process.execPath, [script, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'error', ...env },
    // Away from any `.env` of the checkout.
    cwd: env.DATA_DIR,
  });
  const exited = once(child, 'close');
  let output = '';
  const collect = (chunk: Buffer) => (output += chunk);
  child.stdout.on('data', collect);
  child.stderr.on('data', collect);

  async function printed(pattern: RegExp): Promise<string> {
    while (!pattern.test(output)) {
      await Promise.race([
        once(child.stdout, 'data'),
        exited.then(() => Promise.reject(new Error(output))),
      ]);
    }
    return pattern.exec(output)?.[1] ?? '';
  }

  const url = await printed(/running at (\S+)/);
  const guest = apiClient(() => url);

  return {
    url,
    pid: child.pid,
    output: () => output,
    async signIn(email: string): Promise<{ token: string; userId: string }> {
      await guest.ok('POST', '/auth/code', { email });
      const code = await printed(new RegExp(`code for ${email}: (\\d+)`));
      return guest.ok('POST', '/auth/verify', { email, code });
    },
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
