import { isCurrency, type Currency } from '@pit/core/money/currencies';
import { Dec } from '@pit/core/money/decimal';
import type { DividendEvent, Market, Split } from '@pit/core/schemas/market';
import { daysBetween } from '@pit/core/time/calendar';
import { clientsFor, type Asker, type Client } from './client';
import type { Source } from './description';
import { FeedFailure } from './failure';
import type { Reading } from './reading';
import type { Rows } from './rows';
import { matcherFor, spell } from './spelling';

/** All events from the day `since` on; `none` when no source has the symbol. */
export type EventAnswer<Event> =
  { events: Event[]; since: string } | 'none' | 'failed';

export interface EventAnswers {
  dividends: EventAnswer<DividendEvent>;
  splits: EventAnswer<Split>;
}

type EventKind = keyof EventAnswers;

const ratioOf = (split: Split) => new Dec(split.newShares).div(split.oldShares);

/** Oldest first. Of one split that a source lists twice, the later day counts. */
function distinctSplits(rows: Rows['splits'], source: Source): Split[] {
  const splits = rows
    .map(({ date, oldShares, newShares }) => ({ date, oldShares, newShares }))
    .sort((left, right) => left.date.localeCompare(right.date));
  return splits.filter(
    (split, index) =>
      !splits
        .slice(index + 1)
        .some(
          later =>
            daysBetween(split.date, later.date) <= source.repeatedSplitDays &&
            ratioOf(later).eq(ratioOf(split)),
        ),
  );
}

/** Oldest first and as declared, one per ex-date and currency. */
function declaredDividends(
  rows: Rows['dividends'],
  adjustedFor: readonly Split[],
): DividendEvent[] {
  const byKey = new Map<string, DividendEvent>();
  for (const { exDate, payDate, amount, currency } of rows) {
    const declared = adjustedFor
      .filter(split => split.date >= exDate)
      .reduce(
        (value, split) => value.times(split.newShares).div(split.oldShares),
        new Dec(amount),
      )
      .toDecimalPlaces(18);
    if (!isCurrency(currency) || declared.isZero()) {
      continue;
    }
    const key = `${exDate} ${currency}`;
    const other = byKey.get(key);
    const payDates = [other?.payDate, payDate].filter(
      day => day && day >= exDate,
    );
    byKey.set(key, {
      exDate,
      payDate: payDates.sort().at(-1) ?? null,
      amount: declared.plus(other?.amount ?? 0).toString(),
      currency,
    });
  }
  return [...byKey]
    .sort(([left], [right]) => left.localeCompare(right))
    .map(([, dividend]) => dividend);
}

/** Asks for dividends and splits. A source that has both is asked once. */
export async function fetchEvents(
  asker: Asker,
  market: Market,
  symbol: string,
  from: string,
  quotedIn: Currency | undefined,
): Promise<EventAnswers> {
  const today = asker.clock().toISOString().slice(0, 10);
  const readings = new Map<Client, Reading | FeedFailure>();

  async function firstAnswer<Kind extends EventKind>(kind: Kind) {
    let outcome: 'none' | 'failed' = 'none';
    for (const client of clientsFor(asker, kind, market)) {
      const spelled = await spell(client.source, market, symbol);
      if (!spelled) {
        continue;
      }
      const reading =
        readings.get(client) ??
        (await client.ask(asker, {
          market,
          symbols: [spelled.spelling],
          from,
        }));
      readings.set(client, reading);
      const match = matcherFor(market, [spelled]);
      const isOurs = (row: { symbol: string | null }) =>
        match(row.symbol).length > 0;
      const isUnsure = ({ currencyAssumed, dividends }: Reading) =>
        kind === 'dividends' &&
        currencyAssumed &&
        dividends.some(row => isOurs(row) && row.currency !== quotedIn);
      // Skipping an unreadable row would pass for the event's withdrawal.
      if (
        reading instanceof FeedFailure ||
        reading.faults.some(fault => fault.kind === kind && isOurs(fault))
      ) {
        outcome = 'failed';
      } else if (!reading.unknown && !isUnsure(reading)) {
        const rows = reading[kind].filter(isOurs) as Rows[Kind];
        return { source: client.source, rows };
      }
    }
    return outcome;
  }

  /** A source that cannot be told where to start vouches for its own span. */
  const sinceOf = ({ url }: Source, firstDay = today) =>
    /\{from(Seconds)?\}/.test(url)
      ? from
      : ([firstDay, today].sort()[0] ?? today);

  const splitRows = await firstAnswer('splits');
  const dividendRows = await firstAnswer('dividends');

  let splits: EventAnswers['splits'];
  if (typeof splitRows === 'string') {
    splits = splitRows;
  } else {
    const events = distinctSplits(splitRows.rows, splitRows.source);
    const firstDay = splitRows.rows.map(row => row.date).sort()[0];
    splits = { events, since: sinceOf(splitRows.source, firstDay) };
  }
  if (typeof dividendRows === 'string') {
    return { splits, dividends: dividendRows };
  }
  const { source, rows } = dividendRows;
  if (source.splitAdjusted && splits === 'failed') {
    return { splits, dividends: 'failed' };
  }
  const adjustedFor =
    source.splitAdjusted && typeof splits === 'object'
      ? splits.events.filter(split => split.date <= today)
      : [];
  const events = declaredDividends(rows, adjustedFor);
  return {
    splits,
    dividends: { events, since: sinceOf(source, events[0]?.exDate) },
  };
}
