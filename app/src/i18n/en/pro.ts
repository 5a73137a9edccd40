export const pro = {
  title: 'Pro',
  pitch: 'Room for all that you own',
  reasons: {
    limit:
      'The free plan holds {{limit}} stocks, funds and coins. Cash, deposits and property are always unlimited.',
    screenshot: 'Screenshot import is part of Pro.',
    csv: 'CSV export is part of Pro. The JSON export is always free.',
    quota: 'Pro has more notes and questions each month.',
  },
  benefits: {
    holdings: 'Unlimited stocks, funds and coins',
    screenshots: '{{screenshots}} screenshot imports a month',
    assistant: '{{notes}} notes and {{questions}} questions a month',
    csv: 'CSV export',
  },
  choose: 'Choose a plan',
  products: { monthly: 'Monthly', yearly: 'Yearly', lifetime: 'Lifetime' },
  terms: {
    monthly: 'Renews every month',
    yearly: 'Renews every year',
    lifetime: 'One payment',
  },
  testTerms: { monthly: 'One month', yearly: 'One year', lifetime: 'No end' },
  test: 'Test purchase',
  testAbout: 'This server grants Pro on request. Nothing is charged.',
  buy: 'Buy for {{price}}',
  buyTest: 'Make a test purchase',
  renewal:
    'A subscription renews until you cancel it in the store. If Pro ends, you keep every holding.',
  termsOfUse: 'Terms of use',
  privacy: 'Privacy policy',
  owned: 'You have Pro',
  renewsOn: '{{product}}, renews on {{date}}',
  endsOn: '{{product}}, until {{date}}',
  manage: 'Manage subscription',
  cancelYourself:
    'Lifetime does not end a subscription. Cancel that in the store.',
  bought: 'Pro is on. Thank you.',
  pending: 'The store is waiting for your payment. Pro starts when it arrives.',
  restore: 'Restore purchase',
  restored: 'Pro is restored.',
  nothingToRestore: 'No current purchase was found.',
  offline: 'Buying or restoring Pro needs a connection.',
  notSoldHere:
    'Pro is sold in the phone app. Once you have bought it there, it works here too.',
  storeFailed: 'The store could not do that just now. Try again.',
  notConfirmed:
    'Your purchase is safe with the store, but our server did not answer. Tap Restore purchase when you are online.',
  ended: 'The store says that this purchase has ended. Try buying again.',
  appleFailed: 'Apple could not sign you in. Try again, or use your email.',
} as const;
