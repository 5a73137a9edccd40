export const home = {
  labels: {
    title: 'Overview',
    settings: 'Settings',
    offline: 'Offline',
    willSync: 'Anything you add will sync when you are back online',
    refresh: 'Refresh',
    netWorth: 'Net worth',
    income: 'Passive income',
    coverage: 'Coverage',
    enterSpending: 'Enter monthly spending',
    history: 'History',
    noHistory: 'Your history starts today. The chart appears tomorrow.',
    allocation: 'Allocation',
    nextPayments: 'Next payments',
    family: 'Family',
    familyHint: 'Share totals with a partner, never holdings',
    emptyTitle: 'Start with one thing you own',
    emptyBody:
      'A stock, a deposit or your home. You will see how much of your spending it could cover.',
    addFirst: 'Add your first holding',
    noLogins: 'No broker or bank logins, ever',
  },
  incomplete: 'Incomplete',
  thisMonth: '{{change}} this month',
  pricesAt: 'Prices at {{time}}',
  pricesFrom: 'Prices from {{time}}',
  ratesFrom: 'Rates from {{date}}',
  aMonth: 'a month',
  aMonthEstimated: 'a month, with estimates',
  ofSpending: 'of {{amount}} a month',
  spendingUnconverted: 'spending has no rate',
  range: { '3M': '3M', '1Y': '1Y', All: 'All' },
  now: 'Now',
  chartSummary: 'Net worth went from {{start}} on {{date}} to {{end}} now.',
  estimate: '{{kind}} · estimate',
  fixes: {
    price: 'Enter price',
    newPrice: 'Update',
    refresh: 'Refresh',
    addIncome: 'Add one',
    open: 'Open',
  },
  gaps: {
    no_price_one: '{{name}} has no price yet, so it is not counted.',
    no_price_other:
      '{{name}} and {{others}} more have no price yet, so they are not counted.',
    unknown_symbol_one:
      'The price source does not know {{name}}, so it is not counted.',
    unknown_symbol_other:
      'The price source does not know {{name}} and {{others}} more, so they are not counted.',
    no_price_source_one:
      'This server has no prices for {{name}}, so it is not counted.',
    no_price_source_other:
      'This server has no prices for {{name}} and {{others}} more, so they are not counted.',
    no_rate_one:
      'There is no exchange rate for {{currency}} yet, so amounts in it are not counted.',
    no_rate_other:
      '{{currency}} and {{others}} more have no exchange rate yet, so amounts in them are not counted.',
    stale_price_one:
      'The price of {{name}} is from {{date}} and may be out of date.',
    stale_price_other:
      'The prices of {{name}} ({{date}}) and {{others}} more may be out of date.',
    stale_rate_one:
      'The {{currency}} rate is from {{date}} and may be out of date.',
    stale_rate_other:
      'The rates of {{currency}} ({{date}}) and {{others}} more may be out of date.',
    manual_price_one: '{{name}} uses a manual price from {{date}}.',
    manual_price_other: '{{name}} and {{others}} more use manual prices.',
    bundled_rates_one:
      'Exchange rates are the built-in ones from {{date}}, not live rates.',
    bundled_rates_other:
      'Exchange rates are the built-in ones from {{date}}, not live rates.',
    dividends_pending_one:
      'The dividends of {{name}} have not been fetched yet.',
    dividends_pending_other:
      'The dividends of {{name}} and {{others}} more have not been fetched yet.',
    no_dividend_source_one:
      'Dividends of {{name}} count only if you enter them.',
    no_dividend_source_other:
      'Dividends of {{name}} and {{others}} more count only if you enter them.',
    stale_dividends_one:
      'The dividends of {{name}} were last fetched on {{date}}, so newer ones may be missing.',
    stale_dividends_other:
      'The dividends of {{name}} ({{date}}) and {{others}} more have not been fetched lately, so newer ones may be missing.',
    estimated_one:
      'Dividends that {{name}} paid before you added it are estimated from your opening quantity.',
    estimated_other:
      'Dividends that {{name}} and {{others}} more paid before you added them are estimated from your opening quantities.',
    matured_one:
      '{{name}} matured on {{date}}, so its interest no longer counts.',
    matured_other:
      '{{name}} and {{others}} more have matured, so their interest no longer counts.',
    ledger_full:
      'This account holds {{limit}} payments, the most it can. New ones count, but are not stored until you remove some.',
  },
  alerts: {
    storage:
      'This device is out of space, so new numbers and changes cannot be kept on it. Free some space.',
    unsaved_one: 'One change was not saved, and is not counted.',
    unsaved_other: '{{count}} changes were not saved, and are not counted.',
    review: 'Review',
  },
  unreachable: {
    title: 'Your numbers are not on this device yet',
    body: 'Connect once to fetch them. After that they open without a connection.',
  },
} as const;
