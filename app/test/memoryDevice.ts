import type { Session } from '@pit/core/schemas/account';
import { systemClock, type Clock } from '@pit/core/time/clock';
import { v4 } from 'uuid';
import type { Transport } from '../src/services/backend/transport';
import type { DeviceEvent } from '../src/services/device';
import { decodeFrame } from '../src/services/storage/frameRecord';
import type { KeyValueStorage } from '../src/services/storage/keyValue';
import { start } from '../src/store/actions';
import { createStore } from '../src/store/createStore';
import type { Services } from '../src/store/services';

const FRAME_KEY = 'first-frame';
const NEVER = new Promise<never>(() => {});

/**
 * A STAND-IN for a phone or a browser, for tests only. Its disk and keychain
 * outlive the apps launched on it; two apps at once are two browser tabs.
 */
export function memoryDevice(clock: Clock = systemClock) {
  const watchers = new Map<object, (keys: string[]) => void>();
  const device = {
    disk: new Map<string, string>(),
    token: null as Session | null,
    /** Runs before each change of the disk, and may throw or kill the app. */
    beforeWrite: (_keys: string[]) => {},
    firstFrame: () => decodeFrame(device.disk.get(FRAME_KEY) ?? null),
    launch,
  };

  function launch(transport: Transport, more: Partial<Services> = {}) {
    const { disk } = device;
    const timers = new Set<{ delayMs: number; task: () => void }>();
    const listeners = new Set<(event: DeviceEvent) => void>();
    let alive = true;

    /** A killed app neither acts nor hears back. */
    async function step<Result>(act: () => Result | Promise<Result>) {
      await (alive ? undefined : NEVER);
      const outcome = alive ? (async () => act())() : NEVER;
      await outcome.catch(() => {});
      return alive ? outcome : NEVER;
    }

    const change = (keys: string[], act: () => void, announce = false) =>
      step(() => {
        device.beforeWrite(keys);
        if (alive) {
          act();
          watchers.forEach(
            (report, owner) => announce && owner !== storage && report(keys),
          );
        }
      });

    const storage: KeyValueStorage = {
      getMany: keys => step(() => keys.map(key => disk.get(key) ?? null)),
      keys: () => step(() => [...disk.keys()]),
      setMany: entries =>
        change(Object.keys(entries), () =>
          Object.entries(entries).forEach(([key, text]) => disk.set(key, text)),
        ),
      update: (key, edit) =>
        change([key], () => disk.set(key, edit(disk.get(key) ?? null)), true),
      removeMany: keys =>
        change(keys, () => keys.forEach(key => disk.delete(key)), true),
      watch(report) {
        watchers.set(storage, report);
        return () => watchers.delete(storage);
      },
    };

    const keep = (token: Session | null) =>
      step(() => {
        device.token = token;
      });

    const store = createStore({
      transport: request => step(() => transport(request)),
      storage,
      frameSlot: {
        read: () => step(() => disk.get(FRAME_KEY) ?? null),
        write: text => storage.setMany({ [FRAME_KEY]: text }),
        clear: () => storage.removeMany([FRAME_KEY]),
      },
      keychain: {
        read: () => step(() => device.token),
        write: keep,
        clear: () => keep(null),
      },
      watchDevice(report) {
        listeners.add(report);
        return () => listeners.delete(report);
      },
      cleanups: [],
      clock,
      newId: () => v4(),
      afterPaint: async () => {},
      after(delayMs, task) {
        const timer = { delayMs, task };
        timers.add(timer);
        return () => timers.delete(timer);
      },
      ...more,
    });

    return {
      store,
      started: store.dispatch(start()),
      report: (event: DeviceEvent) => listeners.forEach(tell => tell(event)),
      /** Timers fire only here. */
      fireTimers: () =>
        [...timers].forEach(timer => timers.delete(timer) && timer.task()),
      delays: () => [...timers].map(({ delayMs }) => delayMs),
      kill() {
        alive = false;
        watchers.delete(storage);
      },
    };
  }

  return device;
}
