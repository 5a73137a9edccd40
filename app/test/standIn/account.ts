import { dueBookings } from '@pit/core/income/bookings';
import type { LedgerChanges, MarketData, Portfolio } from '@pit/core/portfolio';
import { tierAt, type Account } from '@pit/core/schemas/account';
import type { Holding } from '@pit/core/schemas/holding';
import type { Payment, Series } from '@pit/core/schemas/payment';
import { DEFAULT_SETTINGS } from '@pit/core/schemas/settings';
import type { Snapshot } from '@pit/core/schemas/snapshot';
import type { SyncReply } from '@pit/core/schemas/sync';
import type { Write, WriteReply } from '@pit/core/schemas/write';
import type { Clock } from '@pit/core/time/clock';
import { openDraft } from '@pit/core/writes/draft';
import { v4 } from 'uuid';

/** What the stand-in's accounts share. */
export interface World {
  clock: Clock;
  market: MarketData;
  marketVersion: number;
  marketDue: boolean;
  pageRecords: number;
}

interface Records {
  holdings: Holding;
  payments: Payment;
  series: Series;
  snapshots: Snapshot;
}
type Table = keyof Records;
type Grant = Pick<Account, 'proSource' | 'proExpiresAt'>;

/** One user's records in the stand-in, changed only by the rules in core. */
export function standInAccount(world: World, email: string) {
  const id = v4();
  const rows = new Map<string, { table: Table; record: unknown; at: number }>();
  const accepted = new Map<string | undefined, number>();
  let settings = DEFAULT_SETTINGS;
  let grant: Grant = { proSource: null, proExpiresAt: null };
  let seq = 0;
  let profileAt = 0;

  const within = <Name extends Table>(name: Name, from = 0, to = seq) =>
    [...rows.values()]
      .filter(({ table, at }) => table === name && at > from && at <= to)
      .map(({ record }) => record as Records[Name]);

  const portfolio = (): Portfolio => ({
    settings,
    holdings: within('holdings'),
    payments: within('payments'),
    series: within('series'),
    market: world.market,
  });

  function store(changes: Partial<LedgerChanges> & { snapshots?: Snapshot[] }) {
    for (const table of ['holdings', 'series', 'payments'] as const) {
      changes[table]?.forEach(record =>
        rows.set(`${table}:${record.id}`, { table, record, at: ++seq }),
      );
    }
    changes.snapshots?.forEach(record =>
      rows.set(record.date, { table: 'snapshots', record, at: ++seq }),
    );
    if (changes.settings) {
      settings = changes.settings;
      profileAt = ++seq;
    }
  }

  const tier = () => tierAt(grant, world.clock());

  function apply(write: Write): WriteReply {
    const draft = openDraft(portfolio(), { tier: tier() });
    const appliedRevision = write.mutationId && accepted.get(write.mutationId);
    if (appliedRevision) {
      return { ...draft.targetOf(write), appliedRevision };
    }
    const reply = draft.apply(write, world.clock());
    accepted.set(write.mutationId, reply.appliedRevision);
    store(draft.changes());
    return reply;
  }

  function changesSince(cursor = ''): SyncReply {
    store({ payments: dueBookings(portfolio(), world.clock()) });
    const [owner, after, marketAfter] = cursor.split('.');
    const known = owner === id;
    const from = known ? Number(after) : -1;
    const to = Math.min(seq, from + world.pageRecords);
    const changed = <Name extends Table>(name: Name) => {
      const records = within(name, from, to);
      return records.length > 0 ? records : undefined;
    };
    const { instruments, rates, quotedMarkets } = world.market;
    const marketKnown = known && Number(marketAfter) === world.marketVersion;
    return {
      cursor: `${id}.${to}.${world.marketVersion}`,
      more: to < seq,
      reset: (cursor !== '' && !known) || undefined,
      marketDue: world.marketDue || undefined,
      ...(profileAt > from && {
        account: { email, tier: tier(), ...grant },
        settings,
      }),
      holdings: changed('holdings'),
      payments: changed('payments'),
      series: changed('series'),
      snapshots: changed('snapshots'),
      ...(!marketKnown && {
        market: {
          instruments: Object.values(instruments),
          rates,
          quotedMarkets: [...quotedMarkets],
        },
      }),
    };
  }

  return {
    id,
    email,
    portfolio,
    store,
    apply,
    changesSince,
    grant(next: Grant) {
      grant = next;
      profileAt = ++seq;
    },
  };
}

export type StandInAccount = ReturnType<typeof standInAccount>;
