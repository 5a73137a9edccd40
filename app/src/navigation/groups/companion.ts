import type { ScreenGroup } from './screenGroup';

export const companionScreens: ScreenGroup = {
  Plan: { load: async () => (await import('../../screens/Plan')).Plan },
  Assistant: {
    load: async () => (await import('../../screens/Assistant')).Assistant,
  },
  Family: { load: async () => (await import('../../screens/Family')).Family },
};
