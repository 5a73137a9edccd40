import type { Market } from '@pit/core/schemas/market';
import type jsonata from 'jsonata';
import type { Kind, Source } from './description';
import { FeedFailure } from './failure';
import { documentOf } from './formats';
import { rowSchemasFor, unpricedSchema, type Rows } from './rows';

/** What one request asks. Symbols are in the source's spelling. */
export interface Question {
  market?: Market;
  symbols?: string[];
  from?: string;
  text?: string;
  /** The currency whose rate is asked for. */
  quote?: string;
}

export interface Reply {
  status: number;
  body: Buffer;
}

/** What a reply says. Symbols are in the source's spelling. */
export interface Reading extends Rows {
  /** The source says that it does not know what was asked. */
  unknown: boolean;
  /** Its amounts serve only where another source has given their currency. */
  currencyAssumed: boolean;
  /** Symbols that the reply lists with no price. */
  unpriced: (string | null)[];
  /** Rows that could not be read. */
  faults: { kind: Kind; symbol: string | null; problem: string }[];
}

/** Evaluates one of a description's expressions. */
export async function evaluate(
  name: string,
  expression: jsonata.Expression | undefined,
  input: unknown,
  variables: Record<string, unknown> = {},
): Promise<unknown> {
  try {
    return await expression?.evaluate(input, variables);
  } catch (error) {
    const { message } = error as jsonata.JsonataError;
    throw new FeedFailure('junk', `"${name}" failed: ${message}`);
  }
}

function parse(source: Source, { status, body }: Reply): unknown {
  try {
    return documentOf(body, source);
  } catch {
    if (status === 404) {
      return {};
    }
    throw new FeedFailure(
      'junk',
      `The reply is not ${source.format.toUpperCase()}.`,
    );
  }
}

function addRows(
  reading: Reading,
  kind: Kind,
  mapped: unknown,
  schemas: ReturnType<typeof rowSchemasFor>,
): void {
  const rows: unknown[] = [mapped ?? []].flat(2);
  for (const row of rows) {
    const read = schemas[kind].safeParse(row);
    if (read.success) {
      (reading[kind] as unknown[]).push(read.data);
      continue;
    }
    const { symbol } = Object(row) as { symbol?: unknown };
    const named = typeof symbol === 'string' ? symbol : null;
    if (kind === 'quotes' && unpricedSchema.safeParse(row).success) {
      reading.unpriced.push(named);
    } else {
      const problem = read.error.issues
        .map(issue => [...issue.path, issue.message].join(' '))
        .join('; ');
      reading.faults.push({ kind, symbol: named, problem });
    }
  }
}

/** Throws a `FeedFailure` for a reply that is an error or has another shape. */
export async function readReply(
  source: Source,
  question: Question,
  reply: Reply,
): Promise<Reading> {
  const document = parse(source, reply);
  const run = (
    name: Kind | 'unknown' | 'error' | 'valid' | 'currencyAssumed',
  ) =>
    evaluate(name, source[name], document, {
      status: reply.status,
      market: question.market,
      symbol: question.symbols?.[0],
      quote: question.quote,
      currency: source.currency,
    });
  const reading: Reading = {
    unknown: (await run('unknown')) === true,
    currencyAssumed: false,
    quotes: [],
    rates: [],
    dividends: [],
    splits: [],
    search: [],
    unpriced: [],
    faults: [],
  };
  if (reading.unknown) {
    return reading;
  }
  if (reply.status === 404) {
    throw new FeedFailure('status', 'The source answered with status 404.');
  }
  const error = [await run('error')].flat().find(Boolean);
  if (error) {
    const words = typeof error === 'string' ? `: "${error}"` : '.';
    throw new FeedFailure('refused', `The reply is an error${words}`);
  }
  if ((await run('valid')) !== true) {
    throw new FeedFailure(
      'junk',
      'The reply has another shape: the test "valid" is not true.',
    );
  }
  reading.currencyAssumed = (await run('currencyAssumed')) === true;
  const schemas = rowSchemasFor(source, question);
  for (const kind of source.kinds) {
    addRows(reading, kind, await run(kind), schemas);
  }
  return reading;
}
