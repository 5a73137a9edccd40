import { BACKEND_URL } from '../config/backend';
import { afterPaint } from '../services/afterPaint';
import { httpTransport } from '../services/backend/transport';
import { clock } from '../services/clock';
import { removeTemporaryFiles } from '../services/files';
import { newId } from '../services/ids';
import { keychain } from '../services/keychain';
import { watchDevice } from '../services/network';
import { sessionCleanups } from '../services/sessionCleanups';
import { deviceStorage } from '../services/storage/deviceStorage';
import { frameSlot } from '../services/storage/frameSlot';
import { start } from './actions';
import { createStore, type AppStore } from './createStore';

let store: AppStore | undefined;

/** The app's one store, on this device's services. The first call starts it. */
export function openAppStore(): AppStore {
  if (!store) {
    store = createStore({
      transport: httpTransport(BACKEND_URL),
      storage: deviceStorage,
      frameSlot,
      keychain,
      watchDevice,
      cleanups: sessionCleanups,
      clock,
      newId,
      afterPaint,
      after(delayMs, task) {
        const timer = setTimeout(task, delayMs);
        return () => clearTimeout(timer);
      },
    });
    void store.dispatch(start());
    // An export that was being shared when the app was killed.
    removeTemporaryFiles().catch(() => {});
  }
  return store;
}
