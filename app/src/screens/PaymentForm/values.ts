import type { Currency } from '@pit/core/money/currencies';
import type { HoldingType } from '@pit/core/schemas/holding';
import {
  RECURRING_KINDS,
  type PaymentInput,
  type PaymentKind,
} from '@pit/core/schemas/payment';
import { amountText, typedAmount } from '../../i18n/typedAmount';

export interface PaymentValues {
  /** For an occurrence: whether the edit is of it alone, or of its series. */
  scope: 'one' | 'series';
  kind: PaymentKind;
  holdingId: string | null;
  name: string;
  amount: string;
  currency: Currency;
  payDate: string;
  exDate: string | null;
  recurring: boolean;
  endDate: string;
}

/** What a holding of each type usually pays. */
export const USUAL_KIND: Record<HoldingType, PaymentKind> = {
  stock: 'dividend',
  fund: 'dividend',
  crypto: 'other',
  cash: 'interest',
  deposit: 'interest',
  property: 'rent',
};

export const canRepeat = (kind: PaymentKind) =>
  RECURRING_KINDS.some(repeating => repeating === kind);

export const valuesOf = (
  input: PaymentInput,
  scope: PaymentValues['scope'] = 'one',
): PaymentValues => ({
  scope,
  kind: input.kind,
  holdingId: input.holdingId ?? null,
  name: input.name ?? '',
  amount: amountText(input.amount),
  currency: input.currency,
  payDate: input.payDate,
  exDate: input.exDate ?? null,
  recurring: input.recurring ?? false,
  endDate: input.endDate ?? '',
});

/** The values of the other scope, with what the user has changed kept. */
export function rescoped(
  typed: PaymentValues,
  from: PaymentValues,
  to: PaymentValues,
): PaymentValues {
  if (typed.scope === to.scope) {
    return typed;
  }
  const kept = <Name extends keyof PaymentValues>(name: Name) =>
    typed[name] === from[name] ? to[name] : typed[name];
  return {
    ...to,
    name: kept('name'),
    amount: kept('amount'),
    currency: kept('currency'),
  };
}

/** What was typed, as the input of core's schema. */
export function inputFrom(values: PaymentValues) {
  const { kind, holdingId, currency, payDate, exDate } = values;
  const recurring = values.recurring && canRepeat(kind);
  return {
    kind,
    holdingId,
    currency,
    exDate,
    recurring,
    payDate: payDate || undefined,
    name: values.name.trim() || null,
    amount: typedAmount(values.amount),
    endDate: (recurring && values.endDate) || null,
  };
}
