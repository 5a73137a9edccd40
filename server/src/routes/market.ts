import type { Endpoint } from './endpoint';

export const marketEndpoints: Endpoint[] = [];
