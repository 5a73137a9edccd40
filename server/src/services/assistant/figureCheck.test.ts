import fc from 'fast-check';
import { expect, it } from 'vitest';
import { statesOnly } from './figureCheck';

const FACTS =
  'In March 2026, your net worth went from €13,720.00 to €13,700.00 (-€20.00): prices +€90.00. It covers 55.3%. You reach it in 14.3 years.';

it.each([
  'Nothing much happened.',
  'In March 2026 it fell by €20.00, to €13,700.',
  'Prices added +€90.00 - one good sign. The change was −€20.00.',
  '- 55.3 percent is covered\n- 14.3 years are left',
])('passes %j', reply => {
  expect(statesOnly(reply, FACTS, 'en')).toBe(true);
});

it.each([
  'You own €13,701.00.',
  'You own about €14k.',
  'You own €20 million.',
  'You own 90k.',
  'You own 90K.',
  'You own $13,700.00.',
  'You own 13,700.00 USD.',
  'You own 13,700.00 dollars.',
  'The change was +€20.00.',
  'The change was €+20.00.',
  'Prices made -€90.00.',
  'It grew by 20%.',
  'You have €55.3.',
  'It takes 20 years.',
  'It takes eleven years.',
  'It has doubled.',
  'You own ９９ of them.',
  'You are done in March 2040.',
  'You are done in 2026.',
])('stops %j', reply => {
  expect(statesOnly(reply, FACTS, 'en')).toBe(false);
});

it('passes the very amount and stops a cent more, in any locale', () => {
  const locales = fc.constantFrom(
    'en-GB',
    'de-DE',
    'fr-FR',
    'de-CH',
    'en-IN',
    'nl-NL',
    'sv-SE',
    'zh-CN',
  );
  fc.assert(
    fc.property(locales, fc.integer(), (locale, cents) => {
      const { format } = new Intl.NumberFormat(locale, {
        style: 'currency',
        currency: 'EUR',
      });
      const told = amount => `It is ${format(amount / 100)} now.`;
      const facts = told(cents);
      expect(statesOnly(facts.replace(/\s/g, ' '), facts, locale)).toBe(true);
      expect(statesOnly(told(cents + 1), facts, locale)).toBe(false);
    }),
    { seed: 7, numRuns: 300 },
  );
});
