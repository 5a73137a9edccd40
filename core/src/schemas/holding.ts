import { z } from 'zod';
import * as field from './fields';
import { marketSchema, splitSchema, TRADABLE_TYPES } from './market';

export const HOLDING_TYPES = [
  ...TRADABLE_TYPES,
  'cash',
  'deposit',
  'property',
] as const;
export const holdingTypeSchema = z.enum(HOLDING_TYPES);
export type HoldingType = z.infer<typeof holdingTypeSchema>;

export const isTradable = (
  type: HoldingType,
): type is (typeof TRADABLE_TYPES)[number] =>
  type === 'stock' || type === 'fund' || type === 'crypto';

const sourceSchema = z.enum(['manual', 'screenshot', 'voice', 'csv']);

const positionEntrySchema = z.object({
  /** The day of the trade. The first entry opens the holding. */
  date: field.date,
  /** Signed, in the units of `typedOn`. */
  change: field.figure,
  typedOn: field.date,
});
export type PositionEntry = z.infer<typeof positionEntrySchema>;

const depositTermsSchema = z.object({
  from: field.date,
  principal: field.nonNegative,
  rate: field.percentage,
  currency: field.currency,
});
export type DepositTerms = z.infer<typeof depositTermsSchema>;

/** A holding as it is stored, synced and exported. */
export const holdingSchema = z.object({
  ...field.recordStamp,
  type: holdingTypeSchema,
  market: marketSchema.nullable(),
  symbol: field.text(32).nullable(),
  name: field.name,
  /** The current total, after `splits`. 1 for cash, deposits and property. */
  quantity: field.figure,
  currency: field.currency,
  /** The amount, or a tradable's manual unit price after `splits`. */
  manualValue: field.figure.nullable(),
  manualValueOn: field.date.nullable(),
  /** A deposit's yearly percentage. */
  rate: field.percentage.nullable(),
  maturity: field.date.nullable(),
  /** Per unit in `currency`, after `splits`. */
  cost: field.figure.nullable(),
  heldSince: field.date.nullable(),
  withholdingPercent: field.percentage,
  source: sourceSchema,
  addedOn: field.date,
  /** The day of the sale that deleting it stands for. */
  deletedOn: field.date.nullable(),
  /** Deleted as "entered by mistake", which hides its Payments. */
  mistake: z.boolean(),
  /** The dated position log. */
  positions: z.array(positionEntrySchema),
  /** The splits that have been applied. */
  splits: z.array(splitSchema),
  /** A deposit's terms over time, oldest first. */
  terms: z.array(depositTermsSchema),
});
export type Holding = z.infer<typeof holdingSchema>;

/** The fields of a holding that a person or an import supplies. */
export const holdingFieldsSchema = z.object({
  type: holdingTypeSchema,
  market: marketSchema.nullish(),
  symbol: field.text(32).nullish(),
  name: field.name,
  quantity: field.positive.optional(),
  currency: field.currency,
  manualValue: field.nonNegative.nullish(),
  /** The day of a manual price; by default the day on which it was typed. */
  manualValueOn: field.date.nullish(),
  rate: field.percentage.nullish(),
  maturity: field.date.nullish(),
  cost: field.nonNegative.nullish(),
  heldSince: field.date.nullish(),
  withholdingPercent: field.percentage.nullish(),
  source: sourceSchema.optional(),
});
export type HoldingFields = z.infer<typeof holdingFieldsSchema>;

/** Body of `PUT /holdings/:id`, and the rules of the holding form. */
export const holdingInputSchema = holdingFieldsSchema
  .extend({
    /** For a size change: the day on which it was bought or sold. */
    effectiveDate: field.date.optional(),
    /** The day whose units `quantity` is in. */
    typedOn: field.date.optional(),
    /** For a size change: it rewrites the latest entry of the log. */
    correction: z.boolean().optional(),
  })
  .superRefine((input, context) => {
    const flag = (name: keyof HoldingFields, message: string) =>
      context.addIssue({ code: 'custom', path: [name], message });
    const needed: (keyof HoldingFields)[] = isTradable(input.type)
      ? ['market', 'symbol', 'quantity']
      : input.type === 'deposit'
        ? ['manualValue', 'rate']
        : ['manualValue'];
    needed
      .filter(name => !input[name])
      .forEach(name => flag(name, 'is required'));
    if (!isTradable(input.type)) {
      if (input.quantity && !/^1(\.0+)?$/.test(input.quantity)) {
        flag('quantity', 'must be 1; the amount goes in manualValue');
      }
      return;
    }
    if (input.symbol && !/^[\w.^=&/ -]+$/.test(input.symbol)) {
      flag('symbol', 'may have only letters, digits and . - ^ = & /');
    }
    if (input.manualValue && !/[1-9]/.test(input.manualValue)) {
      flag('manualValue', 'must be more than 0');
    }
  });
export type HoldingInput = z.infer<typeof holdingInputSchema>;
