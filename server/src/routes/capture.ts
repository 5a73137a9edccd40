import type { Endpoint } from './endpoint';

export const captureEndpoints: Endpoint[] = [];
