/** Request bodies for made-up holdings. */

export const cash = (manualValue: string, currency = 'EUR') => ({
  type: 'cash',
  name: `Cash in ${currency}`,
  currency,
  manualValue,
});

export const deposit = (manualValue: string, rate: string, more = {}) => ({
  type: 'deposit',
  name: 'Fixed deposit',
  currency: 'EUR',
  manualValue,
  rate,
  ...more,
});

export const stock = (symbol: string, quantity: string, more = {}) => ({
  type: 'stock',
  market: 'US',
  symbol,
  name: `${symbol} Inc.`,
  quantity,
  currency: 'EUR',
  ...more,
});

export const rent = (amount: string, payDate: string, more = {}) => ({
  kind: 'rent',
  amount,
  currency: 'EUR',
  payDate,
  recurring: true,
  ...more,
});
