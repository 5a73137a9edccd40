import fc from 'fast-check';
import type {
  Incoming,
  Outgoing,
  Transport,
} from '../../app/src/services/backend/transport';

export type Random = ReturnType<typeof randomOf>;

/** Draws that the seed alone decides. */
export function randomOf(seed: number) {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 2000 });
  let used = 0;
  const below = (bound: number) => draws[used++ % draws.length]! % bound;
  return {
    below,
    pick: <Item>(items: readonly Item[]) => items[below(items.length || 1)],
    take: <Item>(items: Item[]) => items.splice(below(items.length || 1), 1)[0],
  };
}

interface Flight {
  request: Outgoing;
  resolve: (reply: Incoming) => void;
  reject: (error: Error) => void;
}

/**
 * Holds every request and reply until the simulation moves it, so that a seed
 * gives one order of events.
 */
export function heldNetwork(server: Transport, random: Random) {
  const outbound: Flight[] = [];
  const inbound: (() => void)[] = [];
  /** Copies that reach the server after their sender has moved on. */
  const strays: Outgoing[] = [];

  const transport: Transport = request =>
    new Promise((resolve, reject) => {
      outbound.push({ request, resolve, reject });
    });

  async function carry({ request, resolve, reject }: Flight, faulty: boolean) {
    const fate = faulty
      ? random.pick(['drop', 'delay', 'lose', 'repeat', 'busy', 'fine'])
      : 'fine';
    const timeOut = () => reject(new Error('timed out'));
    if (request.method === 'POST' && (fate === 'delay' || fate === 'repeat')) {
      strays.push(request);
    }
    if (fate === 'drop' || fate === 'delay') {
      inbound.push(timeOut);
    } else if (fate === 'busy') {
      inbound.push(() => resolve({ status: 502, text: 'Bad Gateway' }));
    } else {
      const reply = await server(request);
      inbound.push(fate === 'lose' ? timeOut : () => resolve(reply));
    }
  }

  return {
    transport,
    isQuiet: () => outbound.length + inbound.length + strays.length === 0,
    async move(faulty: boolean) {
      const waiting = [outbound, inbound].filter(line => line.length > 0);
      const line = random.pick(waiting);
      if (strays.length > 0 && (!line || random.below(6) === 0)) {
        await server(random.take(strays)!);
      } else if (line === outbound) {
        await carry(random.take(outbound)!, faulty);
      } else {
        random.take(inbound)?.();
      }
    },
  };
}
