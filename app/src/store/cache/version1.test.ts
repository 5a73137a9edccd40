import { syncReplySchema } from '@pit/core/schemas/sync';
import frozen from '../../../test/fixtures/device-v1.json';
import { memoryDevice } from '../../../test/memoryDevice';
import { idle, notSavedOf } from '../../../test/storeSteps';
import { selectHeadline } from '../selectors/numbers';
import { selectQueueSize } from '../selectors/unsaved';

// The fixture is a phone's storage as version 1 wrote it. It never changes.
async function openFrozenDevice() {
  const device = memoryDevice(() => new Date('2026-03-15T13:00:00Z'));
  Object.entries(frozen).forEach(([key, value]) =>
    device.disk.set(key, JSON.stringify(value)),
  );
  device.token = { userId: frozen.session.userId, token: 'token' };
  const transport = jest.fn(() => Promise.reject(new Error('offline')));
  const app = device.launch(transport);
  await idle();
  return { ...app, transport };
}

test('a version 1 cache opens offline, with its queue laid over it', async () => {
  const { store } = await openFrozenDevice();
  // Shares 900, cash 800, a deposit of 12,000; 50 accepted and 5 waiting.
  expect(selectHeadline(store.getState())).toMatchObject({
    netWorth: '13755.00',
    monthlyIncome: '830.00',
    coveragePercent: '41.5',
  });
  const { copy } = store.getState();
  expect(() =>
    syncReplySchema.parse({ ...copy, more: false, market: copy }),
  ).not.toThrow();
});

test('a version 1 queue keeps every entry, and goes on with the same ids', async () => {
  const app = await openFrozenDevice();
  expect(selectQueueSize(app.store.getState())).toBe(4);
  expect(notSavedOf(app).map(({ code }) => code)).toEqual([
    'conflict',
    'free_limit',
  ]);
  const waiting = frozen[`queue.v1:${frozen.session.userId}`].find(
    ({ status }) => status === 'waiting',
  );
  expect(app.transport).toHaveBeenCalledWith(
    expect.objectContaining({
      body: { ...waiting.write, mutationId: waiting.id, baseRevision: 0 },
    }),
  );
});
