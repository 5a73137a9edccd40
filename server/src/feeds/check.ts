import { setTimeout as sleep } from 'node:timers/promises';
import { normalizeSymbol } from '@pit/core/holdings/symbols';
import { isCurrency } from '@pit/core/money/currencies';
import type { Market } from '@pit/core/schemas/market';
import { addMonths } from '@pit/core/time/calendar';
import { KINDS, type Source } from './description';
import { FeedFailure } from './failure';
import { readReply, type Reading } from './reading';
import { send } from './request';
import type { Rows } from './rows';
import { matcherFor, spell, type Spelled } from './spelling';

export interface Inquiry {
  market?: Market;
  symbols?: string[];
  text?: string;
  quote?: string;
  /** A reply to read in place of asking. */
  saved?: Buffer;
}

export interface Report extends Partial<Rows> {
  source: string;
  kinds: string[];
  outcome: 'ok' | 'unknown_symbol' | 'no_price' | 'error';
  problems: string[];
}

/** What is asked when the operator names no symbol. */
const WELL_KNOWN: Record<Market, string> = {
  US: 'AAPL',
  HK: '0700',
  CN: '600519',
  EU: 'ALV.DE',
  CNFUND: '000001',
  CRYPTO: 'BTC',
};

function outcomeOf(source: Source, reading: Reading): Report['outcome'] {
  if (source.kinds.some(kind => reading[kind].length > 0)) {
    return 'ok';
  }
  if (reading.faults.length > 0 || source.kinds.includes('rates')) {
    return 'error';
  }
  if (reading.unpriced.length > 0) {
    return 'no_price';
  }
  return reading.unknown || source.kinds.includes('quotes')
    ? 'unknown_symbol'
    : 'ok';
}

function problemsOf(reading: Reading): string[] {
  const currencies = new Set([
    ...[...reading.quotes, ...reading.dividends].map(row => row.currency),
    ...reading.rates.flatMap(row => [row.base, row.quote]),
  ]);
  return [
    ...(reading.unknown ? ['The source does not know what was asked.'] : []),
    ...(reading.currencyAssumed && currencies.size > 0
      ? [
          'The reply does not tell the currency: its amounts are used only for a symbol that another source has quoted in it.',
        ]
      : []),
    ...reading.faults.map(
      ({ kind, symbol, problem }) =>
        `A row of ${kind}${symbol ? ` for ${symbol}` : ''} is unusable: ${problem}.`,
    ),
    ...reading.unpriced.map(
      symbol => `${symbol ?? 'The symbol'} is listed with no price.`,
    ),
    ...[...currencies]
      .filter(currency => !isCurrency(currency))
      .map(code => `${code} is not a supported currency: its rows go unused.`),
  ];
}

function unanswered(market: Market, asked: Spelled[], reading: Reading) {
  const answered = reading.quotes
    .map(row => row.symbol)
    .concat(reading.unpriced)
    .flatMap(matcherFor(market, asked));
  return asked
    .filter(({ symbol }) => !answered.includes(symbol))
    .map(each => `No quote for ${each.symbol}, asked as ${each.spelling}.`);
}

const withoutSecrets = (text: string, { secrets }: Source) =>
  secrets.reduce((rest, secret) => rest.replaceAll(secret, '[secret]'), text);

/** Asks one source, or reads a saved reply as its own, and says what came. */
export async function checkSource(
  source: Source,
  { saved, text = 'apple', quote, ...inquiry }: Inquiry,
  now: Date,
): Promise<Report> {
  const market = inquiry.market ?? source.markets[0] ?? 'US';
  const symbols = inquiry.symbols ?? (saved ? [] : [WELL_KNOWN[market]]);
  const asked = (
    await Promise.all(
      symbols.map(each => spell(source, market, normalizeSymbol(market, each))),
    )
  )
    .filter(each => each !== null)
    .slice(0, source.url.includes('{symbols}') ? undefined : 1);
  const question = {
    market,
    symbols: asked.map(each => each.spelling),
    from: addMonths(now.toISOString().slice(0, 10), -24),
    text,
    quote: quote ?? (source.currency === 'EUR' ? 'USD' : 'EUR'),
  };
  const heading = { source: source.name, kinds: source.kinds };
  try {
    if (asked.length === 0 && symbols.length > 0) {
      throw new FeedFailure('junk', '"spelling" gives no usable symbol.');
    }
    await sleep(saved ? 0 : source.spacingMs);
    const reading = await readReply(
      source,
      question,
      saved ? { status: 200, body: saved } : await send(source, question, now),
    );
    return {
      ...heading,
      outcome: outcomeOf(source, reading),
      ...Object.fromEntries(source.kinds.map(kind => [kind, reading[kind]])),
      problems: [
        ...problemsOf(reading),
        ...(source.kinds.includes('quotes')
          ? unanswered(market, asked, reading)
          : []),
      ].map(problem => withoutSecrets(problem, source)),
    };
  } catch (error) {
    if (!(error instanceof FeedFailure)) {
      throw error;
    }
    const problems = [withoutSecrets(error.message, source)];
    return { ...heading, outcome: 'error', problems };
  }
}

export function textOf(report: Report): string {
  const rows = KINDS.flatMap(kind =>
    (report[kind] ?? []).map(row => {
      const fields = Object.entries(row)
        .filter(([, value]) => value !== null)
        .map(([name, value]) => `${name}=${value}`);
      return `  ${kind}: ${fields.join(' ')}`;
    }),
  );
  return [
    `${report.source} (${report.kinds.join(', ')}): ${report.outcome}`,
    ...rows,
    ...report.problems.map(problem => `  ! ${problem}`),
  ].join('\n');
}
