import type { Endpoint } from './endpoint';

export const settingsEndpoints: Endpoint[] = [];
