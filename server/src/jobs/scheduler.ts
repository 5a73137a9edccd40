import { randomUUID } from 'node:crypto';
import { Cron } from 'croner';
import { perServer, type Context } from '../services/context';
import { describeError } from '../services/log';
import { housekeepingJob } from './housekeeping';
import type { Job } from './job';
import { marketJobs } from './market';
import { purchasesJob } from './purchases';
import { settleJob } from './settle';

/** In running order: prices come before the snapshots that use them. */
const JOBS: Job[] = [...marketJobs, settleJob, purchasesJob, housekeepingJob];

const LEASE_MS = 45_000;

const runningOf = perServer(() => new Map<string, Promise<void>>());

/** Runs the job unless its period is done or another instance holds it. */
async function runLeased(context: Context, job: Job): Promise<void> {
  const { db, clock } = context;
  const periodMs = job.everyMinutes * 60_000;
  const period = `${Math.floor(clock().getTime() / periodMs)}`;
  const holder = randomUUID();
  const leaseEnd = () => new Date(clock().getTime() + LEASE_MS);
  const updateLease = (fields: string, ...values: unknown[]) =>
    db.query(
      `UPDATE job_leases SET ${fields} WHERE name = $1 AND holder = $2`,
      [job.name, holder, ...values],
    );

  // The embedded database has one server, so a lease found there is a dead one's.
  const taken = await db.query(
    `INSERT INTO job_leases AS lease (name, holder, held_until)
     VALUES ($1, $2, $3)
     ON CONFLICT (name) DO UPDATE SET holder = $2, held_until = $3
     WHERE lease.finished_period IS DISTINCT FROM $4
       AND ($6 OR lease.holder IS NULL OR lease.held_until < $5)
     RETURNING name`,
    [job.name, holder, leaseEnd(), period, clock(), db.embedded],
  );
  if (taken.length === 0) {
    return;
  }
  const renewal = setInterval(
    () => context.background(() => updateLease('held_until = $3', leaseEnd())),
    LEASE_MS / 3,
  );
  let finished = false;
  try {
    await job.run(context);
    finished = !context.stopping.aborted;
  } finally {
    clearInterval(renewal);
    await (finished
      ? updateLease(
          'holder = NULL, finished_period = $3, finished_at = $4',
          period,
          clock(),
        )
      : updateLease('holder = NULL'));
  }
}

/** Runs each due job in turn. One that is already running here is awaited. */
export async function runDueJobs(context: Context): Promise<void> {
  const running = runningOf(context);
  for (const job of JOBS) {
    if (context.stopping.aborted) {
      return;
    }
    const run =
      running.get(job.name) ??
      runLeased(context, job)
        .catch((error: unknown) =>
          context.log.error(
            { job: job.name, ...describeError(error) },
            'A job failed',
          ),
        )
        .finally(() => running.delete(job.name));
    running.set(job.name, run);
    await run;
  }
}

/** Runs what is due now, and then each minute until the server stops. */
export function startJobs(context: Context): void {
  const tick = () => context.background(() => runDueJobs(context));
  const schedule = new Cron('* * * * *', tick);
  context.stopping.addEventListener('abort', () => schedule.stop());
  tick();
}
