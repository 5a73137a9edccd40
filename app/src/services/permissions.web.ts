import { MediaFailure } from './media';

/** A browser asks when recording starts, and only on HTTPS or localhost. */
export async function requireMicrophone(): Promise<void> {
  if (!navigator.mediaDevices) {
    throw new MediaFailure('noMicrophone');
  }
}

/** A page cannot open the browser's settings. */
export const openAppSettings: (() => Promise<void>) | null = null;
