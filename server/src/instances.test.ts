import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { cash, deposit, rent, stock } from '../test/holdings';
import { POSTGRES_URL } from '../test/testDatabase';
import { startTestServer } from '../test/testServer';

describe.runIf(POSTGRES_URL)('two servers on one PostgreSQL', () => {
  let first, second;
  beforeAll(async () => {
    const options = {
      now: '2026-01-15T12:00:00Z',
      env: { LOG_LEVEL: 'silent' },
    };
    first = await startTestServer(options);
    second = await startTestServer({ ...options, database: first.database });
  });
  afterAll(async () => {
    await second.stop();
    await first.stop();
  });

  async function userOnBoth() {
    const user = await first.newUser();
    return [user, second.withToken(user.token)];
  }

  it('leave exactly 15 of 50 racing adds by a free user', async () => {
    const clients = await userOnBoth();
    const replies = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        clients[index % 2].send(
          'PUT',
          `/holdings/${randomUUID()}`,
          stock(`S${index}`, '1'),
        ),
      ),
    );
    const count = status => replies.filter(r => r.status === status).length;
    expect([count(200), count(402)]).toEqual([15, 35]);
    expect((await clients[0].get('/holdings')).holdings).toHaveLength(15);
  });

  it('outdate each other’s stored summary', async () => {
    const [here, there] = await userOnBoth();
    expect((await here.get('/summary')).netWorth).toBe('0.00');
    await there.addHolding(cash('700'));
    expect((await here.get('/summary')).netWorth).toBe('700.00');
  });

  it('share sign-in codes and rate limits', async () => {
    const email = 'shared@example.com';
    const ask = server => server.guest.send('POST', '/auth/code', { email });
    for (let count = 0; count < 10; count++) {
      await ask(count % 2 ? first : second);
    }
    expect((await ask(second)).status).toBe(429);
    const code = first.codeFor(email);
    const reply = await second.guest.send('POST', '/auth/verify', {
      email,
      code,
    });
    expect(reply.status).toBe(200);
  });

  it('book each Payment once when both run the jobs', async () => {
    const [user] = await userOnBoth();
    await user.addHolding(deposit('12000', '3'));
    await user.addPayment(rent('800', '2026-01-20'));
    [first, second].forEach(server => server.setTime('2026-03-02T00:00:00Z'));
    await Promise.all([
      first.runJobs(),
      second.runJobs(),
      user.get('/payments'),
    ]);
    const { payments } = await user.get('/payments');
    expect(payments.map(p => `${p.payDate} ${p.amount}`)).toEqual([
      '2026-03-01 30.00',
      '2026-02-20 800.00',
      '2026-02-01 30.00',
      '2026-01-20 800.00',
    ]);
  });
});
