import { randomUUID } from 'node:crypto';
import type { Write } from '@pit/core/schemas/write';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import * as calls from '../../app/src/services/backend/calls';
import {
  fetchServerInfo,
  requestCode,
  verifyCode,
} from '../../app/src/services/backend/signIn';
import { cash, deposit, rent, stock } from '../../server/test/holdings';
import { BACKENDS, type Subject } from './subjects';

const put = (input: object, more = {}) =>
  ({
    op: 'putHolding',
    id: randomUUID(),
    mutationId: randomUUID(),
    baseRevision: 0,
    input,
    ...more,
  }) as Write & { id: string };

describe.each(BACKENDS)('$name', ({ open }) => {
  let subject: Subject;
  beforeAll(async () => {
    subject = await open();
  });
  afterAll(() => subject.stop());

  async function newUser(email = `${randomUUID()}@example.com`) {
    const user = await subject.signIn(email);
    const write = (body: Write) => calls.sendWrite(user.backend, body);
    const sync = (cursor?: string) => calls.fetchChanges(user.backend, cursor);
    return { ...user, email, write, sync };
  }

  test('says how it is set up, with no token', async () => {
    expect(await fetchServerInfo(subject.guest)).toMatchObject({
      codeDelivery: 'terminal',
      billing: 'local',
      demo: false,
    });
  });

  test('takes a sign-in code once, whatever the case of the email', async () => {
    const { userId } = await newUser('casey@example.com');
    await requestCode(subject.guest, 'Casey@Example.com');
    const code = subject.codeFor('casey@example.com');
    const verify = () => verifyCode(subject.guest, 'CASEY@example.com', code);
    expect(await verify()).toMatchObject({ userId });
    await expect(verify()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('starts a user with no base currency and no records', async () => {
    const { sync, email } = await newUser();
    const first = await sync();
    expect(first).toMatchObject({
      more: false,
      account: { email, tier: 'free' },
      settings: { baseCurrency: null, timeZone: 'UTC', revision: 0 },
    });
    expect(first.holdings).toBeUndefined();
    expect(await sync(first.cursor)).toEqual({
      cursor: first.cursor,
      more: false,
    });
  });

  test('answers a replay with its own revision and the current record', async () => {
    const { write } = await newUser();
    const first = put(cash('10'));
    await write(first);
    await write(put(cash('20'), { id: first.id, baseRevision: 1 }));
    expect(await write(first)).toMatchObject({
      appliedRevision: 1,
      holding: { manualValue: '20', revision: 2 },
    });
  });

  test('refuses a write on an outdated revision with the current record', async () => {
    const { write } = await newUser();
    const { id } = (await write(put(cash('10')))).holding!;
    await expect(write(put(cash('20'), { id }))).rejects.toMatchObject({
      code: 'conflict',
      extra: { holding: { manualValue: '10', revision: 1 } },
    });
  });

  test('syncs a deletion, which a late write does not revive and undo does', async () => {
    const { write, sync } = await newUser();
    const { id } = (await write(put(cash('10')))).holding!;
    const { cursor } = await sync();
    await write({ op: 'deleteHolding', id, baseRevision: 1 });
    expect((await sync(cursor)).holdings).toMatchObject([
      { id, deletedAt: expect.any(String) },
    ]);
    await expect(
      write(put(cash('20'), { id, baseRevision: 1 })),
    ).rejects.toMatchObject({ code: 'deleted' });
    expect(
      await write({ op: 'undoHolding', id, baseRevision: 2 }),
    ).toMatchObject({
      holding: { deletedAt: null, manualValue: '10' },
    });
  });

  test('refuses a free user’s 16th stock, and still takes cash', async () => {
    const { write } = await newUser();
    for (let count = 0; count < 15; count += 1) {
      await write(put(stock(`S${count}`, '1')));
    }
    await expect(write(put(stock('MORE', '1')))).rejects.toMatchObject({
      code: 'free_limit',
    });
    expect(await write(put(cash('1')))).toMatchObject({ appliedRevision: 1 });
  });

  test('names the field of bad input, and stores nothing', async () => {
    const { write, sync } = await newUser();
    await expect(write(put(deposit('100', '101')))).rejects.toMatchObject({
      code: 'invalid',
      message: expect.stringContaining('rate'),
    });
    expect((await sync()).holdings).toBeUndefined();
  });

  test('syncs the Payments that a deposit and a series cause', async () => {
    const { write, sync } = await newUser();
    await write({ op: 'patchSettings', input: { baseCurrency: 'EUR' } });
    await write(put(deposit('12000', '3', { heldSince: '2026-02-10' })));
    await write(put(rent('800', '2026-02-05'), { op: 'putPayment' }));
    const { payments, series, settings } = await sync();
    expect(settings).toMatchObject({ baseCurrency: 'EUR', revision: 1 });
    expect(series).toHaveLength(1);
    expect(
      payments?.map(p => `${p.payDate} ${Number(p.amount)}`).sort(),
    ).toEqual(['2026-02-05 800', '2026-03-01 30', '2026-03-05 800']);
  });

  test('starts over on another user’s cursor, and hides their holdings', async () => {
    const [owner, other] = [await newUser(), await newUser()];
    await owner.write(put(cash('10')));
    const reply = await other.sync((await owner.sync()).cursor);
    expect(reply.reset).toBe(true);
    expect(reply.holdings).toBeUndefined();
    await expect(
      other.backend.request({
        method: 'GET',
        path: '/holdings',
        query: { userId: owner.userId },
      }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('revokes the token that signs out, and no other', async () => {
    const first = await newUser();
    const second = await newUser(first.email);
    await calls.revokeToken(first.backend);
    await expect(first.sync()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(await second.sync()).toMatchObject({ more: false });
  });

  test('tells a deleted account’s tokens so, and starts the email anew', async () => {
    const user = await newUser();
    await user.write(put(cash('10')));
    await calls.requestDeletion(user.backend);
    await expect(calls.requestDeletion(user.backend)).rejects.toMatchObject({
      code: 'account_deleted',
    });
    const again = await newUser(user.email);
    expect(again.userId).not.toBe(user.userId);
    expect((await again.sync()).holdings).toBeUndefined();
  });
});
