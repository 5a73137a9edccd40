import { countTradables } from '@pit/core/holdings/freeLimit';
import type { Portfolio } from '@pit/core/portfolio';
import type { Tier } from '@pit/core/schemas/account';
import type { Write } from '@pit/core/schemas/write';
import { openDraft } from '@pit/core/writes/draft';
import { keyOf } from './entry';
import { targetIn } from './targets';

const countLive = (records: readonly { deletedAt: string | null }[]) =>
  records.reduce((count, { deletedAt }) => count + (deletedAt ? 0 : 1), 0);

/** The records that the writes name, and those that these belong to. */
function idsAround(portfolio: Portfolio, writes: readonly Write[]) {
  const ids = new Set<string | null | undefined>();
  for (const write of writes) {
    ids.add(keyOf(write));
    if (write.op === 'putPayment' || write.op === 'deletePayment') {
      const { payment, series } = targetIn(portfolio, write.id);
      ids.add(payment?.seriesId).add((series ?? payment)?.holdingId);
    }
    if (write.op === 'putPayment') {
      ids.add(write.input.holdingId);
    }
  }
  ids.delete(null);
  portfolio.series
    .filter(({ holdingId }) => ids.has(holdingId))
    .forEach(({ id }) => ids.add(id));
  return ids;
}

/**
 * A draft of only the Payments that these writes can touch, which keeps a save
 * quick however long the history is. Read it through `changes()`.
 */
export function draftFor(
  portfolio: Portfolio,
  writes: readonly Write[],
  tier: Tier,
) {
  const ids = idsAround(portfolio, writes);
  const payments = portfolio.payments.filter(
    ({ id, holdingId, seriesId }) =>
      ids.has(id) || ids.has(holdingId) || ids.has(seriesId),
  );
  const counts = {
    holdings: countLive(portfolio.holdings),
    tradables: countTradables(portfolio.holdings),
    payments: countLive(portfolio.payments),
    series: countLive(portfolio.series),
  };
  return openDraft({ ...portfolio, payments }, { tier, counts });
}
