import type { StackParams, TabParams } from '../config/routes';
import { captureScreens } from './groups/capture';
import { companionScreens } from './groups/companion';
import { ledgerScreens } from './groups/ledger';
import { overviewScreens } from './groups/overview';
import { proScreens } from './groups/pro';
import { settingsScreens } from './groups/settings';
import { lazyScreen } from './lazyScreen';

const LATER_TABS: readonly string[] = ['Holdings', 'Income', 'Plan'];

// In the order in which they are preloaded.
const all = Object.entries({
  ...ledgerScreens,
  ...overviewScreens,
  ...settingsScreens,
  ...companionScreens,
  ...proScreens,
  ...captureScreens,
}).map(([name, { load, sheet }]) => ({ name, sheet, ...lazyScreen(load) }));

type Named<Params> = (typeof all)[number] & { name: keyof Params };

export const tabScreens = all.filter((screen): screen is Named<TabParams> =>
  LATER_TABS.includes(screen.name),
);

export const stackScreens = all.filter(
  (screen): screen is Named<StackParams> => !LATER_TABS.includes(screen.name),
);

export const signInScreen = lazyScreen(
  async () => (await import('../screens/SignIn')).SignIn,
);

export const onboardingScreen = lazyScreen(
  async () => (await import('../screens/Onboarding')).Onboarding,
);

const PAUSE_MS = 20;

/**
 * Loads every screen, with a pause for input between them, so that each opens
 * at once and an open page keeps working offline. A failure shows only when
 * that screen is opened.
 */
export async function preloadScreens(signal: AbortSignal): Promise<void> {
  for (const screen of [...tabScreens, ...stackScreens, signInScreen]) {
    await new Promise<void>(resolve => setTimeout(resolve, PAUSE_MS));
    if (signal.aborted) {
      return;
    }
    await screen.preload().catch(() => {});
  }
}
