import { inviteSchema } from '@pit/core/schemas/family';
import { randomUUID } from 'node:crypto';
import type { Write } from '@pit/core/schemas/write';
import { expect, onTestFinished, test } from 'vitest';
import { sendWrite } from '../../app/src/services/backend/calls';
import { fetchLinked } from '../../app/src/services/backend/family';
import { cash } from '../../server/test/holdings';
import { BACKENDS } from './subjects';

test.each(BACKENDS)(
  '$name links two people once, sums their totals, and unlinks them',
  async ({ open }) => {
    const subject = await open();
    onTestFinished(async () => {
      await subject.stop();
    });
    async function member(amount: string) {
      const { backend } = await subject.signIn(`${randomUUID()}@example.com`);
      await sendWrite(backend, {
        op: 'patchSettings',
        input: { baseCurrency: 'EUR' },
      });
      await sendWrite(backend, {
        op: 'putHolding',
        id: randomUUID(),
        input: cash(amount),
      } as Write);
      return backend;
    }
    const [one, two, third] = [
      await member('100'),
      await member('20'),
      await member('3'),
    ];
    const { code } = await one.request({
      method: 'POST',
      path: '/family/invite',
      reply: inviteSchema,
    });
    const accept = {
      method: 'POST',
      path: '/family/accept',
      body: { code },
    } as const;
    const read = { method: 'GET', path: '/family' } as const;

    await two.request(accept);
    await expect(third.request(accept)).rejects.toMatchObject({
      code: 'invalid',
    });
    await expect(two.request(accept)).rejects.toMatchObject({
      code: 'conflict',
    });
    expect(await one.request(read)).toEqual({
      currency: 'EUR',
      netWorth: '120.00',
      monthlyIncome: '0.00',
      coveragePercent: null,
      complete: true,
    });
    expect(await fetchLinked(one)).toBe(true);
    await two.request({ method: 'DELETE', path: '/family' });
    expect(await fetchLinked(one)).toBe(false);
    await expect(one.request(read)).rejects.toMatchObject({
      code: 'not_found',
    });
  },
);
