import {
  acceptSchema,
  inviteSchema,
  linkSchema,
} from '@pit/core/schemas/family';
import { totalsSchema } from '@pit/core/schemas/summary';
import { accept, invite, leave, partnerOf } from '../services/family/links';
import { familyTotals } from '../services/family/totals';
import { endpoint } from './endpoint';

export const familyEndpoints = [
  endpoint(
    {
      method: 'get',
      path: '/family',
      summary: 'Read the combined totals; 404 with no partner',
      reply: totalsSchema,
    },
    ({ context, caller }) => familyTotals(context, caller),
  ),
  endpoint(
    {
      method: 'get',
      path: '/family/link',
      summary: 'Whether the caller has a partner',
      reply: linkSchema,
    },
    async ({ context, caller }) => ({
      linked: Boolean(await partnerOf(context, caller.id)),
    }),
  ),
  endpoint(
    {
      method: 'post',
      path: '/family/invite',
      summary: 'Make a code that one person can use within 48 hours',
      reply: inviteSchema,
    },
    ({ context, caller }) => invite(context, caller.id),
  ),
  endpoint(
    {
      method: 'post',
      path: '/family/accept',
      summary: 'Link with the person who made a code',
      body: acceptSchema,
    },
    ({ context, caller, body, request }) =>
      accept(context, caller.id, body.code, request.ip ?? ''),
  ),
  endpoint(
    {
      method: 'delete',
      path: '/family',
      summary: 'Leave the family, or withdraw an open invite',
    },
    ({ context, caller }) => leave(context, caller.id),
  ),
];
