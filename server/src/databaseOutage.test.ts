import { once } from 'node:events';
import net from 'node:net';
import { expect, it } from 'vitest';
import { cash } from '../test/holdings';
import { createTestDatabase, POSTGRES_URL } from '../test/testDatabase';
import { startTestServer } from '../test/testServer';

/** A relay in front of the test database, which can go down and come back. */
async function startRelay(target) {
  const sockets = new Set();
  const relay = net.createServer(client => {
    const database = net.connect(Number(target.port || 5432), target.hostname);
    for (const socket of [client, database]) {
      sockets.add(socket.on('error', () => socket.destroy()));
    }
    client.pipe(database).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address();
  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${port}` }).href,
    up: () => once(relay.listen(port, '127.0.0.1'), 'listening'),
    async down() {
      sockets.forEach(socket => socket.destroy());
      await once(relay.close(), 'close');
    },
  };
}

it.runIf(POSTGRES_URL)('survives a restart of the database', async () => {
  const database = await createTestDatabase();
  const relay = await startRelay(new URL(database.env.DATABASE_URL));
  const server = await startTestServer({
    database,
    env: { DATABASE_URL: relay.url, LOG_LEVEL: 'silent' },
  });
  const user = await server.newUser();
  await user.addHolding(cash('700'));

  await relay.down();
  await expect
    .poll(async () => (await server.guest.send('GET', '/health')).status)
    .toBe(503);
  expect((await user.send('GET', '/summary')).status).toBe(503);

  await relay.up();
  await user.addHolding(cash('300'));
  expect((await user.get('/summary')).netWorth).toBe('1000.00');

  await server.stop();
  await relay.down();
  await database.remove();
});
