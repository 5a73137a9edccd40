// The expected figures are worked out by hand in the tables below. Nothing here
// imports the product's arithmetic.
import { expect, it } from 'vitest';
import { startFeedStandIn } from '../test/feedStandIn';
import { deposit, rent, stock } from '../test/holdings';
import { startTestServer } from '../test/testServer';

const FIRST_DAY = '2026-01-10';
const LAST_DAY = '2027-03-31';
const OUTAGE = ['2026-04-01', '2026-04-10'];
const DOWNTIME = ['2026-11-20', '2026-12-29'];

// What the market does. Each table reads "from this day on".
const ACME_PRICE = {
  '2026-01-01': 80,
  '2026-04-03': 84,
  '2026-06-15': 41,
  '2026-12-01': 45,
};
const EUROS_PER_DOLLAR = { '2026-01-01': 0.9, '2026-08-01': 0.8 };
const SPLIT = { date: '2026-06-15', oldShares: '1', newShares: '2' };
const DIVIDENDS = {
  'US ACME USD': [
    '2025-03-10 2025-03-25 0.40',
    '2025-06-10 2025-06-25 0.40',
    '2025-09-10 2025-09-25 0.40',
    '2025-12-10 2025-12-24 0.40',
    '2026-03-10 2026-03-25 0.50',
    '2026-06-10 2026-06-25 0.50',
    '2026-09-10 2026-09-28 0.26',
    '2026-12-10 2026-12-22 0.26',
    '2027-03-10 2027-03-25 0.26',
  ],
  'EU BAU.DE EUR': ['2025-05-08 2025-05-12 3.00', '2026-05-05 2026-05-09 3.30'],
};

// What must follow from it.
const ACME_DOLLARS = {
  '2026-01-10': 100 * 80,
  '2026-04-11': 100 * 84, // seen only when the outage ends
  '2026-06-15': 200 * 41, // the split
  '2026-09-10': 150 * 41, // the sale
  '2026-12-01': 150 * 45,
};
const OTHER_EUROS = 40 * 50 + 12_000 + 200_000;
const DIVIDEND_DOLLARS = {
  '2026-01-10': 40 + 40 + 40 + 40, // all estimated
  '2026-03-25': 40 + 40 + 40 + 50,
  '2026-06-25': 40 + 40 + 50 + 50, // went ex before the split
  '2026-09-28': 40 + 50 + 50 + 52, // three days late; sold on the ex-date
  '2026-12-22': 50 + 50 + 52 + 39, // two days early
  '2027-03-25': 50 + 52 + 39 + 39,
};
const DIVIDEND_EUROS = { '2026-01-10': 120, '2026-05-09': 132 };
const INTEREST = { '2026-01-10': 30, '2026-10-02': 0 };
const RENT = { '2026-01-10': 0, '2026-01-31': 800, '2026-07-05': 850 };
const PAYMENTS = [
  '2026-03-25 dividend 50.00 USD',
  '2026-05-09 dividend 132.00 EUR',
  '2026-06-25 dividend 50.00 USD',
  '2026-09-28 dividend 52.00 USD',
  '2026-12-22 dividend 39.00 USD',
  '2027-03-25 dividend 39.00 USD',
  ...['02', '03', '04', '05', '06', '07', '08', '09', '10'].map(
    month => `2026-${month}-01 interest 30.00 EUR`,
  ),
  ...['01-31', '02-28', '03-31', '04-30', '05-31', '06-30'].map(
    day => `2026-${day} rent 800.00 EUR`,
  ),
  ...['07-31', '08-31', '09-30', '10-31', '11-30', '12-31'].map(
    day => `2026-${day} rent 850.00 EUR`,
  ),
  ...['01-31', '02-28', '03-31'].map(day => `2027-${day} rent 850.00 EUR`),
].sort();

const on = (day, table) =>
  Object.entries(table).findLast(([from]) => from <= day)[1];
const within = (day, [from, to]) => from <= day && day <= to;
const after = (day, days) =>
  new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10);

