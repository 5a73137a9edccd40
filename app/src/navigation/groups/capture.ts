import type { ScreenGroup } from './screenGroup';

export const captureScreens: ScreenGroup = {
  ScreenshotImport: {
    load: async () =>
      (await import('../../screens/ScreenshotImport')).ScreenshotImport,
  },
  VoiceEntry: {
    load: async () => (await import('../../screens/VoiceEntry')).VoiceEntry,
  },
  Review: { load: async () => (await import('../../screens/Review')).Review },
};
