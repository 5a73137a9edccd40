import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { apiClient } from '../../test/apiClient';
import { startFeedStandIn } from '../../test/feedStandIn';
import { startDemo } from './startDemo';

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'pit-test-'));
let operatorsFeed, demo, sample;

beforeAll(async () => {
  vi.stubEnv('TMPDIR', scratch);
  operatorsFeed = await startFeedStandIn();
  demo = await startDemo({
    env: {
      PORT: '0',
      LOG_LEVEL: 'error',
      DATA_DIR: path.join(scratch, 'operator'),
      DATABASE_URL: 'not an address',
      SMTP_URL: 'not an address',
      FEEDS_FILE: path.join(scratch, 'missing.json'),
      ...operatorsFeed.env,
    },
  });
  const { token } = await apiClient(() => demo.url).ok('POST', '/auth/demo');
  sample = apiClient(() => demo.url, token);
});

afterAll(async () => {
  await operatorsFeed.stop();
  fs.rmSync(scratch, { recursive: true });
  vi.unstubAllEnvs();
});

test('the sample account has all six types, priced and marked as a demo', async () => {
  const { holdings } = await sample.get('/holdings');
  expect(new Set(holdings.map(each => each.type)).size).toBe(6);
  expect(new Set(holdings.map(each => each.currency)).size).toBe(4);
  const summary = await sample.get('/summary');
  expect(summary.complete).toBe(true);
  expect(Number(summary.coveragePercent)).toBeCloseTo(49, -1);
  expect((await sample.get('/server')).demo).toBe(true);
});

test('it has a year of history and of each kind of income', async () => {
  const { snapshots, payments } = await sample.get('/sync');
  const dates = snapshots.map(each => Date.parse(each.date));
  expect((Math.max(...dates) - Math.min(...dates)) / 864e5).toBeGreaterThan(
    365,
  );
  expect(snapshots.every(each => each.complete)).toBe(true);
  for (const kind of ['dividend', 'interest', 'rent']) {
    expect(payments.filter(each => each.kind === kind).length).toBeGreaterThan(
      9,
    );
  }
});

test('its market can be searched', async () => {
  const { results } = await sample.get('/market/search?q=micro');
  expect(results).toMatchObject([{ market: 'US', symbol: 'MSFT' }]);
});

test('it uses nothing of the operator’s and leaves nothing behind', async () => {
  expect(fs.readdirSync(scratch)).toEqual([expect.stringMatching(/^pit-demo/)]);
  await demo.stop();
  expect(fs.readdirSync(scratch)).toEqual([]);
  expect(operatorsFeed.requests).toEqual([]);
});
