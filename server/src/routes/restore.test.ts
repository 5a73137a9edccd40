import { randomUUID } from 'node:crypto';
import { checksumOf } from '@pit/core/export/checksum';
import { LIMITS } from '@pit/core/limits';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { dumpTables } from '../../test/everyTable';
import { cash, stock } from '../../test/holdings';
import { openSampleAccount, recordsOf } from '../../test/sampleAccount';
import { startTestServer } from '../../test/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const download = async user =>
  (
    await fetch(`${server.url}/api/export`, {
      headers: { Authorization: `Bearer ${user.token}` },
    })
  ).text();

const signed = file => ({ ...file, checksum: checksumOf(file) });

function formOf(file, leaveOut: string[] = []) {
  const form = new FormData();
  form.append('leaveOut', leaveOut.join(','));
  form.append('file', new Blob([JSON.stringify(file)]), 'export.json');
  return form;
}

describe('a restore', () => {
  it('gives 13,700.00 and 830.00 a month again after delete-all', async () => {
    const user = await openSampleAccount(server);
    const file = await user.get('/export');
    const summary = await user.get('/summary');
    await user.ok('DELETE', '/account', { confirm: 'DELETE' });

    const again = await server.newUser({ email: user.email, settings: null });
    expect(await again.ok('POST', '/restore', file)).toEqual({
      restored: {
        holdings: 3,
        series: 1,
        payments: 6,
        snapshots: 3,
        notes: 1,
        questions: 1,
      },
      settingsRestored: true,
    });
    await server.runJobs();

    const restored = await again.get('/summary');
    expect(restored).toMatchObject({
      netWorth: '13700.00',
      monthlyIncome: '830.00',
      fire: summary.fire,
    });
    expect(recordsOf(await again.get('/export'))).toEqual(recordsOf(file));
    expect(JSON.stringify(file)).toContain('"700.000000000000000001"');
  });

  it('changes nothing the second time, or in the account it came from', async () => {
    const owner = await openSampleAccount(server);
    const file = await owner.get('/export');
    const other = await server.newUser();
    await other.addHolding(cash('5'));
    await other.ok('POST', '/restore', file);

    const before = await dumpTables(server.context.db);
    await other.ok('POST', '/restore', file);
    await owner.ok('POST', '/restore', file);
    expect(await dumpTables(server.context.db)).toEqual(before);
  });

  it('books the months since the export once, with no reminder', async () => {
    const owner = await openSampleAccount(server);
    const file = await owner.get('/export');
    server.setTime('2026-05-20T09:00:00Z');
    const user = await server.newUser();
    await user.ok('POST', '/restore', file);
    await server.runJobs();
    await user.ok('POST', '/restore', file);

    const paid = async of =>
      (await of.get('/payments')).payments.map(each => [each.id, each.amount]);
    expect(await paid(user)).toHaveLength(10);
    expect(await paid(user)).toEqual(await paid(owner));
    expect((await user.get('/export')).account.reminders).toEqual([]);
  });

  it('keeps the milestone, and brings no tier, quota or family', async () => {
    const file = await (await openSampleAccount(server)).get('/export');
    const user = await server.newUser();
    const account = {
      tier: 'pro',
      proSource: 'lifetime',
      quotaUses: [{ month: '2026-03', kind: 'notes' }],
      familyLinks: [{ linkedAt: file.exportedAt }],
    };
    await user.ok(
      'POST',
      '/restore',
      signed({ ...file, account, milestone: 75 }),
    );
    expect(await user.get('/export')).toMatchObject({
      milestone: 75,
      account: {
        email: user.email,
        tier: 'free',
        quotaUses: [],
        familyLinks: [],
      },
    });
  });

  it('reaches a phone by sync, as a higher revision', async () => {
    const user = await openSampleAccount(server);
    const file = await user.get('/export');
    const { id } = file.holdings.find(holding => holding.type === 'deposit');
    await user.ok('DELETE', `/holdings/${id}?mistake=true`);
    const { cursor, holdings } = await user.get('/sync');

    await user.ok('POST', '/restore', file);
    const changed = await user.get(`/sync?cursor=${cursor}`);
    expect(changed.holdings).toMatchObject([
      {
        id,
        deletedAt: null,
        revision: holdings.find(holding => holding.id === id).revision + 1,
      },
    ]);
    expect(changed.payments.map(paid => paid.deletedAt)).toEqual([null, null]);
    expect((await user.get('/summary')).monthlyIncome).toBe('830.00');
  });

  it('adds to an account in use, whose settings and history stay', async () => {
    const file = await (await openSampleAccount(server)).get('/export');
    server.setTime('2026-03-01T09:00:00Z');
    const user = await server.newUser({ settings: { baseCurrency: 'USD' } });
    await user.addHolding(cash('100', 'USD'));
    const [own] = (await user.get('/export')).snapshots;
    server.setTime('2026-03-15T09:00:00Z');
    await user.ok('POST', '/restore', file);

    const { settings, holdings, snapshots } = await user.get('/export');
    expect(settings).toMatchObject({
      baseCurrency: 'USD',
      withdrawalRate: '0.04',
      monthlySpending: '1500',
      spendingCurrency: 'EUR',
    });
    expect(holdings).toHaveLength(5);
    expect(snapshots.map(day => [day.date, day.marks !== null])).toEqual([
      ['2026-01-10', false],
      ['2026-02-20', false],
      ['2026-03-01', false],
      ['2026-03-15', true],
    ]);
    expect(snapshots[2]).toEqual({ ...own, marks: null });
    expect(snapshots.every(day => day.rates.USD)).toBe(true);
  });
});

