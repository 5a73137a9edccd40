import {
  lookupReplySchema,
  searchReplySchema,
  type Market,
} from '@pit/core/schemas/market';
import type { Backend } from './client';

export const searchSymbols = (
  backend: Backend,
  text: string,
  signal: AbortSignal,
) =>
  backend.request({
    method: 'GET',
    path: '/market/search',
    query: { q: text },
    reply: searchReplySchema,
    signal,
  });

export const lookUpSymbol = (
  backend: Backend,
  query: { market: Market; symbol: string },
) =>
  backend.request({
    method: 'GET',
    path: '/market/lookup',
    query,
    reply: lookupReplySchema,
  });
