import { instrumentOf } from '@pit/core/holdings/instrument';
import type { Portfolio } from '@pit/core/portfolio';
import { refreshMarket } from '../../services/backend/calls';
import { selectSynced } from '../selectors/portfolio';
import type { Scope } from '../session/scope';

/** While a source is down every sync finds prices due; it gets a rest. */
const ASK_EVERY_MS = 5 * 60_000;
/** The waits for a fetch that the server carries on in the background. */
const LOOK_AGAIN_MS = [1000, 3000, 10_000, 30_000];

function awaitsFirstFetch({ holdings, market }: Portfolio): boolean {
  return holdings.some(holding => {
    const known = instrumentOf(holding, market);
    const settled = known?.eventsFetchedAt || known?.noDividendSource;
    const fetched = known?.unknown || (known?.quote && settled);
    return (
      !holding.deletedAt &&
      market.quotedMarkets.some(quoted => quoted === holding.market) &&
      !fetched
    );
  });
}

/** Asks for prices when they are due, and syncs until they have arrived. */
export function watchPrices(scope: Scope, sync: () => unknown) {
  let askedAt = -Infinity;
  let waits: number[] = [];
  let cancel = () => {};

  const expectSoon = () => {
    waits = [...LOOK_AGAIN_MS];
  };

  return {
    expectSoon,
    allowAsking() {
      askedAt = -Infinity;
    },
    /** Resolves to whether the server was asked. */
    async ask(): Promise<boolean> {
      const now = scope.services.clock().getTime();
      if (Math.abs(now - askedAt) < ASK_EVERY_MS) {
        return false;
      }
      await refreshMarket(scope.backend);
      askedAt = now;
      expectSoon();
      return true;
    },
    synced(marketDue: boolean) {
      cancel();
      const wait = waits.shift();
      if (
        wait &&
        (marketDue || awaitsFirstFetch(selectSynced(scope.getState())))
      ) {
        cancel = scope.after(wait, sync);
      }
    },
  };
}
