import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

type Kind = 'quotes' | 'fx' | 'events' | 'search';

const FAULTS = {
  fail: [500, 'Internal error'],
  rateLimit: [429, 'Slow down'],
  junk: [200, '<html>Please wait</html>'],
  errorWith200: [200, '{"error":"Upgrade your plan"}'],
} as const;

const ONLY_EUROS = { base: 'EUR', rates: { EUR: '1' } };

/** `hang` holds replies back until the behaviour changes again. */
export type Behaviour = 'ok' | 'hang' | keyof typeof FAULTS;

interface Events {
  dividends?: {
    exDate: string;
    payDate?: string | null;
    amount: string;
    currency: string;
  }[];
  splits?: { date: string; oldShares: string; newShares: string }[];
}

/**
 * A stand-in for a market source, on loopback. It speaks the plain feed
 * protocol and knows only what a test has set. Pass `env` to the server.
 */
export async function startFeedStandIn() {
  const quotes = new Map<string, object>();
  const events = new Map<string, Events>();
  const hits = new Map<string, object[]>();
  let rates: object = ONLY_EUROS;
  let faults: Partial<Record<Kind, Behaviour>> = {};
  const hanging: (() => void)[] = [];
  const requests: { kind: Kind; query: Record<string, string> }[] = [];

  function replyTo(kind: Kind, query: Record<string, string>) {
    const { market, symbol, symbols = '', from = '', q = '' } = query;
    const known = events.get(`${market}:${symbol}`);
    return {
      quotes: {
        quotes: symbols
          .split(',')
          .flatMap(each => quotes.get(`${market}:${each}`) ?? []),
      },
      fx: rates,
      events: {
        dividends: known?.dividends?.filter(each => each.exDate >= from) ?? [],
        splits: known?.splits?.filter(each => each.date >= from) ?? [],
      },
      search: { results: hits.get(q.toLowerCase()) ?? [] },
    }[kind];
  }

  const server = http.createServer((request, response) => {
    const url = new URL(request.url ?? '', 'http://127.0.0.1');
    const kind = url.pathname.slice(1) as Kind;
    const query = Object.fromEntries(url.searchParams);
    requests.push({ kind, query });
    const answer = () => {
      const behaviour = faults[kind] ?? 'ok';
      if (behaviour === 'hang') {
        hanging.push(answer);
      } else if (behaviour === 'ok') {
        response.end(JSON.stringify(replyTo(kind, query)));
      } else {
        const [status, body] = FAULTS[behaviour];
        response.writeHead(status).end(body);
      }
    };
    answer();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    env: { FEED_URL: url },
    /** Every request so far. Empty it to count from here. */
    requests,
    calls: (kind: Kind) => requests.filter(each => each.kind === kind).length,

    /** With no `asOf`, the server takes the time of its fetch. */
    setQuote(
      market: string,
      symbol: string,
      price: string,
      currency: string,
      asOf?: string,
    ) {
      quotes.set(`${market}:${symbol}`, { symbol, price, currency, asOf });
    },
    removeQuote: (market: string, symbol: string) =>
      quotes.delete(`${market}:${symbol}`),
    /** Units per 1 of `base`. */
    setRates(base: string, perBase: Record<string, string>, asOf?: string) {
      rates = { base, asOf, rates: { [base]: '1', ...perBase } };
    },
    setEvents(market: string, symbol: string, all: Events) {
      events.set(`${market}:${symbol}`, all);
    },
    setHits(text: string, results: object[]) {
      hits.set(text.toLowerCase(), results);
    },
    /** Applies to `kinds`, by default all; the others answer normally. */
    behave(
      behaviour: Behaviour,
      kinds: Kind[] = ['quotes', 'fx', 'events', 'search'],
    ) {
      faults = Object.fromEntries(kinds.map(kind => [kind, behaviour]));
      hanging.splice(0).forEach(answer => answer());
    },
    /** Forgets all data and requests. */
    reset() {
      [quotes, events, hits].forEach(known => known.clear());
      rates = ONLY_EUROS;
      requests.length = 0;
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
