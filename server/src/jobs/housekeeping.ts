import { vacuumChangedTables } from '../db/upkeep';
import type { Job } from './job';

export const housekeepingJob: Job = {
  name: 'housekeeping',
  // Often, because the embedded engine forgets what changed when it stops.
  everyMinutes: 10,
  async run({ db, clock }) {
    await db.query('DELETE FROM sign_in_codes WHERE expires_at < $1', [
      clock(),
    ]);
    // The rate limiter keeps its own time, the process's.
    await db.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
    if (db.embedded) {
      await vacuumChangedTables(db);
    }
  },
};
