export const welcome = {
  title: 'Passive Income Tracker',
  pitch:
    'See your net worth, and how much of your spending your passive income covers.',
  noLogins: 'No broker or bank logins, ever',
  email: 'Email',
  emailHint: 'We send you a 6-digit code. There is no password.',
  emailHintTerminal: 'You get a 6-digit code. There is no password.',
  sendCode: 'Send code',
  ended: {
    expired:
      'Your session has ended. Sign in again, and any unsent changes will be sent.',
    deleted: 'Your account and all its data were deleted.',
  },
  demo: {
    about: 'This is a demo server. Its portfolio and prices are made up.',
    open: 'Open the sample portfolio',
  },
  code: {
    title: 'Enter your code',
    sent: 'We sent it to {{email}}. It works for 10 minutes.',
    terminal:
      'This server sends no email. The code for {{email}} is printed in the terminal where the server runs.',
    label: '6-digit code',
    verify: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is ready. The old one no longer works.',
    otherEmail: 'Use another email',
  },
  step: 'Step {{step}} of 2',
  currency: {
    title: 'Choose your currency',
    body: 'Your totals are shown in it. Holdings can be in any currency.',
    continue: 'Continue with {{currency}}',
  },
  spending: {
    title: 'What do you spend in a month?',
    body: 'Coverage is your passive income as a share of this. A rough figure is fine, and you can change it later.',
    label: 'Monthly spending',
    finish: 'Finish',
    skip: 'Skip for now',
  },
} as const;
