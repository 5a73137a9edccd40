import { startAiStandIn } from '../../../server/test/aiStandIn';
import { startFeedStandIn } from '../../../server/test/feedStandIn';
import { chromiumPath } from './browser';
import { test as base } from './fixtures';

type Ai = Awaited<ReturnType<typeof startAiStandIn>>;
type Feed = Awaited<ReturnType<typeof startFeedStandIn>>;

const running =
  <StandIn extends Ai | Feed>(start: () => Promise<StandIn>) =>
  // Playwright reads a fixture's needs from this pattern.
  async ({}, provide: (standIn: StandIn) => Promise<void>) => {
    const standIn = await start();
    await provide(standIn);
    await standIn.stop();
  };

/** With a fake microphone, and stand-ins for a file's `serverEnv` to name. */
export const test = base.extend<{}, { ai: Ai; feed: Feed }>({
  ai: [running(startAiStandIn), { scope: 'worker' }],
  feed: [running(startFeedStandIn), { scope: 'worker' }],
  launchOptions: {
    executablePath: chromiumPath(),
    args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'],
  },
});
