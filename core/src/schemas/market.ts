import { z } from 'zod';
import * as field from './fields';

export const MARKETS = ['US', 'HK', 'CN', 'EU', 'CNFUND', 'CRYPTO'] as const;
export const marketSchema = z.enum(MARKETS);
export type Market = z.infer<typeof marketSchema>;

export const TRADABLE_TYPES = ['stock', 'fund', 'crypto'] as const;

export const splitSchema = z.object({
  /** The first day on which the new shares trade. */
  date: field.date,
  oldShares: field.positive,
  newShares: field.positive,
});
export type Split = z.infer<typeof splitSchema>;

/** One per ex-date and currency: amounts that share both are added up. */
export const dividendEventSchema = z.object({
  exDate: field.date,
  payDate: field.date.nullable(),
  /** Per share as declared, in major units, not adjusted for later splits. */
  amount: field.figure,
  currency: field.currency,
});
export type DividendEvent = z.infer<typeof dividendEventSchema>;

export const quoteSchema = z.object({
  /** In major units, and more than 0. */
  price: field.figure,
  currency: field.currency,
  /** The market's time. */
  asOf: field.instant,
  fetchedAt: field.instant,
});
export type Quote = z.infer<typeof quoteSchema>;

export const instrumentSchema = z.object({
  market: marketSchema,
  symbol: z.string(),
  /** The last good quote. */
  quote: quoteSchema.nullable(),
  /** The sources answered and none knows the symbol. Never an outage. */
  unknown: z.boolean(),
  /** Oldest first. */
  dividends: z.array(dividendEventSchema),
  /** Oldest first, including those that no quote has followed yet. */
  splits: z.array(splitSchema),
  /** Null until a source has answered for dividends and splits. */
  eventsFetchedAt: field.instant.nullable(),
  /** No source gives dividends for its market, or none knows the symbol. */
  noDividendSource: z.literal(true).optional(),
});
export type Instrument = z.infer<typeof instrumentSchema>;

export const rateTableSchema = z.object({
  base: field.currency,
  /** `bundled` is the dated table of a server that has no source of rates. */
  origin: z.enum(['feed', 'bundled']),
  fetchedAt: field.instant,
  /** Units per 1 of `base`, which is listed too. Each is the last good one. */
  rates: z.partialRecord(
    field.currency,
    z.object({ rate: field.figure, asOf: field.instant }),
  ),
});
export type RateTable = z.infer<typeof rateTableSchema>;

/** Reply of `GET /market`: the caller's prices and rates. */
export const marketReplySchema = z.object({
  instruments: z.array(instrumentSchema),
  rates: rateTableSchema.nullable(),
  /** The markets for which the server has a source of quotes. */
  quotedMarkets: z.array(marketSchema),
});
export type MarketReply = z.infer<typeof marketReplySchema>;

export const searchHitSchema = z.object({
  market: marketSchema,
  symbol: z.string(),
  name: z.string(),
  type: z.enum(TRADABLE_TYPES),
  currency: field.currency.nullable(),
});
export type SearchHit = z.infer<typeof searchHitSchema>;

export const searchQuerySchema = z.object({ q: field.text(80).min(1) });

/** Reply of `GET /market/search`. */
export const searchReplySchema = z.object({
  status: z.enum(['ok', 'no_source', 'unreachable']),
  results: z.array(searchHitSchema),
});
export type SearchReply = z.infer<typeof searchReplySchema>;

export const lookupQuerySchema = z.object({
  market: marketSchema,
  symbol: field.text(32).min(1),
});

/** Reply of `GET /market/lookup`: a symbol's price before it is held. */
export const lookupReplySchema = z.object({
  status: z.enum(['priced', 'unknown', 'no_source', 'unreachable']),
  instrument: instrumentSchema.nullable(),
});
export type LookupReply = z.infer<typeof lookupReplySchema>;
