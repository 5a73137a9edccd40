import type { Endpoint } from './endpoint';

export const holdingsEndpoints: Endpoint[] = [];
