import { randomUUID } from 'node:crypto';
import { cash, deposit, rent, stock } from './holdings';
import type { startTestServer } from './testServer';

type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * A made-up account with a record of every kind, opened on 10 January 2026. The
 * clock is left on 15 March, when it is worth 13,700.00 and earns 830.00.
 */
export async function openSampleAccount(server: TestServer, email?: string) {
  server.setTime('2026-01-10T09:00:00Z');
  const user = await server.newUser({
    email,
    settings: {
      baseCurrency: 'EUR',
      monthlySpending: '1500',
      withdrawalRate: '0.035',
      timeZone: 'Europe/Berlin',
      remindSunday: true,
    },
  });
  const shares = (quantity: string, manualValue: string, more = {}) =>
    stock('0700', quantity, {
      market: 'HK',
      name: '腾讯控股',
      manualValue,
      ...more,
    });
  const { id } = await user.addHolding(shares('8', '90'));
  await user.addHolding(cash('700.000000000000000001'));
  await user.addHolding(deposit('12000', '3'));
  await user.addPayment(
    rent('800', '2026-01-05', { name: 'Studio, "Lisbon"' }),
  );
  const sold = await user.addHolding(cash('50'));
  await server.runJobs();

  server.setTime('2026-02-20T09:00:00Z');
  const bought = { effectiveDate: '2026-02-19' };
  await user.ok('PUT', `/holdings/${id}`, shares('10', '100', bought));
  await user.ok('DELETE', `/holdings/${sold.id}`);
  await user.addPayment(
    rent('25', '2026-02-02', { kind: 'other', recurring: false }),
  );
  await server.runJobs();

  server.setTime('2026-03-15T09:00:00Z');
  const { models } = server.context.db;
  const saved = { userId: user.userId, createdAt: server.context.clock() };
  await models.Note.create({
    ...saved,
    id: randomUUID(),
    month: '2026-02',
    text: 'Net worth rose.\nMostly by your own edits.',
    wordedBy: 'template',
  });
  await models.Question.create({
    ...saved,
    id: randomUUID(),
    text: 'What is my coverage?',
    answer: '55.3%',
    wordedBy: 'template',
  });
  await server.runJobs();
  return user;
}

/** The part of an export that a restore must bring back as it was. */
export function recordsOf(file: Record<string, unknown>) {
  const { holdings, series, payments, snapshots, notes, questions } = file;
  const settings = { ...(file.settings as object), revision: undefined };
  return { settings, holdings, series, payments, snapshots, notes, questions };
}
