import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  columnsOf,
  dumpTables,
  fillEveryTable,
  tablesThatMention,
} from '../../test/everyTable';
import { cash } from '../../test/holdings';
import { openSampleAccount } from '../../test/sampleAccount';
import { startTestServer } from '../../test/testServer';
import { listTables } from '../db/tables';
import {
  EXCLUDED_TABLES,
  INFORMATIVE_TABLES,
  RESTORED_TABLES,
} from '../services/export/tables';
import { keyedHash } from '../services/keyedHash';
import { countTry } from '../services/rateLimits';
import { settle } from '../services/settle';

/** Tables that are about the server or the market, and about no user. */
const IMPERSONAL = [
  'apple_nonces',
  'instruments',
  'job_leases',
  'market_claims',
  'market_state',
  'migrations',
  'rates',
  'server_identity',
];

const CONFIRMED = { confirm: 'DELETE' };

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function openCouple() {
  const partner = await openSampleAccount(server);
  const user = await openSampleAccount(server);
  await fillEveryTable(server.context.db, user.userId, partner.userId);
  await fillEveryTable(server.context.db, partner.userId, user.userId);
  return { user, partner };
}

const camel = name => name.replace(/_(\w)/g, (_, first) => first.toUpperCase());

describe('every table', () => {
  it('is exported, excluded with a reason, or about no user', async () => {
    const { db } = server.context;
    expect((await listTables(db)).sort()).toEqual(
      [
        'users',
        ...RESTORED_TABLES,
        ...Object.keys(INFORMATIVE_TABLES),
        ...Object.keys(EXCLUDED_TABLES),
        ...IMPERSONAL,
      ].sort(),
    );
    for (const table of IMPERSONAL) {
      const names = (await columnsOf(db, table)).map(column => column.name);
      expect(names.filter(name => /user|email/.test(name))).toEqual([]);
    }
  });

  it('that is exported is in the file, and the partner is not', async () => {
    const { user, partner } = await openCouple();
    const file = await user.get('/export');
    for (const table of RESTORED_TABLES) {
      const stored = (await columnsOf(server.context.db, table))
        .map(column => camel(column.name))
        .filter(name => name !== 'userId' && name !== 'seq');
      expect(Object.keys(file[table][0]).sort()).toEqual(stored.sort());
    }
    for (const { name } of Object.values(INFORMATIVE_TABLES)) {
      expect(file.account[name], name).not.toHaveLength(0);
    }
    expect(file.account.email).toBe(user.email);

    const theirs = await partner.get('/export');
    const text = JSON.stringify(file);
    for (const secret of [
      partner.userId,
      partner.email,
      theirs.holdings[0].id,
    ]) {
      expect(text).not.toContain(secret);
    }
  });
});

describe('delete-all', () => {
  it('leaves no trace of the user in any table, and all of the partner', async () => {
    const { context } = server;
    const { user, partner } = await openCouple();
    await server.guest.ok('POST', '/auth/code', { email: user.email });
    await countTry(context, { name: 'a', points: 9, seconds: 60 }, user.userId);
    const { holdings } = await user.get('/export');
    const traces = [
      user.userId,
      user.email,
      keyedHash(context, user.userId),
      keyedHash(context, user.email),
      ...holdings.map(holding => holding.id),
    ];
    const personal = (await listTables(context.db)).filter(
      table => !IMPERSONAL.includes(table),
    );
    expect(await tablesThatMention(context.db, traces)).toEqual(personal);
    const partnerBefore = await partner.get('/export');

    await user.ok('DELETE', '/account', CONFIRMED);

    expect(await tablesThatMention(context.db, traces)).toEqual([]);
    expect(await partner.get('/export')).toMatchObject({
      ...partnerBefore,
      account: { familyLinks: [] },
      checksum: expect.any(String),
    });
  });

  it.each([{}, { confirm: 'delete' }, { confirm: true }])(
    'deletes nothing on %j',
    async body => {
      const user = await server.newUser();
      const before = await dumpTables(server.context.db);
      expect((await user.send('DELETE', '/account', body)).status).toBe(400);
      expect(await dumpTables(server.context.db)).toEqual(before);
    },
  );

  it('ends every token, and the same email then starts empty', async () => {
    const user = await openSampleAccount(server);
    const otherPhone = await server.newUser({
      email: user.email,
      settings: null,
    });
    await user.get('/summary');
    await user.ok('DELETE', '/account', CONFIRMED);

    for (const reply of [
      await user.send('DELETE', '/account', CONFIRMED),
      await user.send('GET', '/summary'),
      await otherPhone.send('GET', '/export'),
    ]) {
      expect([reply.status, reply.body.error.code]).toEqual([
        401,
        'account_deleted',
      ]);
    }
    const again = await server.newUser({ email: user.email });
    expect(again.userId).not.toBe(user.userId);
    expect(await again.get('/summary')).toMatchObject({
      netWorth: '0.00',
      holdings: [],
    });
  });

  it('lets no job, write or restore that races it put a row back', async () => {
    for (let round = 0; round < 4; round++) {
      const user = await openSampleAccount(server);
      const file = await user.get('/export');
      server.setTime('2027-03-15T09:00:00Z');
      const racers = [
        () => server.runJobs(),
        () => user.addHolding(cash('1')),
        () => user.ok('POST', '/restore', file),
      ];
      racers.splice(round, 0, () => user.ok('DELETE', '/account', CONFIRMED));
      const outcomes = await Promise.allSettled(racers.map(race => race()));

      expect(outcomes[round].status).toBe('fulfilled');
      await expect(settle(server.context, user.userId)).rejects.toMatchObject({
        code: 'account_deleted',
      });
      expect(
        await tablesThatMention(server.context.db, [user.userId, user.email]),
      ).toEqual([]);
    }
  });

  it('serves two partners who delete at the same moment', async () => {
    const { user, partner } = await openCouple();
    await Promise.all(
      [user, partner].map(each => each.ok('DELETE', '/account', CONFIRMED)),
    );
    expect(
      await tablesThatMention(server.context.db, [user.userId, partner.userId]),
    ).toEqual([]);
  });
});
