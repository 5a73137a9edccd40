import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { SetupError } from './config/config';
import { startJobs } from './jobs/scheduler';
import { openContext, type ContextOptions } from './openContext';
import { recountFreePurchases } from './services/billing/grants';
import { recordFeedSetup } from './services/market/setup';

interface ServerOptions extends ContextOptions {
  /** Holds the built pages in `web/` and `import/`. */
  pagesDir?: string;
  /** False leaves the jobs to whoever calls `runDueJobs`. */
  jobs?: boolean;
}

/** How long open requests get to finish at shutdown. */
const GRACE_MS = 10_000;

export async function startServer(options: ServerOptions) {
  const { context, idle, close } = await openContext(options);
  await recordFeedSetup(context);
  await recountFreePurchases(context);
  const { HOST, PORT } = context.config;
  const server = createApp(context, options.pagesDir).listen(PORT, HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    await close();
    throw new SetupError(
      `Cannot listen on HOST ${HOST} and PORT ${PORT}: ${(error as Error).message}`,
    );
  }
  if (options.jobs ?? true) {
    startJobs(context);
  }
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${port}`,
    context,
    idle,
    async stop() {
      const closed = once(server.close(), 'close');
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const cut = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await closed;
      clearInterval(sweep);
      clearTimeout(cut);
      await close();
    },
  };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
