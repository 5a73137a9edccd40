import { z } from 'zod';
import * as field from './fields';

const shown = field.figure.nullable();

/** The three numbers, rounded as on screen; null where there is no value. */
export const totalsSchema = z.object({
  currency: field.currency.nullable(),
  netWorth: shown,
  monthlyIncome: shown,
  coveragePercent: shown,
  /** False when a missing price or rate leaves something out. */
  complete: z.boolean(),
});
export type Totals = z.infer<typeof totalsSchema>;

/** Reply of `GET /summary`. */
export const summarySchema = totalsSchema.extend({
  fire: z.object({ target: shown, progressPercent: shown, yearsToGo: shown }),
  holdings: z.array(
    z.object({ id: field.id, value: shown, sharePercent: shown }),
  ),
});
export type Summary = z.infer<typeof summarySchema>;
