import { recheckPurchases } from '../services/billing/recheck';
import type { Job } from './job';

export const purchasesJob: Job = {
  name: 'purchases',
  everyMinutes: 60,
  run: recheckPurchases,
};
