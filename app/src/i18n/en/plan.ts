export const plan = {
  title: 'Plan',
  target: 'Target for financial independence',
  progress: 'Progress',
  yearsToGo: 'Years to go',
  notReachable: 'Not reachable',
  have: 'Your net worth is {{netWorth}}.',
  status: {
    on_the_way: 'This assumes no new saving: only what you own today grows.',
    reached: 'You have reached your target, with no new saving.',
    not_reachable:
      'This assumes no new saving, so it takes a net worth and an expected return above zero.',
    unknown:
      'This assumes no new saving. The target is a year of spending divided by the withdrawal rate.',
  },
  noSpending: 'Enter your monthly spending to see your target.',
  enterSpending: 'Enter spending',
  withdrawalRate: 'Withdrawal rate',
  withdrawalHint: 'The share of your capital that you would spend each year.',
  expectedReturn: 'Expected yearly return',
  spending: 'Monthly spending',
} as const;
