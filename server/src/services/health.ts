import { z } from 'zod';
import type { Context } from './context';

export const healthSchema = z.object({
  database: z.enum(['embedded', 'postgresql']),
  /** Seconds since each job last finished, on any instance. */
  jobAges: z.record(z.string(), z.int().nullable()),
});

/** Fails when the database does not answer. */
export async function readHealth({
  db,
  clock,
}: Context): Promise<z.infer<typeof healthSchema>> {
  const jobs = await db.query<{ name: string; finishedAt: Date | null }>(
    'SELECT name, finished_at AS "finishedAt" FROM job_leases ORDER BY name',
  );
  const ageOf = (time: Date) =>
    Math.round((clock().getTime() - time.getTime()) / 1000);
  return {
    database: db.embedded ? 'embedded' : 'postgresql',
    jobAges: Object.fromEntries(
      jobs.map(job => [job.name, job.finishedAt && ageOf(job.finishedAt)]),
    ),
  };
}
