import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { cash, deposit, rent, stock } from '../../test/holdings';
import { startFeedStandIn } from '../../test/feedStandIn';
import { startTestServer } from '../../test/testServer';

let feed, server;
beforeAll(async () => {
  feed = await startFeedStandIn();
  feed.setRates('EUR', { HKD: '8', USD: '1.25' });
  feed.setQuote('HK', '0700', '400', 'HKD');
  server = await startTestServer({
    env: feed.env,
    now: '2026-03-15T09:00:00Z',
  });
  await server.runJobs();
});
afterAll(async () => {
  await server.stop();
  await feed.stop();
});

async function download(user, part: string) {
  await server.idle();
  const reply = await fetch(`${server.url}/api/export/${part}.csv`, {
    headers: { Authorization: `Bearer ${user.token}` },
  });
  const bytes = Buffer.from(await reply.arrayBuffer());
  return { reply, bytes, lines: bytes.toString().split('\r\n') };
}

const tencent = stock('700', '10', {
  market: 'HK',
  name: '腾讯控股',
  currency: 'HKD',
  cost: '310.5',
});

describe('the CSV export', () => {
  it.each(['holdings', 'payments'])('of %s needs Pro', async part => {
    const free = await server.newUser();
    expect(await free.send('GET', `/export/${part}.csv`)).toMatchObject({
      status: 402,
      body: { error: { code: 'pro_required' } },
    });
  });

  it('lists holdings in their own and the base currency, for a spreadsheet', async () => {
    const user = await server.newUser({ pro: true });
    await user.addHolding(tencent);
    await user.addHolding({ ...cash('625', 'USD'), name: '=1+1' });
    await user.addHolding(stock('NOPRICE', '1'));
    await user.ok(
      'DELETE',
      `/holdings/${(await user.addHolding(cash('9'))).id}`,
    );
    const { reply, lines } = await download(user, 'holdings');

    expect(reply.headers.get('content-type')).toBe('text/csv; charset=utf-8');
    expect(lines[0]).toMatch(/^\uFEFFType,Market,Symbol,Name,/);
    expect(lines.slice(1)).toEqual([
      "cash,,,'=1+1,1,USD,625,,,,,,,0,,,625.00,USD,500.00,EUR,50.0",
      'stock,US,NOPRICE,NOPRICE Inc.,1,EUR,,,,,,,,0,,,,,,EUR,',
      'stock,HK,"=""0700""",腾讯控股,10,HKD,,,,310.5,,,,0,400,HKD,4000.00,HKD,500.00,EUR,50.0',
      '',
    ]);
  });

  it('lists the Payments that the app shows, newest first', async () => {
    const user = await server.newUser({ pro: true });
    const since = { heldSince: '2026-02-15' };
    await user.addHolding(deposit('12000', '3', since));
    const wrong = await user.addHolding(deposit('99000', '3', since));
    await user.ok('DELETE', `/holdings/${wrong.id}?mistake=true`);
    await user.addPayment(
      rent('1000', '2026-03-05', { currency: 'USD', name: '@flat, "A"' }),
    );

    expect((await download(user, 'payments')).lines).toEqual([
      '\uFEFFDate,Kind,Name,Market,Symbol,Amount,Currency,Ex-date,Origin,Recurring,Base amount,Base currency',
      `2026-03-05,rent,"'@flat, ""A""",,,1000.00,USD,,computed,yes,800.00,EUR`,
      '2026-03-01,interest,Fixed deposit,,,30.00,EUR,,computed,no,30.00,EUR',
      '',
    ]);
  });

  it('comes back unchanged through the CSV import', async () => {
    const user = await server.newUser({ pro: true });
    const names = [
      '=1+1',
      '+A',
      '-B',
      '＝C',
      "'D",
      '007',
      '1e5',
      'Mar 2027',
      'a,"b"\nc',
      '="x"',
    ];
    const holdings = [
      tencent,
      stock('000001', '1000.123456789012345678', {
        type: 'fund',
        market: 'CNFUND',
        manualValue: '1.234',
        withholdingPercent: '15',
      }),
      deposit('12000', '3.125', {
        maturity: '2027-01-31',
        heldSince: '2026-01-02',
      }),
      ...names.map(name => ({ ...cash('1.500'), name })),
    ];
    const stored = [];
    for (const holding of holdings) {
      stored.push(await user.addHolding(holding));
    }
    const { bytes } = await download(user, 'holdings');
    const { rows, skipped } = await user.ok('POST', '/import/csv', bytes);

    const essence = list =>
      list
        .map(each => [
          ...[
            'name',
            'type',
            'market',
            'symbol',
            'currency',
            'maturity',
            'heldSince',
          ].map(key => each[key] ?? null),
          ...['manualValue', 'cost', 'rate', 'withholdingPercent'].map(key =>
            Number(each[key] ?? 0),
          ),
          each.quantity ?? '1',
        ])
        .sort();
    expect(skipped).toEqual([]);
    expect(essence(rows)).toEqual(essence(stored));
  });
});
