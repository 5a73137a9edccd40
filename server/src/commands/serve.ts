import path from 'node:path';
import { Command } from 'commander';
import { startServer } from '../startServer';

interface Serving {
  url: string;
  stop(): Promise<void>;
}

/** The build puts the pages and the thread's script beside the server's code. */
const options = () => ({
  env: process.env,
  pagesDir: path.resolve(import.meta.dirname),
  csvThread: path.join(import.meta.dirname, 'csvThread.js'),
});

function announce(server: Serving, title: string): void {
  console.log(`${title} is running at ${server.url}`);
  let stopping: Promise<void> | undefined;
  const stop = () => {
    stopping ??= server.stop().then(() => process.exit(0));
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
}

export const serveCommand = new Command('serve')
  .description('run the server with the app’s screens and the import page')
  .action(async () =>
    announce(await startServer(options()), 'Passive Income Tracker'),
  );

export const demoCommand = new Command('demo')
  .description('run on a throw-away folder, with sample data')
  .action(async () => {
    const { startDemo } = await import('../demo/startDemo');
    announce(await startDemo(options()), 'The demo, with sample data,');
  });
