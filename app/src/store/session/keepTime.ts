import { tierAt } from '@pit/core/schemas/account';
import { dayIn } from '@pit/core/time/calendar';
import { selectSettings } from '../selectors/portfolio';
import { selectTier, selectToday } from '../selectors/session';
import { timeMoved } from '../slices/device';
import type { Scope } from './scope';

const MINUTE_MS = 60_000;
/** Often enough that a price is refetched soon after it is an hour old. */
const REFRESH_EVERY_MS = 10 * MINUTE_MS;

/**
 * Looks at the clock every minute. The store's time moves only when that can
 * change a number, or with the regular refresh, since all is computed from it.
 */
export function keepTime(scope: Scope, refresh: () => void) {
  const { clock } = scope.services;

  function catchUp(): boolean {
    const state = scope.getState();
    const now = clock();
    const account = state.copy?.account;
    const refreshDue =
      Math.abs(now.getTime() - state.device.now) >= REFRESH_EVERY_MS;
    const moved =
      refreshDue ||
      dayIn(now, selectSettings(state).timeZone) !== selectToday(state) ||
      (!!account && tierAt(account, now) !== selectTier(state));
    if (moved) {
      scope.dispatch(timeMoved(now.getTime()));
    }
    return moved;
  }

  function tick() {
    const toNextMinute = MINUTE_MS - (clock().getTime() % MINUTE_MS);
    scope.after(toNextMinute, () => {
      tick();
      if (catchUp()) {
        refresh();
      }
    });
  }

  scope.dispatch(timeMoved(clock().getTime()));
  tick();
  return catchUp;
}
