import { byId } from '@pit/core/collections';
import { holdingDetail } from '@pit/core/holdings/detail';
import { countTradables } from '@pit/core/holdings/freeLimit';
import { holdingsList } from '@pit/core/holdings/list';
import { incomeChart, paymentsByMonth } from '@pit/core/income/months';
import { nameOf } from '@pit/core/income/shown';
import { upcomingPayments } from '@pit/core/income/upcoming';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../state';
import { selectNumbers } from './numbers';
import { selectLoaded, selectPortfolio, selectSettings } from './portfolio';
import { selectTier } from './session';

/** Null until the records have loaded. */
export const selectBaseCurrency = (state: RootState) =>
  selectLoaded(state) ? selectSettings(state).baseCurrency : null;

/** Null on Pro, which has no slots. */
export const selectFreeSlotsUsed = createSelector(
  [selectTier, selectPortfolio],
  (tier, { holdings }) => (tier === 'pro' ? null : countTradables(holdings)),
);

export const selectHoldingsList = createSelector(
  [selectNumbers],
  numbers => numbers && holdingsList(numbers),
);

export const selectHoldingDetail = createSelector(
  [selectNumbers, (_: RootState, id: string) => id],
  (numbers, id) => numbers && holdingDetail(numbers, id),
);

export const selectReceived = createSelector([selectNumbers], numbers => {
  if (!numbers) {
    return null;
  }
  const months = paymentsByMonth(numbers);
  return { months, chart: incomeChart(numbers, months) };
});

export const selectUpcoming = createSelector([selectNumbers], numbers =>
  numbers ? upcomingPayments(numbers) : [],
);

/** The recurring entries that have not ended. */
export const selectRecurring = createSelector([selectNumbers], numbers => {
  if (!numbers) {
    return [];
  }
  const { portfolio, today } = numbers;
  const holdings = byId(portfolio.holdings);
  return portfolio.series
    .filter(
      ({ deletedAt, endDate }) => !deletedAt && (endDate ?? today) >= today,
    )
    .map(series => ({ series, name: nameOf(series, holdings) }));
});
