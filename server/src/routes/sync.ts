import { syncQuerySchema, syncReplySchema } from '@pit/core/schemas/sync';
import { withPaymentsBooked } from '../services/settle';
import { changesSince } from '../services/sync';
import { endpoint } from './endpoint';

export const syncEndpoints = [
  endpoint(
    {
      method: 'get',
      path: '/sync',
      summary: 'Read what changed since a cursor, a page at a time',
      query: syncQuerySchema,
      reply: syncReplySchema,
    },
    async ({ context, caller, query }) =>
      changesSince(
        context,
        await withPaymentsBooked(context, caller),
        query.cursor,
      ),
  ),
];
