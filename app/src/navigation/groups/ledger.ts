import type { ScreenGroup } from './screenGroup';

export const ledgerScreens: ScreenGroup = {
  Holdings: {
    load: async () => (await import('../../screens/Holdings')).Holdings,
  },
  Income: { load: async () => (await import('../../screens/Income')).Income },
  AddMenu: {
    load: async () => (await import('../../screens/AddMenu')).AddMenu,
    sheet: true,
  },
  HoldingForm: {
    load: async () => (await import('../../screens/HoldingForm')).HoldingForm,
  },
  HoldingDetail: {
    load: async () =>
      (await import('../../screens/HoldingDetail')).HoldingDetail,
  },
  PaymentForm: {
    load: async () => (await import('../../screens/PaymentForm')).PaymentForm,
  },
  UnsavedChanges: {
    load: async () =>
      (await import('../../screens/UnsavedChanges')).UnsavedChanges,
  },
};
