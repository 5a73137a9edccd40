import type { SettingsPatch } from '@pit/core/schemas/settings';
import type { Snapshot } from '@pit/core/schemas/snapshot';
import { writeSchema, type Write } from '@pit/core/schemas/write';
import { refreshAll, signIn } from '../src/store/actions';
import { memoryDevice } from './memoryDevice';
import { standInBackend, type StandInOptions } from './standIn/standInBackend';

export const TEST_EMAIL = 'investor@example.com';

export interface AppOptions extends Omit<StandInOptions, 'clock'> {
  /** Over a base currency of EUR. Null leaves onboarding undone. */
  settings?: SettingsPatch | null;
  /** Already on the server. */
  writes?: Write[];
  snapshots?: Snapshot[];
  pro?: boolean;
  /** Where the clock stands until `setTime`. Left out, it is the real one. */
  now?: string;
  signedIn?: boolean;
}

/** The real store, signed in to the stand-in backend and synced with it. */
export async function signedInApp(options: AppOptions = {}) {
  const { settings = {}, writes = [], snapshots, signedIn = true } = options;
  let { now } = options;
  const clock = () => (now ? new Date(now) : new Date());
  const standIn = standInBackend({ ...options, clock });
  const account = standIn.accountFor(TEST_EMAIL);
  if (options.pro) {
    account.grant({ proSource: 'lifetime', proExpiresAt: null });
  }
  if (settings) {
    const input = { baseCurrency: 'EUR', ...settings } as const;
    account.apply({ op: 'patchSettings', input });
  }
  writes.forEach(write => account.apply(writeSchema.parse(write)));
  account.store({ snapshots });

  const device = memoryDevice(clock);
  const app = device.launch(standIn.transport);
  await app.started;
  if (signedIn) {
    await app.store.dispatch(signIn(standIn.openSession(TEST_EMAIL)));
    await app.store.dispatch(refreshAll());
  }
  return {
    ...app,
    standIn,
    account,
    device,
    setTime(instant: string) {
      now = instant;
    },
  };
}
