import { recheckPurchases } from '../services/billing/recheck';
import type { Job } from './job';

export const purchaseJobs: Job[] = [
  { name: 'purchases', everyMinutes: 60, run: recheckPurchases },
];
