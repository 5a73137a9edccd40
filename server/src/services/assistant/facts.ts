import { monthMoves, type Change } from '@pit/core/history/moves';
import { placesOf } from '@pit/core/money/currencies';
import { Dec, roundMoney } from '@pit/core/money/decimal';
import { fireOf } from '@pit/core/numbers/fire';
import { baseOf, type Numbers } from '@pit/core/numbers/numbers';
import {
  allocationOf,
  incomeByKind,
  type Slice,
} from '@pit/core/numbers/slices';
import { totalsOf } from '@pit/core/numbers/summary';
import type { Topic } from '@pit/core/schemas/assistant';
import type { HoldingType } from '@pit/core/schemas/holding';
import type { PaymentKind } from '@pit/core/schemas/payment';
import type { Snapshot } from '@pit/core/schemas/snapshot';
import { monthOf } from '@pit/core/time/calendar';

/*
 * The user's figures in plain sentences. They are the whole text on a server
 * with no AI endpoint, and all that a model is told. Only totals by type of
 * holding and kind of income are read here, never a single record.
 */

const NAMES: Record<HoldingType | PaymentKind, string> = {
  stock: 'stocks',
  fund: 'funds',
  crypto: 'crypto',
  cash: 'cash',
  deposit: 'deposits',
  property: 'property',
  dividend: 'dividends before tax',
  interest: 'interest',
  rent: 'rent',
  pension: 'pension',
  other: 'other income',
};
type Part = keyof typeof NAMES;

export const INCOMPLETE =
  'These totals are incomplete, because a price or an exchange rate is missing.';

const NO_SPENDING =
  'That needs your monthly spending. Enter it in Settings, or wait for its exchange rate.';

const list = new Intl.ListFormat('en-GB');

function writersFor(numbers: Numbers, locale: string) {
  const currency = baseOf(numbers);
  const writer = (places: number, options: Intl.NumberFormatOptions = {}) => {
    const format = new Intl.NumberFormat(locale, {
      numberingSystem: 'latn',
      minimumFractionDigits: places,
      maximumFractionDigits: places,
      ...options,
    });
    // Node formats a decimal string exactly; its types know only numbers.
    return (decimal: string) => format.format(decimal as unknown as number);
  };
  const asMoney = { style: 'currency', currency } as const;
  const tenths = writer(1);
  const plain = writer(0, { maximumFractionDigits: 8 });
  return {
    money: writer(placesOf(currency), asMoney),
    signed: writer(placesOf(currency), {
      ...asMoney,
      signDisplay: 'exceptZero',
    }),
    tenths,
    percent: (decimal: string) => `${tenths(decimal)}%`,
    rate: (fraction: string) =>
      `${plain(new Dec(fraction).times(100).toFixed())}%`,
  };
}

const monthName = new Intl.DateTimeFormat('en', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

/** Sentences that answer something, or else say why there is no answer. */
export interface Facts {
  answered: boolean;
  text: string;
  complete: boolean;
}

export function monthFacts(
  numbers: Numbers,
  snapshots: readonly Snapshot[],
  month: string,
  locale: string,
): Facts {
  const name = monthName.format(new Date(month));
  const moves = monthMoves(numbers, snapshots, month);
  if (!moves) {
    const text = `There is nothing to compare for ${name}: that takes two days of history, which starts with your first holding.`;
    return { answered: false, text, complete: true };
  }
  const { money, signed } = writersFor(numbers, locale);
  const went = ({ start, end, change }: Omit<Change<string>, 'key'>) =>
    Number(change) === 0
      ? `stayed at ${money(end)}`
      : `went from ${money(start)} to ${money(end)} (${signed(change)})`;
  const parts = (lead: string, changes: [name: string, change: string][]) => {
    const moved = changes.filter(([, change]) => Number(change) !== 0);
    const told = moved.map(([part, change]) => `${part} ${signed(change)}`);
    return moved.length > 0 ? ` ${lead}: ${list.format(told)}.` : '';
  };
  const named = ({ key, change }: Change<Part>): [string, string] => [
    NAMES[key],
    change,
  ];
  const { netWorth, byType, income, byKind, complete } = moves;
  const soFar = month === monthOf(numbers.today) ? ' so far' : '';
  const text =
    `In ${name}${soFar}, your net worth ${went(netWorth)}.` +
    parts('What moved it', [
      ['prices', netWorth.prices],
      ['exchange rates', netWorth.rates],
      ['your own edits', netWorth.edits],
    ]) +
    parts('By type', byType.map(named)) +
    `\n\nYour monthly passive income ${went(income)}.` +
    parts('What moved it', byKind.map(named));
  return { answered: true, text, complete };
}

function fireText(numbers: Numbers, locale: string): string | null {
  const { money, percent, rate, tenths } = writersFor(numbers, locale);
  const { status, target, progressPercent, yearsToGo } = fireOf(numbers);
  const { withdrawalRate, expectedReturn } = numbers.portfolio.settings;
  if (!target || !progressPercent) {
    return null;
  }
  const assuming = `With a yearly return of ${rate(expectedReturn)} and no new saving`;
  const outlook =
    status === 'reached'
      ? 'You have reached it.'
      : yearsToGo
        ? `${assuming}, you reach it in ${tenths(yearsToGo)} years.`
        : `${assuming}, it is not reachable.`;
  return `At a withdrawal rate of ${rate(withdrawalRate)}, your target is ${money(target)}, and you have ${percent(progressPercent)} of it. ${outlook}`;
}

/** What is known today about each of the suggested questions. */
export function topicFacts(
  numbers: Numbers,
  snapshots: readonly Snapshot[],
  locale: string,
): Record<Topic, Facts> {
  const { money, percent } = writersFor(numbers, locale);
  const { coveragePercent, complete } = totalsOf(numbers);
  const total = (amount: Dec) => money(roundMoney(amount, baseOf(numbers)));
  const madeOf = (slices: Slice<Part>[]) => {
    const told = slices.flatMap(({ key, amount, percent: share }) =>
      share ? `${NAMES[key]} ${money(amount)} (${percent(share)})` : [],
    );
    return told.length > 0 ? `: ${list.format(told)}.` : '.';
  };
  const facts = (text: string | null): Facts =>
    text
      ? { answered: true, text, complete }
      : { answered: false, text: NO_SPENDING, complete: true };
  const income = total(numbers.monthlyIncome);
  return {
    netWorth: facts(
      `Your net worth is ${total(numbers.netWorth)}${madeOf(allocationOf(numbers))}`,
    ),
    income: facts(
      `Your passive income is ${total(numbers.yearlyIncome)} a year, or ${income} a month${madeOf(incomeByKind(numbers))}`,
    ),
    coverage: facts(
      numbers.spending &&
        coveragePercent &&
        `Your passive income of ${income} a month covers ${percent(coveragePercent)} of your spending of ${total(numbers.spending)}. At 100%, it pays for all of it.`,
    ),
    fire: facts(fireText(numbers, locale)),
    change: monthFacts(numbers, snapshots, monthOf(numbers.today), locale),
  };
}
