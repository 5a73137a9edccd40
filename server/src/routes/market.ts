import {
  lookupQuerySchema,
  lookupReplySchema,
  marketReplySchema,
  searchQuerySchema,
  searchReplySchema,
} from '@pit/core/schemas/market';
import { freshMarket, lookUp } from '../services/market/onRequest';
import { searchMarket } from '../services/market/search';
import { countTry } from '../services/rateLimits';
import { endpoint } from './endpoint';

/** Keeps one user from spending the operator's allowance at a source. */
const QUESTIONS = { name: 'market', points: 120, seconds: 60 };

export const marketEndpoints = [
  endpoint(
    {
      method: 'get',
      path: '/market',
      summary: 'The caller’s prices and rates, refetched if over an hour old',
      reply: marketReplySchema,
    },
    ({ context, caller }) => freshMarket(context, caller.id),
  ),
  endpoint(
    {
      method: 'get',
      path: '/market/search',
      summary: 'Find instruments by symbol, name or ISIN',
      query: searchQuerySchema,
      reply: searchReplySchema,
    },
    async ({ context, caller, query }) => {
      await countTry(context, QUESTIONS, caller.id);
      return searchMarket(context, query.q);
    },
  ),
  endpoint(
    {
      method: 'get',
      path: '/market/lookup',
      summary: 'A symbol’s price before it is held',
      query: lookupQuerySchema,
      reply: lookupReplySchema,
    },
    async ({ context, caller, query }) => {
      await countTry(context, QUESTIONS, caller.id);
      return lookUp(context, query.market, query.symbol);
    },
  ),
];
