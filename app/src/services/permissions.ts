import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import { MediaFailure } from './media';

/** Asks, if the system still lets the app ask. Rejects without the permission. */
export async function requireMicrophone(): Promise<void> {
  const status = await request(
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.MICROPHONE
      : PERMISSIONS.ANDROID.RECORD_AUDIO,
  );
  if (status !== RESULTS.GRANTED) {
    throw new MediaFailure(
      status === RESULTS.UNAVAILABLE ? 'noMicrophone' : 'microphoneDenied',
    );
  }
}

/** Opens this app's page in the system settings, where there is one. */
export const openAppSettings: (() => Promise<void>) | null = () =>
  openSettings('application');
