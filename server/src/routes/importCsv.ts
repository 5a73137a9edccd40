import type { Endpoint } from './endpoint';

export const importCsvEndpoints: Endpoint[] = [];
