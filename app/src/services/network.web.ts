import type { WatchDevice } from './device';

export const watchDevice: WatchDevice = report => {
  const watching = new AbortController();
  const { signal } = watching;
  window.addEventListener('online', () => report('connected'), { signal });
  window.addEventListener('offline', () => report('disconnected'), { signal });
  document.addEventListener(
    'visibilitychange',
    () => !document.hidden && report('foreground'),
    { signal },
  );
  return () => watching.abort();
};
