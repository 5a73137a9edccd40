import { Refusal } from '@pit/core/refusal';
import { DEFAULT_SETTINGS } from '@pit/core/schemas/settings';
import { openDraft } from '@pit/core/writes/draft';
import fc from 'fast-check';
import { putStock } from '../../../test/storeSteps';
import { overlay } from './overlay';

const NOW = '2026-06-15T12:00:00.000Z';
const EMPTY = {
  settings: { ...DEFAULT_SETTINGS, baseCurrency: 'EUR' },
  holdings: [],
  payments: [],
  series: [],
  market: {
    rates: null,
    quotedMarkets: [],
    instruments: {
      'US:ACME': {
        quote: null,
        splits: [],
        dividends: [
          {
            exDate: '2026-03-01',
            payDate: '2026-03-10',
            amount: '1',
            currency: 'EUR',
          },
        ],
      },
    },
  },
};

const idOf = number => `00000000-0000-4000-8000-00000000000${number}`;

/** A write that suits the ledger as it stands, picked by three numbers. */
function writeFor({ payments }, [kind, which, size]) {
  const id = idOf(which % 3);
  const amount = String(size + 1);
  const heldSince = '2026-01-10';
  const income = {
    amount,
    currency: 'EUR',
    payDate: '2026-03-05',
    holdingId: size % 4 < 3 ? idOf(size % 4) : null,
  };
  const paid = payments[which % payments.length];
  return [
    {
      op: 'putHolding',
      id,
      input: { ...putStock('ACME', amount).input, heldSince, correction: true },
    },
    {
      op: 'putHolding',
      id,
      input: {
        type: 'deposit',
        name: 'D',
        currency: 'EUR',
        manualValue: `${amount}00`,
        rate: '3',
        heldSince,
      },
    },
    { op: 'deleteHolding', id, mistake: size % 2 === 0 },
    { op: 'undoHolding', id },
    {
      op: 'putPayment',
      id: idOf(3 + (which % 3)),
      input: { ...income, kind: 'rent', recurring: size % 3 > 0 },
    },
    {
      op: 'putPayment',
      id: idOf(6 + (which % 3)),
      input: { ...income, kind: 'dividend' },
    },
    { op: 'deletePayment', id: idOf(3 + (which % 6)) },
    { op: 'deletePayment', id: paid?.id ?? id },
  ][kind];
}

/** The same rules over every record, which the overlay must equal. */
function applyToAll(portfolio, picks) {
  const draft = openDraft(portfolio, { tier: 'pro' });
  const entries = picks.map(pick => {
    const write = writeFor(portfolio, pick);
    try {
      draft.apply(write, new Date(NOW));
    } catch (error) {
      expect(error).toBeInstanceOf(Refusal);
    }
    return { write, savedAt: NOW };
  });
  return { entries, ledger: draft.ledger() };
}

const picks = maxLength =>
  fc.array(fc.tuple(fc.nat(7), fc.nat(30), fc.nat(11)), {
    minLength: 1,
    maxLength,
    size: 'max',
  });

const syncedAfter = earlier => ({
  ...EMPTY,
  ...applyToAll(EMPTY, earlier).ledger,
});

test('laying writes over only the Payments that they touch misses none', () => {
  fc.assert(
    fc.property(picks(25), picks(3), (earlier, queued) => {
      const synced = syncedAfter(earlier);
      const { entries, ledger } = applyToAll(synced, queued);
      expect(overlay(synced, entries)).toEqual({ ...synced, ...ledger });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a queue that grows and shrinks gives what laying it afresh gives', () => {
  const inOrder = ({ payments, ...rest }) => ({
    ...rest,
    payments: [...payments].sort((a, b) => a.id.localeCompare(b.id)),
  });
  fc.assert(
    fc.property(picks(15), picks(8), fc.nat(7), (earlier, queued, dropped) => {
      const synced = syncedAfter(earlier);
      const { entries } = applyToAll(synced, queued);
      const queues = [
        ...entries.map((_, at) => entries.slice(0, at + 1)),
        entries.filter((_, at) => at !== dropped),
        [],
      ];
      for (const queue of queues) {
        expect(inOrder(overlay(synced, queue))).toEqual(
          inOrder(overlay({ ...synced }, queue)),
        );
      }
    }),
    { seed: 2, numRuns: 200 },
  );
});
