import type { Endpoint } from './endpoint';

export const billingEndpoints: Endpoint[] = [];
