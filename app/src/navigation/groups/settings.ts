import type { ScreenGroup } from './screenGroup';

export const settingsScreens: ScreenGroup = {
  Settings: {
    load: async () => (await import('../../screens/Settings')).SettingsScreen,
  },
  Spending: {
    load: async () => (await import('../../screens/Spending')).SpendingScreen,
  },
  Restore: {
    load: async () => (await import('../../screens/Restore')).RestoreScreen,
  },
};
