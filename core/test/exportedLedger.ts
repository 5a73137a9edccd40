import type { ExportContent } from '../src/export/write';
import { takeSnapshot } from '../src/history/snapshot';
import type { Ledger } from '../src/portfolio';
import { DEFAULT_SETTINGS } from '../src/schemas/settings';
import { writeSchema } from '../src/schemas/write';
import { openDraft } from '../src/writes/draft';
import { idNumber } from './inputs';

export const NO_MARKET = { instruments: {}, rates: null, quotedMarkets: [] };

export const EMPTY_LEDGER: Ledger = {
  settings: { ...DEFAULT_SETTINGS, baseCurrency: 'EUR' },
  holdings: [],
  payments: [],
  series: [],
};

/** The ledger after these writes, all made at `instant`. */
export function after(ledger: Ledger, instant: string, ...writes: object[]) {
  const draft = openDraft({ ...ledger, market: NO_MARKET }, { tier: 'pro' });
  writes.forEach(write =>
    draft.apply(writeSchema.parse(write), new Date(instant)),
  );
  return draft.ledger();
}

const put = (op: string, index: number, input: object) => ({
  op,
  id: idNumber(index),
  input: { name: `No. ${index}`, currency: 'EUR', ...input },
});

export const putStock = (index: number, quantity = '10', price = '100') =>
  put('putHolding', index, {
    type: 'stock',
    market: 'US',
    symbol: `S${index}`,
    quantity,
    manualValue: price,
  });

export const putDeposit = (index: number, manualValue = '12000') =>
  put('putHolding', index, {
    type: 'deposit',
    manualValue,
    rate: '3',
    heldSince: '2025-11-15',
  });

export const putRent = (index: number, more = {}) =>
  put('putPayment', index, {
    kind: 'rent',
    amount: '800',
    payDate: '2025-12-05',
    recurring: true,
    ...more,
  });

/** What an export of the ledger holds, with one day of history. */
export function contentOf(ledger: Ledger, instant: string): ExportContent {
  const portfolio = { ...ledger, market: NO_MARKET };
  const snapshot = takeSnapshot(portfolio, undefined, new Date(instant));
  return {
    exportedAt: instant,
    origin: 'server',
    account: {},
    milestone: 0,
    settings: ledger.settings,
    holdings: [...ledger.holdings],
    series: [...ledger.series],
    payments: [...ledger.payments],
    snapshots: snapshot ? [snapshot] : [],
    notes: [],
    questions: [],
  };
}
