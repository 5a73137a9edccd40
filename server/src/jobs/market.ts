import type { Job } from './job';

export const marketJobs: Job[] = [];
