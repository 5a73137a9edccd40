import { placesOf } from '../money/currencies';
import { Dec } from '../money/decimal';
import type { Numbers } from './numbers';

export const MILESTONES = [25, 50, 75, 100] as const;
export type Milestone = (typeof MILESTONES)[number];

/** Judged on unrounded coverage: 24.96% shows as 25.0% but has not arrived. */
export const milestonesReached = ({ coveragePercent }: Numbers): Milestone[] =>
  MILESTONES.filter(percent => coveragePercent?.gte(percent));

export interface NextMilestone {
  percent: Milestone;
  /** The further monthly income that reaches it, rounded up. */
  amount: string;
}

export function nextMilestone(numbers: Numbers): NextMilestone | null {
  const { spending, currency, monthlyIncome } = numbers;
  const percent = MILESTONES[milestonesReached(numbers).length];
  if (!percent || !spending || !currency) {
    return null;
  }
  const lacking = spending.times(percent).div(100).minus(monthlyIncome);
  return { percent, amount: lacking.toFixed(placesOf(currency), Dec.ROUND_UP) };
}
