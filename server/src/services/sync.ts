import type { SyncReply } from '@pit/core/schemas/sync';
import { readTables, RECORD_TABLES } from '../db/records';
import type { Context } from './context';
import { isMarketDue } from './market/due';
import { readMarketChanges } from './market/read';
import type { Caller } from './sessions';
import { accountOf } from './users';

const PAGE_RECORDS = 2000;

/** How far a phone has read: its user's changes, and the market's. */
interface Position {
  seq: number;
  marketVersion: number;
}

const START: Position = { seq: -1, marketVersion: -1 };

const ownerOf = ({ identity }: Context, caller: Caller) =>
  `${identity.epoch}${caller.id.slice(0, 8)}`;

/** Null for a cursor that this database did not give to this user. */
function positionOf(context: Context, caller: Caller, cursor: string) {
  const [, owner, seq, marketVersion] =
    /^(\w+)\.(\d+)\.(\d+)$/.exec(cursor) ?? [];
  const position = { seq: Number(seq), marketVersion: Number(marketVersion) };
  return owner === ownerOf(context, caller) &&
    position.seq <= caller.seq &&
    position.marketVersion <= caller.marketVersion
    ? position
    : null;
}

/**
 * A user's changes commit in the order of their `seq`, so all up to the
 * caller's are visible, and any that is still open lies past the page's end.
 */
async function pageEnd({ db }: Context, caller: Caller, after: number) {
  if (caller.seq - after <= PAGE_RECORDS) {
    return caller.seq;
  }
  const changes = RECORD_TABLES.map(
    table => `(SELECT seq FROM ${table} WHERE user_id = $1 AND seq > $2
      ORDER BY seq LIMIT ${PAGE_RECORDS})`,
  );
  const [last] = await db.query<{ seq: number }>(
    `${changes.join(' UNION ALL ')} ORDER BY seq OFFSET ${PAGE_RECORDS - 1} LIMIT 1`,
    [caller.id, after],
  );
  return Math.min(last?.seq ?? caller.seq, caller.seq);
}

/** The records stamped after `from`, up to `to`. A table with none is left out. */
async function recordsBetween(
  { db }: Context,
  userId: string,
  from: number,
  to: number,
): Promise<Pick<SyncReply, (typeof RECORD_TABLES)[number]>> {
  if (from === to) {
    return {};
  }
  const page = 'AND seq > $2 AND seq <= $3 ORDER BY seq';
  const rests = {
    holdings: page,
    series: page,
    payments: page,
    snapshots: page,
  };
  const found = await readTables(db, userId, rests, [from, to]);
  return Object.fromEntries(
    Object.entries(found).filter(([, records]) => records.length > 0),
  );
}

export async function changesSince(
  context: Context,
  caller: Caller,
  cursor: string | undefined,
): Promise<SyncReply> {
  const known = cursor ? positionOf(context, caller, cursor) : START;
  const from = known ?? START;
  const end = await pageEnd(context, caller, from.seq);
  const records = await recordsBetween(context, caller.id, from.seq, end);
  const { holdings } = records;
  const more = end < caller.seq;

  return {
    cursor: `${ownerOf(context, caller)}.${end}.${caller.marketVersion}`,
    more,
    reset: known ? undefined : true,
    marketDue: (!more && (await isMarketDue(context, caller))) || undefined,
    ...(caller.profileSeq > from.seq && {
      account: accountOf(context, caller),
      settings: caller.settings,
    }),
    ...records,
    market:
      holdings || caller.marketVersion > from.marketVersion
        ? await readMarketChanges(
            context,
            caller.id,
            from.marketVersion,
            holdings ?? [],
          )
        : undefined,
  };
}
