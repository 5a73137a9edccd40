import type { ScreenGroup } from './screenGroup';

const breakdowns = () => import('../../screens/Breakdowns');

export const overviewScreens: ScreenGroup = {
  NetWorthBreakdown: { load: async () => (await breakdowns()).NetWorthScreen },
  IncomeBreakdown: { load: async () => (await breakdowns()).IncomeScreen },
  CoverageBreakdown: { load: async () => (await breakdowns()).CoverageScreen },
};
