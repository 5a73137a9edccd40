import type { Session } from '@pit/core/schemas/account';

/** Holds the session's token. Rejects while the device cannot be read. */
export interface Keychain {
  read(): Promise<Session | null>;
  write(session: Session): Promise<void>;
  clear(): Promise<void>;
}

export type DeviceEvent = 'connected' | 'disconnected' | 'foreground';

/** Reports the device's events until the returned function is called. */
export type WatchDevice = (report: (event: DeviceEvent) => void) => () => void;
