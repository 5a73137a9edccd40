import { randomUUID } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';
import type { Ledger } from '@pit/core/portfolio';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { httpTransport } from '../../app/src/services/backend/transport';
import { revisionOf } from '../../app/src/store/queue/targets';
import { selectHomeWords } from '../../app/src/store/selectors/numbers';
import { selectPortfolio } from '../../app/src/store/selectors/portfolio';
import { cash, rent, stock } from '../../server/test/holdings';
import { startTestServer } from '../../server/test/testServer';
import { heldNetwork, randomOf } from './network';
import { simulatedPhone } from './phone';
import { witness } from './witness';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 200);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const STEPS = 60;
const NOW = '2026-03-15T12:00:00Z';

let server: Awaited<ReturnType<typeof startTestServer>>;
beforeAll(async () => {
  server = await startTestServer({ now: NOW });
});
afterAll(() => server.stop());

const sorted = (records: readonly { id: string }[] = []) =>
  [...records].sort((a, b) => a.id.localeCompare(b.id));

const recordsOf = ({ settings, holdings, payments, series }: Ledger) => ({
  settings,
  holdings: sorted(holdings),
  payments: sorted(payments),
  series: sorted(series),
});

async function setUp(seed: number) {
  const user = await server.newUser();
  const again = await server.newUser({ email: user.email, settings: null });
  // Now and then one place short of the free limit, for the phones to race for.
  const stocks = Array.from({ length: seed % 3 === 0 ? 14 : 0 }, (_, index) =>
    stock(`HELD${index}`, '1'),
  );
  const name = 'write 0';
  await user.ok('POST', '/writes/batch', {
    writes: [
      ...[...stocks, { ...cash('1'), name }].map(input => ({
        op: 'putHolding',
        input,
      })),
      {
        op: 'putPayment',
        input: rent('1', '2026-02-05', { name, recurring: seed % 2 === 0 }),
      },
    ].map(write => ({ ...write, id: randomUUID() })),
  });
  const random = randomOf(seed);
  const door = witness(httpTransport(server.url));
  const network = heldNetwork(door.transport, random);
  let written = 0;
  const phones = [user, again].map(({ token, userId }) =>
    simulatedPhone({
      session: { token, userId },
      transport: network.transport,
      clock: () => new Date(NOW),
      random,
      nextNumber: () => ++written,
    }),
  );
  return { user, random, door, network, phones };
}

async function simulate(seed: number) {
  const { user, random, door, network, phones } = await setUp(seed);

  function expectOnlyRealConflicts() {
    for (const { notSaved, state, session } of phones) {
      for (const { key, status, theirs } of notSaved()) {
        if (status === 'conflict' && theirs.holding) {
          const { base } = state().queue!.find(
            ({ problem }) => problem?.theirs.holding?.id === key,
          )!;
          expect(
            door.othersWrote(key, session.token, base, revisionOf(theirs)),
            'a phone conflicted with itself',
          ).toBe(true);
        }
      }
    }
  }

  async function drain() {
    for (await settle(); !network.isQuiet(); await settle()) {
      await network.move(false);
    }
    expectOnlyRealConflicts();
  }

  await Promise.all(phones.map(phone => phone.signIn()));
  await drain();
  for (let step = 0; step < STEPS; step += 1) {
    if (random.below(3) === 0) {
      random.pick(phones)!.act();
    } else {
      await network.move(random.below(2) === 0);
    }
    await settle();
    expectOnlyRealConflicts();
  }
  await drain();
  for (let round = 0, busy = true; busy; round += 1) {
    expect(round, 'the queues never emptied').toBeLessThan(20);
    busy = phones.some(phone => phone.state().queue?.length !== 0);
    phones.forEach(phone => phone.calmDown());
    await drain();
    busy ||= phones.some(phone => phone.state().queue?.length !== 0);
  }

  const stored = recordsOf(await user.get('/sync'));
  for (const { state, device, promised, informed, session } of phones) {
    expect(recordsOf(selectPortfolio(state()))).toEqual(stored);
    expect(device.firstFrame()?.words).toEqual(selectHomeWords(state()));
    const lost = [...promised].filter(mark => mark && !door.accepted.has(mark));
    expect(lost, 'saved on the phone and never on the server').toEqual([]);
    for (const [mark, { key, revision }] of door.accepted) {
      const seen = informed.get(mark);
      if (seen !== undefined && stored.holdings.some(({ id }) => id === key)) {
        expect(
          door.othersWrote(key, session.token, seen, revision),
          `${mark} replaced a change that its user had not seen`,
        ).toBe(false);
      }
    }
  }
}

test.each(Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index))(
  'two phones and the server end up equal, with every write once (seed %i)',
  simulate,
);
