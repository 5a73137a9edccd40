import type { Job } from './job';

export const housekeepingJob: Job = {
  name: 'housekeeping',
  everyMinutes: 24 * 60,
  async run({ db, clock }) {
    await db.query('DELETE FROM sign_in_codes WHERE expires_at < $1', [
      clock(),
    ]);
    // The rate limiter keeps its own time, the process's.
    await db.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
    if (db.embedded) {
      // The embedded engine has no autovacuum.
      await db.sequelize.query('VACUUM (ANALYZE)');
      await db.sequelize.query('CHECKPOINT');
    }
  },
};
