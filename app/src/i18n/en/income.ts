export const income = {
  add: 'Add income',
  addBrief: 'Add',
  average: 'Passive income a month',
  yearly: '{{amount}} a year',
  breakdown: 'Shows how it is worked out',
  received: 'Received',
  upcoming: 'Upcoming',
  recurring: 'Recurring',
  incomplete: '{{amount}}, incomplete',
  chart: {
    label: 'Received in the last 12 months: {{months}}',
    average: 'Income a month',
  },
  note: {
    received: 'Dividends are before tax, unless you set a withholding rate.',
    upcoming: 'Dividends are before tax. Estimates repeat last year’s.',
  },
  status: {
    announced: 'announced',
    scheduled: 'scheduled',
    estimated: 'estimated',
  },
  row: {
    repeats: 'repeats monthly',
    assumed: 'pay date assumed',
    noRate: 'no rate to {{base}}',
    from: 'From {{start}}',
    between: '{{start}} to {{end}}',
    aMonth: 'a month',
  },
  empty: {
    received: {
      title: 'No payments yet',
      body: 'Dividends and interest appear here by themselves as they are paid. Rent or a pension you add once.',
    },
    upcoming: {
      title: 'Nothing due yet',
      body: 'Coming dividends, interest and recurring income appear here.',
    },
    action: 'Add rent or a pension',
  },
  form: {
    edit: 'Edit income',
    kind: 'Kind',
    amount: 'Amount',
    dividendHint:
      'With a holding, it replaces a synced dividend within 10 days',
    automatic: '{{kind}}, booked automatically. Your edit will be kept.',
    name: 'Name',
    holding: 'Holding',
    holdingSearch: 'Search your holdings',
    noHolding: 'No holding matches.',
    moreHoldings: 'Search to find the others.',
    repeats: 'Repeats monthly',
    repeatsHint: 'Only repeating entries count towards your monthly income',
    paidOn: 'Paid on',
    firstPayment: 'First payment',
    endDate: 'End date',
    assumedHint: 'No pay date was announced, so the ex-date stands in',
    seriesHint:
      'A new amount applies from this month on. Earlier payments stay as they are.',
    scope: {
      label: '{{name}} repeats monthly. Change:',
      one: 'This payment',
      series: 'From this month on',
    },
    remove: {
      confirm: 'Remove',
      done: 'Payment removed',
      one: { label: 'Remove this payment', title: 'Remove this payment?' },
      series: {
        label: 'Remove the recurring entry',
        title: 'Remove the recurring entry?',
      },
      effect: {
        manual: 'It leaves your list and your totals.',
        automatic:
          'It leaves your list and will not be booked again. There is no undo, but you can add it by hand.',
        series:
          'No more payments are added, and it stops counting in your monthly income. Those already received stay in your list. There is no undo.',
      },
    },
  },
} as const;
