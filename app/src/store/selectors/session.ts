import { tierAt } from '@pit/core/schemas/account';
import { dayIn } from '@pit/core/time/calendar';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../state';
import { selectSettings } from './portfolio';

export const selectSessionStatus = (state: RootState) => state.session.status;

export const selectUserId = (state: RootState) => state.session.userId;

export const selectSample = (state: RootState) => state.session.sample;

export const selectEndedBy = (state: RootState) => state.session.endedBy;

export const selectDeleting = (state: RootState) => state.session.deleting;

export const selectOffline = (state: RootState) => state.device.offline;

export const selectStorageFailed = (state: RootState) =>
  Object.values(state.device.unstored).includes(true);

/** Moves when the day or the tier changes, and at least every hour. */
export const selectNow = createSelector(
  [(state: RootState) => state.device.now],
  now => new Date(now),
  // The default would keep every past time, and the numbers computed for it.
  { memoize: lruMemoize },
);

/** As the server last sent it, with Pro ended at its expiry. */
export const selectAccount = createSelector(
  [(state: RootState) => state.copy?.account ?? null, selectNow],
  (account, now) => account && { ...account, tier: tierAt(account, now) },
);

export const selectTier = (state: RootState) =>
  selectAccount(state)?.tier ?? 'free';

export const selectToday = createSelector(
  [selectNow, (state: RootState) => selectSettings(state).timeZone],
  dayIn,
);
