import type { Job } from './job';

export const purchaseJobs: Job[] = [];
