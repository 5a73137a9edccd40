import { describe, expect, it } from 'vitest';
import { largePortfolio } from '../../test/largePortfolio';
import { computeNumbers } from '../numbers/numbers';
import { DEFAULT_SETTINGS } from '../schemas/settings';
import { planReminders } from './plan';
import { reminderText } from './reminder';

const EMPTY = {
  holdings: [],
  payments: [],
  series: [],
  market: { instruments: {}, rates: null, quotedMarkets: [] },
};

const plan = (settings, now, records: object = EMPTY) =>
  planReminders(
    computeNumbers(
      {
        ...EMPTY,
        ...records,
        settings: { ...DEFAULT_SETTINGS, baseCurrency: 'EUR', ...settings },
      },
      new Date(now),
    ),
  );

describe('planned reminders', () => {
  it.each([
    ['Europe/Berlin', '2026-03-22T08:00', '2026-03-29T07:00'],
    ['Asia/Kathmandu', '2026-03-22T03:15', '2026-03-29T03:15'],
    ['Pacific/Kiritimati', '2026-03-21T19:00', '2026-03-28T19:00'],
    ['Pacific/Pago_Pago', '2026-03-22T20:00', '2026-03-29T20:00'],
  ])('come at nine on Sundays in %s', (timeZone, ...instants) => {
    const planned = plan({ timeZone, remindSunday: true }, '2026-03-18T12:00Z');
    expect(
      planned
        .slice(0, 2)
        .map(({ at }) => new Date(at).toISOString().slice(0, 16)),
    ).toEqual(instants);
  });

  it('are the soonest 50, one for each pay date, and follow the toggles', () => {
    const now = '2026-03-18T12:00Z';
    const portfolio = largePortfolio({ stocks: 60, today: '2026-03-18' });
    Object.values(portfolio.market.instruments).forEach((instrument, index) => {
      const payDate = new Date(Date.UTC(2026, 2, 18 + (index % 40)))
        .toISOString()
        .slice(0, 10);
      instrument.dividends = [
        { exDate: '2026-03-17', payDate, amount: '1', currency: 'EUR' },
      ];
    });
    const dividends = plan({}, now, portfolio);
    expect(dividends).toHaveLength(40);
    expect(dividends[0]).toMatchObject({
      kind: 'dividend',
      at: Date.parse('2026-03-18T09:00Z'),
    });
    const all = plan({ remindSunday: true }, now, portfolio);
    expect(new Set(all.map(({ id }) => id)).size).toBe(50);
    expect(all).toEqual(expect.arrayContaining(dividends));
    expect(plan({ remindDividends: false }, now, portfolio)).toEqual([]);
  });

  it.each(['dividend', 'milestone', 'sunday'] as const)(
    'have no digit in the %s text',
    kind => {
      expect(Object.values(reminderText(kind)).join(' ')).toMatch(
        /^[A-Za-z .]+$/,
      );
    },
  );
});
