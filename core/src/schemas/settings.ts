import { z } from 'zod';
import * as field from './fields';

export const settingsSchema = z.object({
  baseCurrency: field.currency.nullable(),
  monthlySpending: field.nonNegative.nullable(),
  spendingCurrency: field.currency.nullable(),
  withdrawalRate: field.between('0.02', '0.06'),
  expectedReturn: field.between('-1', '1'),
  timeZone: field.timeZone,
  remindDividends: z.boolean(),
  remindMilestones: z.boolean(),
  remindSunday: z.boolean(),
  revision: field.revision,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  baseCurrency: null,
  monthlySpending: null,
  spendingCurrency: null,
  withdrawalRate: '0.04',
  expectedReturn: '0.05',
  timeZone: 'UTC',
  remindDividends: true,
  remindMilestones: true,
  remindSunday: false,
  revision: 0,
};

/** Body of `PATCH /settings`. */
export const settingsPatchSchema = settingsSchema
  .omit({ revision: true })
  .extend({ baseCurrency: field.currency })
  .partial();
export type SettingsPatch = z.infer<typeof settingsPatchSchema>;
