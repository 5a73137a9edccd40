import { groupBy } from '@pit/core/collections';
import { LIMITS } from '@pit/core/limits';
import type { Gap, GapKind } from '@pit/core/numbers/gaps';
import type { Destination } from '../config/destination';
import { formatDate, formatQuantity } from './format';
import type { Caveat } from './homeWords';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'home');

type Fix = 'price' | 'newPrice' | 'refresh' | 'addIncome' | 'open' | null;

const TREATMENTS: Record<GapKind, [Caveat['tone'], Fix]> = {
  no_price: ['warning', 'price'],
  unknown_symbol: ['warning', 'price'],
  no_price_source: ['warning', 'price'],
  no_rate: ['warning', 'refresh'],
  stale_price: ['warning', 'refresh'],
  stale_rate: ['warning', 'refresh'],
  manual_price: ['info', 'newPrice'],
  bundled_rates: ['info', null],
  dividends_pending: ['info', 'refresh'],
  no_dividend_source: ['info', 'addIncome'],
  stale_dividends: ['warning', 'refresh'],
  estimated: ['info', null],
  matured: ['warning', 'open'],
  ledger_full: ['info', null],
};

function fixOf(fix: Fix, holdingId: string | null): Caveat['fix'] {
  if (fix === 'refresh') {
    return { label: t('fixes.refresh'), to: 'refresh' };
  }
  if (!fix || !holdingId) {
    return undefined;
  }
  const to: Destination =
    fix === 'open'
      ? { screen: 'HoldingDetail', params: { id: holdingId } }
      : fix === 'addIncome'
        ? { screen: 'PaymentForm', params: { holdingId } }
        : { screen: 'HoldingForm', params: { id: holdingId, focus: 'price' } };
  return { label: t(`fixes.${fix}`), to };
}

/** Words the first of `count` gaps of one kind. The fix is for that first. */
export function wordGap(
  { kind, name, currency, date, holdingId }: Gap,
  count: number,
): Caveat {
  const [tone, fix] = TREATMENTS[kind];
  return {
    key: kind,
    tone,
    text: t(`gaps.${kind}`, {
      count,
      others: count - 1,
      name: name ?? '',
      currency: currency ?? '',
      limit: formatQuantity(String(LIMITS.payments)),
      date: date ? formatDate(date) : '',
    }),
    fix: fixOf(fix, holdingId),
  };
}

/** One caveat for each kind of gap, with the warnings first. */
export const wordGaps = (gaps: readonly Gap[]): Caveat[] =>
  [...groupBy(gaps, gap => gap.kind).values()]
    .flatMap(all => (all[0] ? wordGap(all[0], all.length) : []))
    .sort(
      (one, other) =>
        Number(one.tone === 'info') - Number(other.tone === 'info'),
    );
