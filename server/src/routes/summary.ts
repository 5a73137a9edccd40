import type { Endpoint } from './endpoint';

export const summaryEndpoints: Endpoint[] = [];
