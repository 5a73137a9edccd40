import type { ScreenGroup } from './screenGroup';

export const proScreens: ScreenGroup = {
  Paywall: {
    load: async () => (await import('../../screens/Paywall')).Paywall,
  },
};
