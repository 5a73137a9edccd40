export const family = {
  title: 'Family',
  state: { linked: 'Linked', unlinked: 'Not linked' },
  intro: {
    title: 'See your totals together',
    body: 'Link with one partner to see your combined net worth, passive income and coverage. Holdings are never shared.',
    subtraction:
      'Your partner can work out your totals by subtracting their own from the combined ones.',
  },
  invite: {
    title: 'Invite your partner',
    create: 'Create a code',
    about:
      'Give your partner this code. It works once, until {{time}}, and is shown only now.',
    replaces: 'A code works once, for 48 hours, and replaces any earlier one.',
    withdraw: 'Withdraw the code',
  },
  accept: { title: 'Have a code?', code: 'Your partner’s code', link: 'Link' },
  netWorth: 'Combined net worth',
  income: 'Passive income',
  aMonth: 'a month',
  coverage: 'Coverage',
  ofSpending: 'of your combined spending',
  needsSpending: 'Needs the monthly spending of you both',
  incomplete:
    'These totals are incomplete: a price or an exchange rate is missing for one of you.',
  private:
    'Only combined totals are shared. They are not stored on this device.',
  leave: {
    button: 'Leave family',
    title: 'Leave the family?',
    message:
      'You both stop seeing the combined totals at once. Your own data stays as it is.',
    confirm: 'Leave',
  },
  offline:
    'Family needs a connection. Combined totals are never stored on this device.',
  notAvailable: 'This is not available.',
} as const;
