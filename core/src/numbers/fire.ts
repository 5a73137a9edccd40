import { Dec, roundMoney, roundPercent } from '../money/decimal';
import type { Settings } from '../schemas/settings';
import { percentOf, type Numbers } from './numbers';

export interface Fire {
  /** `unknown` without spending; then every figure is null. */
  status: 'unknown' | 'reached' | 'on_the_way' | 'not_reachable';
  target: string | null;
  progressPercent: string | null;
  /** With no new saving, rounded up to 0.1. Null when not reachable. */
  yearsToGo: string | null;
}

/** Keeps the error of a binary logarithm from turning 2.0 years into 2.1. */
const LOG_TOLERANCE = 1e-9;

function yearsToGrow(netWorth: Dec, target: Dec, yearlyReturn: number) {
  const growth = Math.log1p(target.minus(netWorth).div(netWorth).toNumber());
  const tenths = (10 * growth) / Math.log1p(yearlyReturn);
  const rounded = Math.max(1, Math.ceil(tenths - LOG_TOLERANCE));
  return new Dec(rounded).div(10).toFixed(1);
}

/** `rates` stand in for the stored ones, as while a slider is being moved. */
export function fireOf(
  { netWorth, spending, currency, portfolio }: Numbers,
  rates: Pick<
    Settings,
    'withdrawalRate' | 'expectedReturn'
  > = portfolio.settings,
): Fire {
  const target = spending && spending.times(12).div(rates.withdrawalRate);
  const progress = percentOf(netWorth, target);
  if (!target || !progress || !currency) {
    const nothing = { target: null, progressPercent: null, yearsToGo: null };
    return { status: 'unknown', ...nothing };
  }
  const figures = {
    target: roundMoney(target, currency),
    progressPercent: roundPercent(progress),
  };
  const yearlyReturn = Number(rates.expectedReturn);
  if (netWorth.gte(target)) {
    return { status: 'reached', ...figures, yearsToGo: '0.0' };
  }
  if (netWorth.isZero() || yearlyReturn <= 0) {
    return { status: 'not_reachable', ...figures, yearsToGo: null };
  }
  const yearsToGo = yearsToGrow(netWorth, target, yearlyReturn);
  return { status: 'on_the_way', ...figures, yearsToGo };
}
