import type { Endpoint } from './endpoint';

export const assistantEndpoints: Endpoint[] = [];
