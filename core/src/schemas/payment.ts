import { z } from 'zod';
import * as field from './fields';

export const RECURRING_KINDS = ['rent', 'pension', 'other'] as const;
export const PAYMENT_KINDS = [
  'dividend',
  'interest',
  ...RECURRING_KINDS,
] as const;
export const paymentKindSchema = z.enum(PAYMENT_KINDS);
export type PaymentKind = z.infer<typeof paymentKindSchema>;

const recurringKindSchema = z.enum(RECURRING_KINDS);
const originSchema = z.enum(['synced', 'computed', 'manual']);

/** A Payment as it is stored, synced and exported. */
export const paymentSchema = z.object({
  ...field.recordStamp,
  holdingId: field.id.nullable(),
  /** Set on an occurrence of a recurring entry. */
  seriesId: field.id.nullable(),
  kind: paymentKindSchema,
  /**
   * The user's label. On an unedited synced dividend, the name that its holding
   * had under an earlier symbol.
   */
  name: field.name.nullable(),
  amount: field.figure,
  currency: field.currency,
  payDate: field.date,
  exDate: field.date.nullable(),
  /** The feed gave no pay date, so the ex-date stands in. */
  payDateAssumed: z.boolean(),
  recurring: z.boolean(),
  endDate: field.date.nullable(),
  origin: originSchema,
  /** The user changed or removed it, so the jobs leave it alone. */
  edited: z.boolean(),
});
export type Payment = z.infer<typeof paymentSchema>;

/** A recurring entry. Its monthly occurrences are Payments. */
export const seriesSchema = z.object({
  ...field.recordStamp,
  holdingId: field.id.nullable(),
  kind: recurringKindSchema,
  name: field.name.nullable(),
  /** The amount from the latest edit on. */
  amount: field.positive,
  currency: field.currency,
  /** The first occurrence. */
  payDate: field.date,
  endDate: field.date.nullable(),
  recurring: z.literal(true),
  /** What applied before each edit, oldest first. */
  earlier: z.array(
    z.object({
      /** The first month to which these no longer applied. */
      until: field.month,
      amount: field.positive,
      currency: field.currency,
      payDate: field.date,
    }),
  ),
});
export type Series = z.infer<typeof seriesSchema>;

/** Body of `PUT /payments/:id`, and the rules of the income form. */
export const paymentInputSchema = z
  .object({
    holdingId: field.id.nullish(),
    kind: paymentKindSchema,
    name: field.name.nullish(),
    amount: field.positive,
    currency: field.currency,
    payDate: field.date,
    exDate: field.date.nullish(),
    /** Starts a series on `payDate`. */
    recurring: z.boolean().optional(),
    endDate: field.date.nullish(),
    origin: originSchema.optional(),
    /** The day on which it was typed: a series' edit applies from its month. */
    typedOn: field.date.optional(),
  })
  .superRefine((input, context) => {
    const flag = (name: string, message: string) =>
      context.addIssue({ code: 'custom', path: [name], message });
    if (input.recurring && !recurringKindSchema.safeParse(input.kind).success) {
      flag('recurring', 'only rent, pension and other income can repeat');
    }
    if (input.recurring && input.endDate && input.endDate < input.payDate) {
      flag('endDate', 'must not be before the first payment');
    }
  });
export type PaymentInput = z.infer<typeof paymentInputSchema>;
