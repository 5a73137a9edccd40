import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from './device';

const service = 'session';

export const keychain: Keychain = {
  async read() {
    const stored = await getGenericPassword({ service });
    return stored ? { userId: stored.username, token: stored.password } : null;
  },
  async write({ userId, token }) {
    const stored = await setGenericPassword(userId, token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!stored) {
      throw new Error('The keychain did not store the token.');
    }
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
