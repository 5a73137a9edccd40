import { Refusal } from '@pit/core/refusal';
import { inviteSchema, linkSchema } from '@pit/core/schemas/family';
import { totalsSchema } from '@pit/core/schemas/summary';
import type { Backend } from './client';

export const fetchLinked = async (backend: Backend) =>
  (
    await backend.request({
      method: 'GET',
      path: '/family/link',
      reply: linkSchema,
    })
  ).linked;

/** Null with no partner, also one who left between the two requests. */
export async function fetchFamily(backend: Backend) {
  if (!(await fetchLinked(backend))) {
    return null;
  }
  return backend
    .request({ method: 'GET', path: '/family', reply: totalsSchema })
    .catch((error: unknown) => {
      if (error instanceof Refusal && error.code === 'not_found') {
        return null;
      }
      throw error;
    });
}

export const createInvite = (backend: Backend) =>
  backend.request({
    method: 'POST',
    path: '/family/invite',
    reply: inviteSchema,
  });

export const acceptInvite = (backend: Backend, code: string) =>
  backend.request({ method: 'POST', path: '/family/accept', body: { code } });

/** Also withdraws an open invite. */
export const leaveFamily = (backend: Backend) =>
  backend.request({ method: 'DELETE', path: '/family' });
