import { recountFreePurchases } from '../services/billing/grants';
import { recheckPurchases } from '../services/billing/recheck';
import { perServer } from '../services/context';
import type { Job } from './job';

const progressOf = perServer(() => ({ recounted: false }));

export const purchaseJobs: Job[] = [
  { name: 'purchases', everyMinutes: 60, run: recheckPurchases },
  {
    // Settings change only with a restart, so this has work once after each.
    name: 'test-purchases',
    everyMinutes: 1,
    async run(context) {
      if (!progressOf(context).recounted) {
        await recountFreePurchases(context);
        progressOf(context).recounted = true;
      }
    },
  },
];
