import { CoverageBreakdown } from './CoverageBreakdown';
import { IncomeBreakdown } from './IncomeBreakdown';
import { NetWorthBreakdown } from './NetWorthBreakdown';
import { withNumbers } from './withNumbers';

export const NetWorthScreen = withNumbers('netWorth', NetWorthBreakdown);
export const IncomeScreen = withNumbers('income', IncomeBreakdown);
export const CoverageScreen = withNumbers('coverage', CoverageBreakdown);
