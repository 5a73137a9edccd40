import { Dec } from '@pit/core/money/decimal';
import * as field from '@pit/core/schemas/fields';
import {
  marketSchema,
  TRADABLE_TYPES,
  type Market,
} from '@pit/core/schemas/market';
import { z } from 'zod';
import type { Description } from './description';
import { MARKET_ZONES, timeOf } from './times';

const text = z
  .union([z.string(), z.number().transform(String)], 'is missing')
  .pipe(field.text(300));

const BLANK = /^(|-+|none|null|n\/a)$/i;

/** Sources have many words for "no value". */
const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess(
    value =>
      value === undefined || (typeof value === 'string' && BLANK.test(value))
        ? null
        : value,
    schema.nullable(),
  );

const number = text
  .pipe(z.string().regex(/^-?\d*\.?\d+(e[+-]?\d\d?)?$/i, 'is not a number'))
  .transform(digits => new Dec(digits))
  .refine(value => value.abs().lt(1e15), 'is too large');

const positive = number.refine(value => value.gte(1e-30), 'is not above 0');

const decimalText = (value: Dec) => value.toDecimalPlaces(40).toString();

const isPence = (code: string) => /^(GBp|GBX|GBx|gbx)$/.test(code);

/** Mixed case marks a minor unit such as `ZAc`, so it is left unsupported. */
function currencyOf(code: string): string {
  if (isPence(code)) {
    return 'GBP';
  }
  return code === code.toLowerCase() ? code.toUpperCase() : code;
}

const unitFields = {
  symbol: text.nullish(),
  currency: optional(text),
  scale: optional(positive),
  timeZone: optional(text),
};

/** The schemas of the rows that mappings give, in major units and UTC. */
export function rowSchemasFor(
  source: Description,
  { market, symbols }: { market?: Market; symbols?: string[] },
) {
  // A reply about one symbol need not name it.
  const asked = (symbols?.length === 1 && symbols[0]) || null;

  function time(
    written: string,
    row: { timeZone?: string | null },
    context: z.RefinementCtx,
  ) {
    const zone = row.timeZone ?? source.timeZone;
    const read = timeOf(written, zone ?? MARKET_ZONES[market ?? 'CRYPTO']);
    if (!read.isValid || read.year < 1900 || read.year > 2199) {
      context.addIssue(`"${written}" is not a date or time`);
    }
    return { date: read.toISODate() ?? '', at: read.toUTC().toISO() ?? '' };
  }

  function money(
    value: Dec,
    row: { currency: string | null; scale: Dec | null },
    context: z.RefinementCtx,
  ) {
    const code = row.currency ?? source.currency ?? '';
    if (!code) {
      context.addIssue('has no currency; set "currency" for this source');
    }
    const scaled = value.times(source.scale ?? row.scale ?? 1);
    return {
      amount: decimalText(isPence(code) ? scaled.div(100) : scaled),
      currency: currencyOf(code),
    };
  }

  return {
    quotes: z
      .object({
        ...unitFields,
        name: optional(text),
        ticker: optional(text),
        price: positive,
        asOf: optional(text),
      })
      .transform((row, context) => {
        const { amount, currency } = money(row.price, row, context);
        return {
          symbol: row.symbol ?? asked,
          name: row.name,
          ticker: row.ticker,
          price: amount,
          currency,
          asOf: row.asOf && time(row.asOf, row, context).at,
        };
      }),
    rates: z
      .object({ base: text, quote: text, rate: positive, asOf: optional(text) })
      .transform((row, context) => ({
        base: row.base.toUpperCase(),
        quote: row.quote.toUpperCase(),
        rate: decimalText(row.rate),
        asOf: row.asOf && time(row.asOf, {}, context).at,
      })),
    dividends: z
      .object({
        ...unitFields,
        exDate: text,
        payDate: optional(text),
        amount: number.refine(value => value.gte(0), 'is negative'),
      })
      .transform((row, context) => ({
        symbol: row.symbol ?? asked,
        exDate: time(row.exDate, row, context).date,
        payDate: row.payDate && time(row.payDate, row, context).date,
        ...money(row.amount, row, context),
      })),
    splits: z
      .object({
        ...unitFields,
        date: text,
        oldShares: number.transform(decimalText).pipe(field.positive),
        newShares: number.transform(decimalText).pipe(field.positive),
      })
      .transform((row, context) => ({
        symbol: row.symbol ?? asked,
        date: time(row.date, row, context).date,
        oldShares: row.oldShares,
        newShares: row.newShares,
      })),
    search: z.object({
      market: marketSchema,
      symbol: text.pipe(field.text(32).min(1)),
      name: optional(text),
      type: z.enum(TRADABLE_TYPES),
      currency: optional(text.transform(currencyOf)),
      exchange: optional(text),
    }),
  };
}

type Schemas = ReturnType<typeof rowSchemasFor>;

export type Rows = { [Kind in keyof Schemas]: z.output<Schemas[Kind]>[] };

/** A row of quotes that names a symbol and says that it has no price. */
export const unpricedSchema = z.object({
  symbol: text.nullish(),
  price: optional(z.never()),
});
