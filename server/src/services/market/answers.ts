import { oldestFirst, priceIn, quoteDay } from '@pit/core/holdings/units';
import { Dec } from '@pit/core/money/decimal';
import type { Instrument, Quote, Split } from '@pit/core/schemas/market';
import { addDays, daysBetween } from '@pit/core/time/calendar';
import type { EventAnswer, EventAnswers } from '../../feeds/events';
import type { QuoteAnswer } from '../../feeds/quotes';
import type { Stored } from './instruments';
import { attemptAfter, dayOf, type Schedule, type Want } from './schedule';

/** For this long, a source may still withdraw a split, or move it this far. */
const SPLIT_SETTLES_DAYS = 14;

export const neverFetched = ({ market, symbol }: Want): Stored => ({
  record: {
    market,
    symbol,
    quote: null,
    unknown: false,
    dividends: [],
    splits: [],
    eventsFetchedAt: null,
  },
  schedule: {},
});

/** A move of more than a fifth may be a split that is not yet known. */
export function isJump(last: Quote | null, answer?: QuoteAnswer): boolean {
  if (!last || typeof answer !== 'object') {
    return false;
  }
  const move = new Dec(answer.price).minus(last.price).abs();
  return answer.currency !== last.currency || move.times(5).gt(last.price);
}

/**
 * Before a split's first trade, a source may put the new day on the old price,
 * or the old day on an adjusted one. The last price then stands for a while.
 */
function quoteAfter(record: Instrument, quote: Quote): Quote {
  const { quote: last, splits } = record;
  if (!last || splits.length === 0) {
    return quote;
  }
  const jumpsIfOf = (days: number) => {
    const day = addDays(quoteDay(record, quote), days);
    const price = priceIn(
      new Dec(last.price),
      quoteDay(record, last),
      day,
      splits,
    );
    return isJump({ ...last, price: price.toFixed() }, quote);
  };
  // Three days lead from a Friday's close to a Monday's split.
  const isMisdated = jumpsIfOf(0) && !(jumpsIfOf(-1) && jumpsIfOf(3));
  return isMisdated ? { ...last, fetchedAt: quote.fetchedAt } : quote;
}

export const currencyAfter = (schedule: Schedule, answer?: QuoteAnswer) =>
  typeof answer === 'object' ? answer.currency : schedule.currency;

export function withQuote(
  { record, schedule }: Stored,
  answer: QuoteAnswer,
  now: Date,
): Stored {
  const failed = answer === 'failed';
  return {
    record: {
      ...record,
      quote:
        typeof answer === 'object' ? quoteAfter(record, answer) : record.quote,
      unknown: failed ? record.unknown : answer === 'unknown',
    },
    schedule: {
      ...schedule,
      quote: attemptAfter(schedule.quote, failed, now),
      currency: currencyAfter(schedule, answer),
    },
  };
}

/** The answer replaces the span that it covers; earlier history stays. */
function merged<Event>(
  stored: Event[],
  answer: EventAnswer<Event>,
  dateOf: (event: Event) => string,
): Event[] {
  if (typeof answer === 'string') {
    return stored;
  }
  const [first] = answer.events;
  const start =
    first && dateOf(first) < answer.since ? dateOf(first) : answer.since;
  return [...stored.filter(event => dateOf(event) < start), ...answer.events];
}

/** Quantities rest on a settled split, so it outlives a reply that lacks it. */
function mergedSplits(stored: Split[], answer: EventAnswer<Split>, now: Date) {
  const listed = merged(stored, answer, each => each.date);
  const settled = stored.filter(
    ({ date }) =>
      daysBetween(date, dayOf(now)) > SPLIT_SETTLES_DAYS &&
      listed.every(
        other => Math.abs(daysBetween(date, other.date)) > SPLIT_SETTLES_DAYS,
      ),
  );
  return oldestFirst([...listed, ...settled]);
}

/** Notes whether dividends can come, so that the app can say if they cannot. */
export function withDividendSource(stored: Stored, exists: boolean): Stored {
  const record: Instrument = { ...stored.record, noDividendSource: true };
  if (exists) {
    delete record.noDividendSource;
  }
  return { ...stored, record };
}

export function withEvents(
  stored: Stored,
  { dividends, splits }: EventAnswers,
  from: string,
  now: Date,
): Stored {
  const { record, schedule } =
    dividends === 'failed'
      ? stored
      : withDividendSource(stored, dividends !== 'none');
  const failed = dividends === 'failed' || splits === 'failed';
  return {
    record: {
      ...record,
      dividends: merged(record.dividends, dividends, each => each.exDate),
      splits: mergedSplits(record.splits, splits, now),
      eventsFetchedAt: failed ? record.eventsFetchedAt : now.toISOString(),
    },
    schedule: {
      ...schedule,
      events: attemptAfter(schedule.events, failed, now),
      answered: failed ? schedule.answered : { on: dayOf(now), from },
    },
  };
}
