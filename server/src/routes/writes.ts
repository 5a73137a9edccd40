import type { Endpoint } from './endpoint';

export const writesEndpoints: Endpoint[] = [];
