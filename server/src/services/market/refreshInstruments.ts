import { MARKETS } from '@pit/core/schemas/market';
import { fetchEvents } from '../../feeds/events';
import { fetchQuotes, type QuoteAnswer } from '../../feeds/quotes';
import type { Context } from '../context';
import {
  currencyAfter,
  isJump,
  neverFetched,
  withDividendSource,
  withEvents,
  withQuote,
} from './answers';
import { askerOf } from './asker';
import { withClaims } from './claims';
import {
  keyOf,
  readStored,
  storeInstruments,
  type Stored,
} from './instruments';
import { dueOf, eventsFrom, type Policy, type Want } from './schedule';

/** Events take a request each, so they are stored in small groups. */
const EVENTS_PER_STORE = 40;

interface Task {
  want: Want;
  before: Stored;
  due: ReturnType<typeof dueOf>;
  quote?: QuoteAnswer;
}

async function withEventsFetched(
  context: Context,
  { want, before, quote }: Task,
  policy: Policy,
): Promise<Stored> {
  const from = eventsFrom(want, before.schedule, context.clock());
  const events = await fetchEvents(
    askerOf(context, policy.urgent),
    want.market,
    want.symbol,
    from,
    currencyAfter(before.schedule, quote),
  );
  const now = context.clock();
  const after = withEvents(before, events, from, now);
  const isUnchecked =
    events.splits === 'failed' && isJump(before.record.quote, quote);
  return quote ? withQuote(after, isUnchecked ? 'failed' : quote, now) : after;
}

/** Fetches and stores the due instruments of one market. */
async function refreshMarket(
  context: Context,
  market: Want['market'],
  tasks: Task[],
  policy: Policy,
): Promise<void> {
  // What a shutdown cut short says nothing about the sources.
  const store = async (updates: Parameters<typeof storeInstruments>[1]) =>
    context.stopping.aborted || storeInstruments(context, updates);

  const quotes = await fetchQuotes(
    askerOf(context, policy.urgent),
    market,
    new Map(
      tasks
        .filter(task => task.due.quote)
        .map(({ before: { record, schedule } }) => [
          record.symbol,
          { asOf: record.quote?.asOf, currency: schedule.currency },
        ]),
    ),
  );
  const hasEvents = context.feeds.eventMarkets.includes(market);
  const needEvents: Task[] = [];
  const ready = [];
  for (const task of tasks) {
    const { before, due } = task;
    const quote = quotes.get(task.want.symbol);
    if (due.events || (hasEvents && isJump(before.record.quote, quote))) {
      needEvents.push({ ...task, quote });
    } else if (quote) {
      const after = withQuote(before, quote, context.clock());
      ready.push({
        before,
        after: hasEvents ? after : withDividendSource(after, false),
      });
    }
  }
  await store(ready);
  while (needEvents.length > 0 && !context.stopping.aborted) {
    await store(
      await Promise.all(
        needEvents.splice(0, EVENTS_PER_STORE).map(async task => ({
          before: task.before,
          after: await withEventsFetched(context, task, policy),
        })),
      ),
    );
  }
}

/** Fetches what is due of `wants`. Gives those that another caller is on. */
export async function refreshInstruments(
  context: Context,
  wants: readonly Want[],
  policy: Policy,
): Promise<Want[]> {
  const taken = await Promise.all(
    MARKETS.map(async market => {
      const ofMarket = wants.filter(want => want.market === market);
      if (ofMarket.length === 0) {
        return [];
      }
      const ours = await withClaims(
        context,
        ofMarket.map(keyOf),
        async claimed => {
          // Read under the claim: someone may have just fetched them.
          const mine = ofMarket.filter(want => claimed.has(keyOf(want)));
          const stored = await readStored(context, mine);
          const tasks = mine.map(want => {
            const before = stored.get(keyOf(want)) ?? neverFetched(want);
            const due = dueOf(context, want, before.schedule, policy);
            return { want, before, due };
          });
          await refreshMarket(context, market, tasks, policy);
        },
      );
      return ofMarket.filter(want => !ours.has(keyOf(want)));
    }),
  );
  return taken.flat();
}
