import type { Endpoint } from './endpoint';

export const appleEndpoints: Endpoint[] = [];
