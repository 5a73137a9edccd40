import { syncReplySchema } from '@pit/core/schemas/sync';
import { writeReplySchema, type Write } from '@pit/core/schemas/write';
import type { Backend } from './client';

export const sendWrite = (backend: Backend, write: Write, timeoutMs?: number) =>
  backend.request({
    method: 'POST',
    path: '/writes',
    body: write,
    reply: writeReplySchema,
    timeoutMs,
  });

export const fetchChanges = (
  backend: Backend,
  cursor?: string,
  timeoutMs?: number,
) =>
  backend.request({
    method: 'GET',
    path: '/sync',
    query: { cursor },
    reply: syncReplySchema,
    timeoutMs,
  });

/** Has the server refetch old prices. The next sync brings what changed. */
export const refreshMarket = (backend: Backend) =>
  backend.request({ method: 'GET', path: '/market', text: true });

export const checkHealth = (backend: Backend) =>
  backend.request({ method: 'GET', path: '/health', open: true });

export const revokeToken = (backend: Backend) =>
  backend.request({
    method: 'POST',
    path: '/auth/sign-out',
    body: {},
    timeoutMs: 5000,
  });

export const requestDeletion = (backend: Backend) =>
  backend.request({
    method: 'DELETE',
    path: '/account',
    body: { confirm: 'DELETE' },
    timeoutMs: 60_000,
  });
