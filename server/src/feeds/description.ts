import * as field from '@pit/core/schemas/fields';
import { marketSchema, MARKETS } from '@pit/core/schemas/market';
import iconv from 'iconv-lite';
import jsonata from 'jsonata';
import { z } from 'zod';

export const KINDS = [
  'quotes',
  'rates',
  'dividends',
  'splits',
  'search',
] as const;
export type Kind = (typeof KINDS)[number];

const expression = z.string().transform((text, context) => {
  try {
    return jsonata(text, { timeout: 10_000, stack: 200 });
  } catch (error) {
    const { message, position } = error as jsonata.JsonataError;
    context.addIssue(`is not valid JSONata at ${position}: ${message}`);
    return z.NEVER;
  }
});

const mappings = {
  quotes: expression.optional(),
  rates: expression.optional(),
  dividends: expression.optional(),
  splits: expression.optional(),
  search: expression.optional(),
} satisfies Record<Kind, z.ZodType>;

/** One address and how to read its replies. See docs/market-data.md. */
export const descriptionSchema = z.strictObject({
  url: z.string('is required'),
  /** Added to the path of `url`, for a layout that has several requests. */
  path: z.string().optional(),
  headers: z.record(z.string().regex(/^[\w-]+$/), z.string()).default({}),
  markets: z
    .array(marketSchema)
    .min(1)
    .default([...MARKETS]),
  kinds: z.array(z.enum(KINDS)).min(1).optional(),
  spelling: expression.optional(),
  aliases: z.record(z.string(), z.string().min(1)).default({}),
  batchSize: z.int().min(1).max(1000).default(50),
  spacingMs: z.int().min(0).max(600_000).default(0),
  timeoutMs: z.int().min(1).max(120_000).default(10_000),

  format: z.enum(['json', 'csv', 'xml', 'lines']).default('json'),
  charset: z
    .string()
    .refine(iconv.encodingExists, 'is not a known charset')
    .default('utf-8'),
  delimiter: z.string().min(1).default(','),
  error: expression.optional(),
  unknown: expression.optional(),
  valid: z.string('is required without a layout').pipe(expression),
  ...mappings,

  currency: z
    .string()
    .regex(/^[A-Z]{2}[A-Za-z]$/, 'must be a code such as "USD" or "GBX"')
    .optional(),
  /** True for a reply that does not tell whether `currency` is right. */
  currencyAssumed: expression.optional(),
  currencies: z.array(field.currency).min(1).optional(),
  scale: field.positive.optional(),
  timeZone: field.timeZone.optional(),
  splitAdjusted: z.boolean().default(false),
  repeatedSplitDays: z.int().min(0).max(90).default(0),
});

export type Description = z.output<typeof descriptionSchema>;

/** The requests of a ready-made layout, with no address. */
export type Layout = Omit<z.input<typeof descriptionSchema>, 'url'>[];

/** A description that is ready to be asked. */
export interface Source extends Description {
  name: string;
  kinds: Kind[];
  /** The values that `url` and `headers` took from the environment. */
  secrets: string[];
}
