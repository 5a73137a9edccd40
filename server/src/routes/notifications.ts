import type { Endpoint } from './endpoint';

export const notificationsEndpoints: Endpoint[] = [];
