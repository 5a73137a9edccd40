import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { RESOURCES } from '.';

let server;
beforeAll(async () => {
  server = await startTestServer({ now: '2026-06-15T12:00:00Z' });
});
afterAll(() => server.stop());

it('reports the age of each job', async () => {
  await server.runJobs();
  server.setTime('2026-06-15T12:05:00Z');
  const { body, headers } = await server.guest.send('GET', '/health');
  expect(body.jobAges).toMatchObject({ settle: 300, housekeeping: 300 });
  expect(headers.get('x-request-id')).toMatch(/^[\da-f-]{36}$/);
  expect(headers.get('cache-control')).toBe('no-store');
});

it('documents every call as OpenAPI', async () => {
  const { paths } = await server.guest.get('/openapi.json');
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(
    Object.values(RESOURCES).flat().length,
  );
  const { content } = paths['/holdings/{id}'].put.requestBody;
  expect(content['application/json'].schema.required).toEqual([
    'type',
    'name',
    'currency',
  ]);
});

it('answers an unknown call with a JSON error', async () => {
  expect(await server.guest.send('GET', '/nothing')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
});
