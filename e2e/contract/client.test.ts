import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createBackend } from '../../app/src/services/backend/client';
import { Cancelled, Unreachable } from '../../app/src/services/backend/errors';
import { httpTransport } from '../../app/src/services/backend/transport';

/** Echoes a request, apart from one path on which it never answers. */
const echo = http.createServer(async (request, response) => {
  if (request.url !== '/api/silent') {
    const { url, headers } = request;
    response.end(JSON.stringify({ url, headers, body: await text(request) }));
  }
});
beforeAll(() => once(echo.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => echo.close().closeAllConnections());

function client() {
  const { port } = echo.address() as AddressInfo;
  const [rejected, onContact] = [vi.fn(), vi.fn()];
  const { request } = createBackend({
    transport: httpTransport(`http://127.0.0.1:${port}`),
    bearer: () => ({ token: async () => 'secret', rejected }),
    onContact,
  });
  return { request, rejected, onContact };
}

test('sends the token, except on an open call', async () => {
  const { request } = client();
  const call = { method: 'GET', path: '/x', query: { q: 'A&B' } } as const;
  expect(await request(call)).toMatchObject({
    url: '/api/x?q=A%26B',
    headers: { authorization: 'Bearer secret' },
  });
  expect(await request({ ...call, open: true })).not.toHaveProperty(
    'headers.authorization',
  );
});

test('sends a form with its boundary', async () => {
  const { request } = client();
  const call = { method: 'POST', path: '/x' } as const;
  const body = new FormData();
  body.append('image', new Blob(['bytes']));
  expect(await request({ ...call, body })).toMatchObject({
    headers: { 'content-type': expect.stringContaining('boundary=') },
  });
});

test('a timeout means offline and not signed out; a cancel means neither', async () => {
  const { request, rejected, onContact } = client();
  const call = { method: 'GET', path: '/silent' } as const;
  await expect(
    request({ ...call, signal: AbortSignal.timeout(20) }),
  ).rejects.toBeInstanceOf(Cancelled);
  expect(onContact).not.toHaveBeenCalled();
  await expect(request({ ...call, timeoutMs: 20 })).rejects.toBeInstanceOf(
    Unreachable,
  );
  expect(onContact.mock.calls).toEqual([[false]]);
  expect(rejected).not.toHaveBeenCalled();
});
