import { instrumentKey } from '@pit/core/holdings/symbols';
import type { Account } from '@pit/core/schemas/account';
import type { Holding } from '@pit/core/schemas/holding';
import type { Instrument, MarketReply } from '@pit/core/schemas/market';
import type { Payment, Series } from '@pit/core/schemas/payment';
import { DEFAULT_SETTINGS, type Settings } from '@pit/core/schemas/settings';
import type { Snapshot } from '@pit/core/schemas/snapshot';
import type { SyncReply } from '@pit/core/schemas/sync';
import { idOf, upsert } from '../upsert';

/** All that the server had for one user at `cursor`. */
export interface Copy extends MarketReply {
  cursor: string;
  account: Account | null;
  settings: Settings;
  holdings: Holding[];
  payments: Payment[];
  series: Series[];
  snapshots: Snapshot[];
}

export const EMPTY_COPY: Copy = {
  cursor: '',
  account: null,
  settings: DEFAULT_SETTINGS,
  holdings: [],
  payments: [],
  series: [],
  snapshots: [],
  instruments: [],
  rates: null,
  quotedMarkets: [],
};

export const keyOfInstrument = ({ market, symbol }: Instrument) =>
  instrumentKey(market, symbol);

function mergePage(copy: Copy, page: SyncReply): Copy {
  const { market } = page;
  return {
    cursor: page.cursor,
    account: page.account ?? copy.account,
    settings: page.settings ?? copy.settings,
    holdings: upsert(copy.holdings, page.holdings ?? [], idOf),
    payments: upsert(copy.payments, page.payments ?? [], idOf),
    series: upsert(copy.series, page.series ?? [], idOf),
    snapshots: upsert(copy.snapshots, page.snapshots ?? [], day => day.date),
    instruments: upsert(
      copy.instruments,
      market?.instruments ?? [],
      keyOfInstrument,
    ),
    rates: market ? market.rates : copy.rates,
    quotedMarkets: market?.quotedMarkets ?? copy.quotedMarkets,
  };
}

/** The same object when the page brings nothing new. */
export function withPage(copy: Copy | null, page: SyncReply): Copy {
  const before = copy && !page.reset ? copy : EMPTY_COPY;
  const after = mergePage(before, page);
  const parts = Object.keys(after) as (keyof Copy)[];
  return parts.every(part => after[part] === before[part]) ? before : after;
}
