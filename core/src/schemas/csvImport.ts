import { z } from 'zod';
import * as field from './fields';
import { reviewRowSchema } from './review';

/** What a column of a list of positions can hold. */
export const COLUMN_ROLES = [
  'symbol',
  'isin',
  'name',
  'quantity',
  'currency',
  'price',
  'value',
  'cost',
  'totalCost',
  'type',
  'market',
  'priceDate',
  'heldSince',
  'rate',
  'maturity',
  'withholding',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

const mappingSchema = z.partialRecord(z.enum(COLUMN_ROLES), z.int().min(0));
/** The index of each role's column, from 0. */
export type ColumnMapping = z.infer<typeof mappingSchema>;

/** Query of `POST /import/csv`. Each option replaces what would be detected. */
export const csvOptionsSchema = z.object({
  mapping: z
    .string()
    .regex(/^(\w+:\d{1,4}(,|$))*$/, 'must be pairs such as symbol:0,quantity:2')
    .transform(text =>
      Object.fromEntries(
        [...text.matchAll(/(\w+):(\d+)/g)].map(([, role, index]) => [
          role,
          Number(index),
        ]),
      ),
    )
    .pipe(mappingSchema)
    .optional(),
  decimalMark: z.enum(['.', ',']).optional(),
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
  delimiter: z.enum([',', ';', '\t', '|']).optional(),
  encoding: z.string().max(30).optional(),
  /** For rows that state none. */
  currency: field.currency.optional(),
});
export type CsvOptions = z.infer<typeof csvOptionsSchema>;

/** How a file was read. A 422 carries it too, as far as it is known. */
const csvLayoutSchema = z.object({
  format: z.enum(['ibkr', 'export', 'generic']),
  /** Empty for a broker's statement, which needs no mapping. */
  columns: z.array(z.object({ heading: z.string(), sample: z.string() })),
  mapping: mappingSchema,
});
export type CsvLayout = z.infer<typeof csvLayoutSchema>;

const skippedRowSchema = z.object({
  /** The row's number as a spreadsheet shows it. */
  line: z.int(),
  what: z.string(),
  why: z.enum([
    'total',
    'bond',
    'derivative',
    'short',
    'zero-quantity',
    'no-quantity',
    'no-name',
    'debt',
    'currency',
    'unreadable',
    'transactions',
    'correction',
  ]),
  reason: z.string(),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

const importedPaymentSchema = z.object({
  /** Derived from the account, instrument, date and currency. */
  id: field.id,
  /** The id of its row; null when the statement no longer lists the shares. */
  holdingId: field.id.nullable(),
  kind: z.literal('dividend'),
  name: z.string(),
  /** Before tax. */
  amount: field.figure,
  withheld: field.figure,
  currency: field.currency,
  payDate: field.date,
  /** An earlier import stored it, though the user may since have removed it. */
  saved: z.boolean(),
});
export type ImportedPayment = z.infer<typeof importedPaymentSchema>;

/** Reply of `POST /import/csv`. */
export const csvPreviewSchema = csvLayoutSchema.extend({
  encoding: z.string(),
  rows: z.array(reviewRowSchema),
  payments: z.array(importedPaymentSchema),
  skipped: z.array(skippedRowSchema),
});
export type CsvPreview = z.infer<typeof csvPreviewSchema>;