function expectedOn(day) {
  const dollar = on(day, EUROS_PER_DOLLAR);
  const income =
    (on(day, DIVIDEND_DOLLARS) * dollar + on(day, DIVIDEND_EUROS)) / 12 +
    on(day, INTEREST) +
    on(day, RENT);
  // The nudge makes a float that lies on a half round up.
  const shown = (value, places) => (value + 1e-7).toFixed(places);
  return {
    day,
    netWorth: shown(on(day, ACME_DOLLARS) * dollar + OTHER_EUROS, 2),
    monthlyIncome: shown(income, 2),
    coveragePercent: shown((income / 2000) * 100, 1),
    complete: true,
    payments: PAYMENTS.filter(line => line.slice(0, 10) <= day),
  };
}

function setMarket(feed, day) {
  const asOf = `${day}T15:00:00Z`;
  feed.behave(within(day, OUTAGE) ? 'fail' : 'ok');
  feed.setQuote('US', 'ACME', String(on(day, ACME_PRICE)), 'USD', asOf);
  feed.setQuote('EU', 'BAU.DE', '50', 'EUR', asOf);
  feed.setRates('USD', { EUR: String(on(day, EUROS_PER_DOLLAR)) }, asOf);
  for (const [instrument, lines] of Object.entries(DIVIDENDS)) {
    const [market, symbol, currency] = instrument.split(' ');
    feed.setEvents(market, symbol, {
      dividends: lines
        .map(line => line.split(' '))
        .filter(([exDate]) => exDate <= after(day, 20))
        .map(([exDate, payDate, amount]) => ({
          exDate,
          payDate,
          amount,
          currency,
        })),
      splits: symbol === 'ACME' && day >= SPLIT.date ? [SPLIT] : [],
    });
  }
}

it('keeps every Payment and headline right, each day for 14 months', async () => {
  const feed = await startFeedStandIn();
  const server = await startTestServer({
    env: feed.env,
    now: `${FIRST_DAY}T15:00:00Z`,
  });
  setMarket(feed, FIRST_DAY);
  const user = await server.newUser({
    settings: { baseCurrency: 'EUR', monthlySpending: '2000' },
  });
  const acme = await user.addHolding(stock('ACME', '100', { currency: 'USD' }));
  await user.addHolding(stock('BAU.DE', '40', { market: 'EU' }));
  await user.addHolding(deposit('12000', '3', { maturity: '2026-10-01' }));
  const flat = await user.addHolding({
    type: 'property',
    name: 'Flat',
    currency: 'EUR',
    manualValue: '200000',
  });
  const rentOf = amount => rent(amount, '2026-01-31', { holdingId: flat.id });
  const { series } = await user.addPayment(rentOf('800'));
  const edits = {
    '2026-07-05': () => user.addPayment(rentOf('850'), series.id),
    '2026-09-10': () =>
      user.addHolding(
        stock('ACME', '150', { currency: 'USD', effectiveDate: '2026-09-10' }),
        acme.id,
      ),
  };

  const daysUp = [];
  for (let day = FIRST_DAY; day <= LAST_DAY; day = after(day, 1)) {
    if (within(day, DOWNTIME)) {
      continue;
    }
    server.setTime(`${day}T16:00:00Z`);
    setMarket(feed, day);
    if (day === after(DOWNTIME[1], 1)) {
      await server.restart();
    }
    await server.runJobs();
    await edits[day]?.();
    daysUp.push(day);

    const { payments } = await user.get('/payments');
    expect({
      ...(await user.get('/summary')),
      day,
      payments: payments
        .map(p => `${p.payDate} ${p.kind} ${p.amount} ${p.currency}`)
        .sort(),
    }).toMatchObject(expectedOn(day));
  }

  const { snapshots } = await user.get('/sync');
  expect(snapshots.map(snapshot => snapshot.date).sort()).toEqual(daysUp);
  await server.stop();
  await feed.stop();
}, 600_000);
