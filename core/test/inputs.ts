import type { HoldingInput } from '../src/schemas/holding';
import type { PaymentInput } from '../src/schemas/payment';

type More = Partial<HoldingInput>;

export const idNumber = (index: number) =>
  `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export const shares = (quantity: string, more: More = {}): HoldingInput => ({
  type: 'stock',
  market: 'US',
  symbol: 'ACME',
  name: 'Acme',
  currency: 'EUR',
  quantity,
  ...more,
});

export const amountOf = (
  manualValue: string,
  more: More = {},
): HoldingInput => ({
  type: 'cash',
  name: 'Savings',
  currency: 'EUR',
  manualValue,
  ...more,
});

export const depositOf = (principal: string, rate: string, more: More = {}) =>
  amountOf(principal, { type: 'deposit', rate, ...more });

export const paid = (
  amount: string,
  payDate: string,
  more: Partial<PaymentInput> = {},
): PaymentInput => ({
  kind: 'dividend',
  currency: 'EUR',
  amount,
  payDate,
  ...more,
});

export const rentOf = (
  amount: string,
  payDate: string,
  more: Partial<PaymentInput> = {},
) => paid(amount, payDate, { kind: 'rent', recurring: true, ...more });
