import type { Holding } from '@pit/core/schemas/holding';
import type { Context } from '../context';
import { readStored, unsettleHolders } from './instruments';
import { ON_REQUEST, refreshNow } from './refresh';
import { onlyDue, wantsOfHoldings } from './wants';

const PATIENCE_MS = 30_000;

/** Longer than the transaction of a write takes. */
const OVERLAP_MS = 5 * 60_000;

/**
 * Events that were stored while the write was still open reached neither the
 * write nor its user, who was not yet a holder.
 */
async function catchMissedEvents(
  context: Context,
  holdings: readonly Holding[],
): Promise<void> {
  const recently = new Date(context.clock().getTime() - OVERLAP_MS);
  const stored = await readStored(context, holdings);
  await unsettleHolders(
    context,
    [...stored.values()]
      .filter(
        each => (each.schedule.eventsChangedAt ?? '') > recently.toISOString(),
      )
      .map(each => each.record),
    holdings.map(holding => holding.id),
  );
}

/**
 * Starts to fetch what these holdings lack, in the background. Call it after
 * the transaction that stored them.
 */
export function watchHoldings(
  context: Context,
  holdings: readonly Holding[],
): void {
  if (holdings.length === 0 || context.feeds.clients.length === 0) {
    return;
  }
  context.background(async () => {
    const wants = await wantsOfHoldings(context, holdings);
    await refreshNow(context, onlyDue(context, wants, ON_REQUEST), PATIENCE_MS);
    await catchMissedEvents(context, holdings);
  });
}
