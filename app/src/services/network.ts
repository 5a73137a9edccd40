import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { BACKEND_URL } from '../config/backend';
import type { WatchDevice } from './device';

export const watchDevice: WatchDevice = report => {
  // NetInfo would probe a third party. Our own requests are the only probe.
  NetInfo.configure({
    reachabilityUrl: `${BACKEND_URL}/api/health`,
    reachabilityShouldRun: () => false,
  });
  let wasConnected = true;
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null && isConnected !== wasConnected) {
      wasConnected = isConnected;
      report(isConnected ? 'connected' : 'disconnected');
    }
  });
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') {
      report('foreground');
    }
  });
  return () => {
    stopNetInfo();
    appState.remove();
  };
};
