import { groupBy } from '@pit/core/collections';
import type { SearchHit } from '@pit/core/schemas/market';
import type { ReviewRow } from '@pit/core/schemas/review';
import PQueue from 'p-queue';
import type { Context } from '../context';
import { searchMarket } from '../market/search';
import { shortened } from './outcome';

const MAX_SEARCHES = 100;
const AT_ONCE = 4;
/** No search starts after this; one that has started takes 3 s at most. */
const PATIENCE_MS = 5000;

const SETTLED = new Set(['symbol', 'market', 'currency']);

const isUnplaced = ({ doubts }: ReviewRow) =>
  doubts.includes('symbol') || doubts.includes('market');

/** The listing in the row's currency; any other one is left for the user to check. */
function placed(row: ReviewRow, hits: SearchHit[]): ReviewRow {
  const listings = hits.filter(({ currency }) => currency === row.currency);
  const hit = listings[0] ?? hits[0];
  if (!hit) {
    return row;
  }
  return {
    ...row,
    type: hit.type,
    market: hit.market,
    symbol: hit.symbol,
    name:
      row.name === row.symbol ? shortened(hit.name) || hit.symbol : row.name,
    doubts:
      listings.length > 0
        ? row.doubts.filter(doubt => !SETTLED.has(doubt))
        : row.doubts,
  };
}

/** A row that no search places keeps its ISIN as its symbol, and the file's price. */
export async function resolveIsins(
  context: Context,
  rows: ReviewRow[],
): Promise<ReviewRow[]> {
  const wanted = groupBy(rows.filter(isUnplaced), row => row.isin ?? null);
  const found = new Map<string | undefined, SearchHit[]>();
  const patience = AbortSignal.timeout(PATIENCE_MS);
  let hasSource = true;
  await new PQueue({ concurrency: AT_ONCE }).addAll(
    [...wanted.keys()].slice(0, MAX_SEARCHES).map(isin => async () => {
      if (hasSource && !patience.aborted) {
        const { status, results } = await searchMarket(context, isin);
        hasSource = status !== 'no_source';
        found.set(isin, results);
      }
    }),
  );
  return rows.map(row =>
    isUnplaced(row) ? placed(row, found.get(row.isin) ?? []) : row,
  );
}
