import { byId } from '@pit/core/collections';
import { instrumentOf } from '@pit/core/holdings/instrument';
import { withSplits } from '@pit/core/holdings/splits';
import type { MarketData, Portfolio } from '@pit/core/portfolio';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Entry } from '../queue/entry';
import { entriesToLay, overlay } from '../queue/overlay';
import type { RootState } from '../state';
import { EMPTY_COPY, keyOfInstrument, type Copy } from '../sync/copy';

const part =
  <Name extends keyof Copy>(name: Name) =>
  (state: RootState) =>
    (state.copy ?? EMPTY_COPY)[name];

/** False until a whole copy and the queue are in memory. */
export const selectLoaded = (state: RootState) =>
  state.copy !== null && state.queue !== null;

export const selectMarket = createSelector(
  [part('instruments'), part('rates'), part('quotedMarkets')],
  (instruments, rates, quotedMarkets): MarketData => ({
    instruments: Object.fromEntries(
      instruments.map(item => [keyOfInstrument(item), item]),
    ),
    rates,
    quotedMarkets,
  }),
);

/** The server's records alone. */
export const selectSynced = createSelector(
  [
    part('settings'),
    part('holdings'),
    part('payments'),
    part('series'),
    selectMarket,
  ],
  (settings, holdings, payments, series, market): Portfolio => ({
    settings,
    holdings,
    payments,
    series,
    market,
  }),
);

const sameWrites = (one: Entry[], other: Entry[]) =>
  one.length === other.length &&
  one.every((entry, index) => entry.id === other[index]?.id);

/** Stays the same while writes go out, so that nothing is computed again. */
const selectLaidOver = createSelector(
  [selectSynced, (state: RootState) => (state.copy ? state.queue : null)],
  (synced, queue) => entriesToLay(synced, queue ?? []),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: sameWrites } },
);

const selectLedger = createSelector([selectSynced, selectLaidOver], overlay);

export const selectSettings = (state: RootState) =>
  selectLedger(state).settings;

const selectHoldings = createSelector(
  [(state: RootState) => selectLedger(state).holdings, selectMarket],
  (holdings, market) =>
    holdings.map(holding => withSplits(holding, instrumentOf(holding, market))),
);

/** What screens show: queued writes laid over, and splits applied. */
export const selectPortfolio = createSelector(
  [selectLedger, selectHoldings, selectMarket],
  (ledger, holdings, market): Portfolio => ({ ...ledger, holdings, market }),
);

const selectHoldingsById = createSelector([selectHoldings], holdings =>
  byId(holdings),
);

export const selectHolding = (state: RootState, id: string) =>
  selectHoldingsById(state).get(id);

/** Oldest first. */
export const selectSnapshots = createSelector([part('snapshots')], snapshots =>
  [...snapshots].sort((a, b) => (a.date < b.date ? -1 : 1)),
);
