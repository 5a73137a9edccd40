import type { Clock } from '@pit/core/time/clock';
import type { Transport } from '../services/backend/transport';
import type { Keychain, WatchDevice } from '../services/device';
import type { KeyValueStorage, Slot } from '../services/storage/keyValue';

/** All that the store needs from outside, so that it runs without a phone. */
export interface Services {
  transport: Transport;
  storage: KeyValueStorage;
  frameSlot: Slot;
  keychain: Keychain;
  watchDevice: WatchDevice;
  cleanups: readonly (() => Promise<unknown>)[];
  clock: Clock;
  newId: () => string;
  afterPaint: () => Promise<void>;
  /** Runs `task` later, unless the returned function is called first. */
  after: (delayMs: number, task: () => void) => () => void;
}
