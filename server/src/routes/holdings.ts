import { Refusal } from '@pit/core/refusal';
import * as field from '@pit/core/schemas/fields';
import { holdingInputSchema, holdingSchema } from '@pit/core/schemas/holding';
import { writeReplySchema } from '@pit/core/schemas/write';
import { z } from 'zod';
import { listHoldings } from '../services/listings';
import { applyWrite } from '../services/writes';
import { endpoint } from './endpoint';
import { idParams, stamped, stampQuery, wholeRecord } from './stamps';

const reply = writeReplySchema.pick({ holding: true, appliedRevision: true });

export const holdingsEndpoints = [
  endpoint(
    {
      method: 'get',
      path: '/holdings',
      summary: 'List the caller’s holdings; anyone else’s are refused',
      query: z.object({ userId: z.string().toLowerCase().optional() }),
      reply: z.object({ holdings: z.array(holdingSchema) }),
    },
    async ({ context, caller, query: { userId = caller.id } }) => {
      if (userId !== caller.id) {
        throw new Refusal('forbidden', 'These holdings are not available.');
      }
      return { holdings: await listHoldings(context, caller.id) };
    },
  ),
  endpoint(
    {
      method: 'put',
      path: '/holdings/:id',
      summary: 'Add or replace a holding',
      params: idParams,
      body: wholeRecord(holdingInputSchema.safeExtend(field.writeStamp)),
      reply,
    },
    ({ context, caller, params, body }) =>
      applyWrite(context, caller.id, {
        op: 'putHolding',
        id: params.id,
        ...stamped(body),
      }),
  ),
  endpoint(
    {
      method: 'delete',
      path: '/holdings/:id',
      summary: 'Delete a holding; `mistake` also removes its Payments',
      params: idParams,
      query: stampQuery.extend({ mistake: z.stringbool().optional() }),
      body: z.object(field.writeStamp),
      reply,
    },
    ({ context, caller, params, query, body }) =>
      applyWrite(context, caller.id, {
        op: 'deleteHolding',
        id: params.id,
        ...query,
        ...body,
      }),
  ),
  endpoint(
    {
      method: 'post',
      path: '/holdings/:id/undo',
      summary: 'Bring back a deleted holding',
      params: idParams,
      body: z.object(field.writeStamp),
      reply,
    },
    ({ context, caller, params, body }) =>
      applyWrite(context, caller.id, {
        op: 'undoHolding',
        id: params.id,
        ...body,
      }),
  ),
];
