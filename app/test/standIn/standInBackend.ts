import type { MarketData } from '@pit/core/portfolio';
import { Refusal } from '@pit/core/refusal';
import { systemClock, type Clock } from '@pit/core/time/clock';
import type {
  Incoming,
  Outgoing,
  Transport,
} from '../../src/services/backend/transport';
import type { World } from './account';
import { standInRoutes, type Routes } from './routes';

/**
 * What befalls a request: it never arrives, it runs but its reply is lost, it
 * is refused, something else answers, or it waits for a promise.
 */
type Fault = 'drop' | 'loseReply' | Refusal | Incoming | Promise<unknown>;

export interface StandInOptions {
  clock?: Clock;
  market?: Partial<MarketData>;
  pageRecords?: number;
  /** More calls, or other answers to the usual ones. */
  routes?: Routes;
}

const nameOf = ({ method, path }: Outgoing) => `${method} ${path}`;

const replyOf = ({ status, body }: Refusal): Incoming => ({
  status,
  text: JSON.stringify(body),
});

/**
 * A STAND-IN for the backend, in memory and for tests only. The contract suite
 * in e2e/contract holds it to the real server's behaviour.
 */
export function standInBackend(options: StandInOptions = {}) {
  const world: World = {
    clock: options.clock ?? systemClock,
    market: {
      instruments: {},
      rates: null,
      quotedMarkets: [],
      ...options.market,
    },
    marketVersion: 0,
    marketDue: false,
    pageRecords: options.pageRecords ?? 2000,
  };
  const { routes, ...accounts } = standInRoutes(world);
  Object.assign(routes, options.routes);
  const requests: Outgoing[] = [];
  const faults: { fault: Fault; call?: string }[] = [];
  let reachable = true;

  async function serve(request: Outgoing): Promise<Incoming> {
    const route = routes[nameOf(request)];
    try {
      if (!route) {
        throw new Refusal('not_found', 'The stand-in has no such call.');
      }
      const body = (await route(request)) ?? {};
      const text = typeof body === 'string' ? body : JSON.stringify(body);
      return { status: 200, text };
    } catch (error) {
      if (error instanceof Refusal) {
        return replyOf(error);
      }
      throw error;
    }
  }

  function faultFor(request: Outgoing): Fault | undefined {
    const at = faults.findIndex(
      ({ call }) => !call || call === nameOf(request),
    );
    return at < 0 ? undefined : faults.splice(at, 1)[0]?.fault;
  }

  const transport: Transport = async request => {
    requests.push(request);
    const fault = reachable ? faultFor(request) : 'drop';
    if (fault === 'loseReply') {
      await serve(request);
    }
    if (typeof fault === 'string') {
      throw new Error('The stand-in gave no reply.');
    }
    if (fault && !(fault instanceof Promise)) {
      return fault instanceof Refusal ? replyOf(fault) : fault;
    }
    await fault;
    return serve(request);
  };

  return {
    ...accounts,
    transport,
    routes,
    requests,
    /** Every request so far, as `GET /sync`. */
    calls: () => requests.map(nameOf),
    /** For the next request, or the next one to `call`. */
    failNext(fault: Fault, call?: string) {
      faults.push({ fault, call });
    },
    setReachable(value: boolean) {
      reachable = value;
    },
    setMarket(market: Partial<MarketData>, { due = false } = {}) {
      world.market = { ...world.market, ...market };
      world.marketVersion += 1;
      world.marketDue = due;
    },
  };
}
