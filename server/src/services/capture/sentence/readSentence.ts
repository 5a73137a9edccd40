import { readTypedNumber } from '@pit/core/money/typedNumber';
import type { HoldingType } from '@pit/core/schemas/holding';
import { currencyIn } from '../currencyWords';
import type { Reading } from '../reading';
import { withFigures } from './spokenNumbers';

const NUMBER =
  /(?<![\p{L}\d.,])(?:[1-9]\d{0,2}(?: \d{3})+(?!\d)|\d+|(?=\.\d))(?:[.,']\d+)*(?!\p{L}{1,2}\b)/u;
const RATE = /(\d+(?:[.,]\d+)?) ?(?:%|per ?cent\b)/i;
const DATE = /\b\d{4}-\d\d-\d\d\b/;
const TERM = /\b\d+[ -](?:year|month)s?\b/i;
const INCOME =
  /\b(rent|pension|salary|income|dividends?|monthly|(a|per|each|every) month)\b/i;

/** "… and 5 …" starts another holding, once number words are figures. */
const NEXT_HOLDING =
  /;|(?:,? (?:and|plus)|,|\.) (?=an? [$€£]?\d|[$€£]?\d(?![\d.,]* ?(?:%|per ?cent)))(?<=\d.*)/i;

/** What follows the holding itself, such as its price or where it is kept. */
const ASIDE = /\s(?:at|@|for|bought|worth|with|from|on|in my|since)\s.*/i;

const FILLER =
  /^(?:(?:please|add|i|i've|we|also|just|have|own|hold|got|bought|buy|my|our|the|an?|of|in|shares?|units?|stocks?)(?:\s+|$))+|(?:\s+(?:shares?|units?|stocks?|coins?|tokens?|please|today|yesterday))+$/gi;

const KINDS: [HoldingType, RegExp][] = [
  ['deposit', /\b(deposit|cd|savings)\b/i],
  ['cash', /\b(cash|checking|(current|bank) account|in the bank)\b/i],
  ['property', /\b(property|house|flat|apartment|home|condo|land)\b/i],
];

const COINS = new Map([
  ['bitcoin', 'BTC'],
  ['ether', 'ETH'],
  ['ethereum', 'ETH'],
  ['solana', 'SOL'],
  ['cardano', 'ADA'],
  ['dogecoin', 'DOGE'],
  ['litecoin', 'LTC'],
  ['tether', 'USDT'],
]);

const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** English writes "5,000", so "5.000" is left open. "0700" may be a code. */
function figureIn(text: string) {
  const written = NUMBER.exec(text)?.[0] ?? '';
  const number = readTypedNumber(written, '.');
  return {
    written,
    value: number.status === 'read' ? number.value : undefined,
    sure: !/^[1-9]\d{0,2}\.\d{3}$|^0\d/.test(written),
  };
}

function readAmount(clause: string, money: boolean): Reading[] {
  const [rateText = '', rate] = RATE.exec(clause) ?? [];
  const maturity = DATE.exec(clause)?.[0];
  const rest = clause
    .replace(rateText, ' ')
    .replace(DATE, ' ')
    .replace(TERM, ' ');
  const { written, value, sure } = figureIn(rest);
  const [said, word] = KINDS.find(([, words]) => words.test(clause)) ?? [];
  const alone = !NUMBER.test(rest.replace(written, ' '));
  const isIncome =
    alone && !rate && INCOME.test(clause) && !/\bworth\b/i.test(clause);
  if (!value || !(said || money) || isIncome) {
    return [];
  }
  const savings = said === 'deposit' && !rate && /savings/i.test(clause);
  const type = savings ? 'cash' : (said ?? (rate ? 'deposit' : 'cash'));
  const dated = /\b(until|matur\w+|due|years?|months?)\b/i.test(
    clause.replace(/\b(a|per) year\b/i, ''),
  );
  return [
    {
      type,
      name:
        type === 'property'
          ? capitalised(word?.exec(clause)?.[0] ?? '')
          : undefined,
      manualValue: value,
      currency: currencyIn(clause)?.currency,
      rate: rate?.replace(',', '.'),
      maturity,
      doubts: [
        ...(sure && alone ? [] : ['manualValue' as const]),
        ...(type === 'deposit' && dated && !maturity
          ? ['maturity' as const]
          : []),
      ],
    },
  ];
}

function readPosition(clause: string): Reading[] {
  const start = Math.max(0, clause.search(NUMBER));
  const main = clause.slice(0, start) + clause.slice(start).replace(ASIDE, '');
  const { written, value, sure } = figureIn(main);
  const money = currencyIn(main);
  const [before = '', ...after] = main.split(written);
  const name =
    [after.join(written), before]
      .map(part =>
        part
          .replace(money?.written ?? '', '')
          .replace(/^[\s,:]+|[\s,:]+$/g, '')
          .replace(/^worth\s/i, '')
          .replace(FILLER, ''),
      )
      .find(Boolean) ?? '';
  const coin = COINS.get(name.toLowerCase().replace(/s$/, ''));
  const ticker = /^([A-Z][A-Z\d]{0,4}|\d{4,6})(\.[A-Z]{1,2})?$/.test(name);
  const counted = /\b(shares?|units?|stocks?|coins?|etf|fund)\b/i.test(main);
  if (!value || !name || !(coin || ticker || counted)) {
    return [];
  }
  return [
    {
      type: coin ? 'crypto' : /\b(etf|fund)\b/i.test(name) ? 'fund' : undefined,
      symbol: coin ?? (ticker ? name : undefined),
      name: capitalised(name),
      // "500 dollars of bitcoin" says what was paid, and not how many.
      quantity: money ? undefined : value,
      doubts: sure && !money ? [] : ['quantity'],
    },
  ];
}

function readClause(clause: string): Reading[] {
  if (
    /\b(sold|sell|owe|spent|debt|loan|mortgage|minus)\b|(^|\s)-\W?\d/i.test(
      clause,
    )
  ) {
    return [];
  }
  const position = readPosition(clause);
  const isAmount =
    KINDS.some(([, words]) => words.test(clause)) &&
    !/\b(shares?|units?)\b/i.test(clause) &&
    !position[0]?.symbol;
  if (position.length > 0 && !isAmount) {
    return position;
  }
  const money = currencyIn(clause);
  // A sum of money is cash only if it is not a sum of something else.
  const plain =
    money && !/\b(of|in)\s/i.test(clause.split(money.written)[1] ?? '');
  return readAmount(clause, Boolean(plain));
}

/** The holdings that a simple English sentence states. */
export const readSentence = (sentence: string): Reading[] =>
  withFigures(sentence.replace(/\s+/g, ' '))
    .replace(/\ban? (?=share\b|unit\b|bitcoin\b|ether\b)/gi, '1 ')
    .split(NEXT_HOLDING)
    .flatMap(clause => readClause(clause.replace(/[.!?\s]+$/, '')));