describe('past the free limit', () => {
  let file;
  beforeAll(async () => {
    const pro = await server.newUser({ pro: true });
    for (let index = 0; index < 17; index++) {
      await pro.addHolding(stock(`S${index}`, '1', { manualValue: '10' }));
    }
    await pro.addHolding(cash('5'));
    file = await pro.get('/export');
  });

  it('it is refused whole, with the count', async () => {
    const user = await server.newUser();
    const before = await dumpTables(server.context.db);
    const preview = await user.ok('POST', '/restore/preview', formOf(file));
    const reply = await user.send('POST', '/restore', file);

    expect(preview).toMatchObject({ tradables: 0, inFile: { holdings: 18 } });
    expect(reply).toMatchObject({
      status: 402,
      body: { error: { code: 'free_limit' }, count: 17, limit: 15 },
    });
    expect(reply.body.error.message).toContain('17');
    expect(await dumpTables(server.context.db)).toEqual(before);
  });

  it('unticked holdings stay out, and two restores cannot pass it together', async () => {
    const user = await server.newUser();
    const ids = file.holdings.filter(each => each.symbol).map(each => each.id);
    const replies = await Promise.all(
      [ids.slice(0, 2), ids.slice(2, 4)].map(out =>
        user.send('POST', '/restore', formOf(file, out)),
      ),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 402]);
    expect((await user.get('/summary')).netWorth).toBe('155.00');
  });
});

describe('the file', () => {
  let text;
  beforeAll(async () => {
    text = await download(await openSampleAccount(server));
  });

  const utf16 = () => Buffer.from(`\uFEFF${text}`, 'utf16le');
  const insideACharacter = () => Buffer.from(text).indexOf('腾') + 1;

  it.each([
    ['a byte order mark', () => `\uFEFF${text}`],
    ['Windows line ends', () => text.replaceAll('\n', '\r\n')],
    ['other indentation', () => JSON.stringify(JSON.parse(text), null, '\t')],
  ])('restores with %s', async (_, resave) => {
    const user = await server.newUser();
    await user.ok('POST', '/restore', Buffer.from(resave()));
    expect(recordsOf(await user.get('/export'))).toEqual(
      recordsOf(JSON.parse(text)),
    );
  });

  it.each([
    ['nothing', () => '', 'is empty'],
    ['half a file', () => text.slice(0, 900), 'cut off'],
    [
      'a cut inside a character',
      () => Buffer.from(text).subarray(0, insideACharacter()),
      'cut off',
    ],
    ['an edit', () => text.replace('"12000"', '"13000"'), 'checksum'],
    ['a CSV', () => 'Name,Quantity\nApple,3\n', 'not a Passive Income'],
    [
      'a newer version',
      () => text.replace('"version": 1', '"version": 2'),
      'version 2',
    ],
    ['UTF-16', utf16, 'UTF-16'],
    ['UTF-16 with no mark', () => utf16().subarray(2), 'UTF-16'],
  ])('names the cause of %s, and changes nothing', async (_, spoil, cause) => {
    const user = await server.newUser();
    const before = await dumpTables(server.context.db);
    const reply = await user.send('POST', '/restore', Buffer.from(spoil()));
    expect([reply.status, reply.body.error.message]).toEqual([
      422,
      expect.stringContaining(cause),
    ]);
    expect(await dumpTables(server.context.db)).toEqual(before);
  });

  it('is refused past 100 MB', async () => {
    const user = await server.newUser();
    const bytes = Buffer.alloc(LIMITS.restoreBytes + 1, ' ');
    const reply = await user.send('POST', '/restore', bytes);
    expect([reply.status, reply.body.error.message]).toEqual([
      413,
      expect.stringContaining('100 MB'),
    ]);
  });

  it('is undone whole when the database fails part of the way', async () => {
    const { db } = server.context;
    const user = await server.newUser();
    const name = `stop_${randomUUID().slice(0, 8)}`;
    await db.query(
      `ALTER TABLE questions ADD CONSTRAINT ${name} CHECK (false) NOT VALID`,
    );
    const before = await dumpTables(db);
    const reply = await user.send('POST', '/restore', Buffer.from(text));
    await db.query(`ALTER TABLE questions DROP CONSTRAINT ${name}`);
    expect(reply.status).toBe(500);
    expect(await dumpTables(db)).toEqual(before);
  });
});
