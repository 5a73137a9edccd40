import type { Endpoint } from './endpoint';

export const syncEndpoints: Endpoint[] = [];
