import type { Endpoint } from './endpoint';

export const paymentsEndpoints: Endpoint[] = [];
