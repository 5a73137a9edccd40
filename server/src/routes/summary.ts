import { summarySchema } from '@pit/core/schemas/summary';
import { summaryJson } from '../services/summary';
import { endpoint } from './endpoint';

export const summaryEndpoints = [
  endpoint(
    {
      method: 'get',
      path: '/summary',
      summary: 'Read the numbers, rounded as on screen. It waits for no feed',
      reply: summarySchema,
    },
    async ({ context, caller, response }) => {
      const json = await summaryJson(context, caller);
      response.type('json').send(json);
    },
  ),
];
