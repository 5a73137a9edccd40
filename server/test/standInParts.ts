import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express, { type Express } from 'express';

export const ecKeys = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const rsaKeys = () =>
  generateKeyPairSync('rsa', { modulusLength: 2048 });
export const pemOf = (key: KeyObject) =>
  key
    .export({ type: key.type === 'public' ? 'spki' : 'pkcs8', format: 'pem' })
    .toString();

/** A loopback server that can be `down`, with a folder for its made-up keys. */
export async function startLoopback() {
  const folder = mkdtempSync(join(tmpdir(), 'stand-in-'));
  const app: Express = express().use(
    express.urlencoded(),
    (_request, response, next): unknown =>
      host.down ? response.sendStatus(503) : next(),
  );
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const host = {
    app,
    down: false,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    file(name: string, content: string) {
      writeFileSync(join(folder, name), content);
      return join(folder, name);
    },
    async stop() {
      rmSync(folder, { recursive: true });
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
  return host;
}
