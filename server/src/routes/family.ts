import type { Endpoint } from './endpoint';

export const familyEndpoints: Endpoint[] = [];
