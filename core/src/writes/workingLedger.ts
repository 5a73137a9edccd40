import { byId } from '../collections';
import { countTradables } from '../holdings/freeLimit';
import { COUNTED_RECORDS, LIMITS } from '../limits';
import type { Ledger, LedgerChanges } from '../portfolio';
import { isLive } from '../records';
import { Refusal } from '../refusal';
import type { Tier } from '../schemas/account';
import type { Holding } from '../schemas/holding';
import type { Payment, Series } from '../schemas/payment';
import type { Settings } from '../schemas/settings';

/** A user's undeleted records, counted over the whole account. */
export interface LedgerCounts {
  holdings: number;
  tradables: number;
  payments: number;
  series: number;
}

interface Row {
  id: string;
  deletedAt: string | null;
}

const countLive = (rows: readonly Row[]) => rows.filter(isLive).length;

/** Records by id and by the records that they belong to. */
class Table<Item extends Row> {
  readonly changed = new Map<string, Item>();
  private readonly rows: Map<string, Item>;
  private readonly children = new Map<string, Set<string>>();
  private readonly parentsOf: (item: Item) => (string | null)[];

  constructor(
    items: readonly Item[],
    parentsOf: (item: Item) => (string | null)[] = () => [],
  ) {
    this.rows = byId(items);
    this.parentsOf = parentsOf;
    items.forEach(item => this.link(item));
  }

  get(id: string): Item | undefined {
    return this.rows.get(id);
  }

  all(): Item[] {
    return [...this.rows.values()];
  }

  under(parentId: string): Item[] {
    return [...(this.children.get(parentId) ?? [])]
      .flatMap(id => this.rows.get(id) ?? [])
      .filter(item => this.parentsOf(item).includes(parentId));
  }

  /** The stored versions of these records. */
  before(items: readonly Item[]): Item[] {
    return items.flatMap(({ id }) => this.rows.get(id) ?? []);
  }

  /** How many more live records there are once these are stored. */
  growthWith(items: readonly Item[]): number {
    return countLive(items) - countLive(this.before(items));
  }

  put(item: Item) {
    this.rows.set(item.id, item);
    this.changed.set(item.id, item);
    this.link(item);
  }

  private link(item: Item) {
    for (const parent of this.parentsOf(item)) {
      if (parent) {
        const ids = this.children.get(parent) ?? new Set();
        this.children.set(parent, ids.add(item.id));
      }
    }
  }
}

/** A ledger that takes changes whole or not at all, within the limits. */
export class WorkingLedger {
  readonly holdings: Table<Holding>;
  readonly payments: Table<Payment>;
  readonly series: Table<Series>;
  settings: Settings;
  private settingsChanged = false;
  private counts: LedgerCounts;
  private readonly tier: Tier;

  constructor(ledger: Ledger, tier: Tier, counts?: LedgerCounts) {
    this.holdings = new Table(ledger.holdings);
    this.payments = new Table(ledger.payments, payment => [
      payment.holdingId,
      payment.seriesId,
    ]);
    this.series = new Table(ledger.series, series => [series.holdingId]);
    this.settings = ledger.settings;
    this.tier = tier;
    this.counts = counts ?? {
      holdings: countLive(ledger.holdings),
      tradables: countTradables(ledger.holdings),
      payments: countLive(ledger.payments),
      series: countLive(ledger.series),
    };
  }

  /**
   * Of two versions of one Payment, the later is stored. At the limit, new ones
   * among `mayWait` are left unbooked, and are no reason for a refusal.
   */
  store(changes: Partial<LedgerChanges>, mayWait: () => readonly Payment[]) {
    const { holdings = [], series = [], settings } = changes;
    let payments = [...byId(changes.payments ?? []).values()];
    if (this.paymentCountWith(payments) > LIMITS.payments) {
      const waiting = byId(mayWait().filter(isLive));
      const booked = byId(this.payments.before(payments).filter(isLive));
      payments = payments.filter(
        ({ id }) => booked.has(id) || !waiting.has(id),
      );
    }
    const held = this.holdings.before(holdings);
    const counts = {
      holdings: this.counts.holdings + this.holdings.growthWith(holdings),
      tradables:
        this.counts.tradables + countTradables(holdings) - countTradables(held),
      payments: this.paymentCountWith(payments),
      series: this.counts.series + this.series.growthWith(series),
    };
    this.refuseGrowth(counts);
    this.counts = counts;
    holdings.forEach(holding => this.holdings.put(holding));
    payments.forEach(payment => this.payments.put(payment));
    series.forEach(entry => this.series.put(entry));
    if (settings) {
      this.settings = settings;
      this.settingsChanged = true;
    }
  }

  changes(): LedgerChanges {
    return {
      ...(this.settingsChanged && { settings: this.settings }),
      holdings: [...this.holdings.changed.values()],
      payments: [...this.payments.changed.values()],
      series: [...this.series.changed.values()],
    };
  }

  private paymentCountWith(payments: readonly Payment[]): number {
    return this.counts.payments + this.payments.growthWith(payments);
  }

  private refuseGrowth(counts: LedgerCounts) {
    const passes = (name: keyof LedgerCounts, limit: number) =>
      counts[name] > limit && counts[name] > this.counts[name];
    if (this.tier === 'free' && passes('tradables', LIMITS.freeTradables)) {
      throw new Refusal(
        'free_limit',
        `The free plan holds ${LIMITS.freeTradables} stocks, funds and coins. Upgrade to add more.`,
      );
    }
    for (const [name, words] of COUNTED_RECORDS) {
      if (passes(name, LIMITS[name])) {
        const limit = LIMITS[name].toLocaleString('en-US');
        const message = `An account can have at most ${limit} ${words}.`;
        throw new Refusal('too_large', message);
      }
    }
  }
}
