import { Refusal } from '@pit/core/refusal';
import { dayIn } from '@pit/core/time/calendar';
import type { Context } from '../services/context';
import { settle } from '../services/settle';
import type { Job } from './job';

/** Those whose day has turned, or whose records changed since the last run. */
async function dueUserIds({ db, clock }: Context): Promise<string[]> {
  const rows = await db.query<{ zone: string }>(
    `SELECT DISTINCT settings ->> 'timeZone' AS zone FROM users`,
  );
  const zones = rows.map(row => row.zone);
  const users = await db.query<{ id: string }>(
    `SELECT id FROM users
     JOIN unnest($1::text[], $2::date[]) AS local (zone, today)
       ON zone = settings ->> 'timeZone'
     WHERE settled_on IS DISTINCT FROM today OR settled_seq <> seq`,
    [zones, zones.map(zone => dayIn(clock(), zone))],
  );
  return users.map(user => user.id);
}

/** Dividends, interest, recurring entries and snapshots, at each user's midnight. */
export const settleJob: Job = {
  name: 'settle',
  everyMinutes: 1,
  async run(context) {
    let failure: unknown;
    for (const userId of await dueUserIds(context)) {
      if (context.stopping.aborted) {
        return;
      }
      // One user's failure must not hold up the rest. A refusal means "deleted".
      await settle(context, userId).catch((error: unknown) => {
        failure = error instanceof Refusal ? failure : error;
      });
    }
    if (failure) {
      throw failure;
    }
  },
};
