import { pro } from '../../i18n/en/pro';
import type { Backend } from '../backend/client';
import type { Billing } from './billing';
import { localBilling } from './localBilling';

/** A browser has no store. It shows what was bought on a phone. */
export const storeBilling = (backend: Backend): Billing => ({
  ...localBilling(backend),
  products: async () => [],
  purchase: () => Promise.reject(new Error(pro.notSoldHere)),
});

export const watchPurchases = () => () => {};
