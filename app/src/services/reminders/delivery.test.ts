import { reminderFor } from '@pit/core/reminders/reminder';
import { recordingPush } from '../../../test/recordingPush';
import { createDelivery } from './delivery';

const DIVIDEND = reminderFor('dividend', '2026-03-25');
const MILESTONE = reminderFor('milestone', 25);
const SUNDAY = reminderFor('sunday', '2026-03-29');
const PLANNED = [
  { ...DIVIDEND, at: 100 },
  { ...SUNDAY, at: 200 },
];

function device(options?) {
  const record = recordingPush(options);
  const disk = new Map();
  const storage = {
    getMany: async keys => keys.map(key => disk.get(key) ?? null),
    update: async (key, change) => disk.set(key, change(disk.get(key) ?? null)),
    removeMany: async keys => keys.forEach(key => disk.delete(key)),
  };
  const sendToken = jest.fn(async () => {});
  const delivery = createDelivery(record.push, storage as never);
  const round = (now, more = {}) => {
    record.passTimeTo(now);
    return delivery.deliver({
      now,
      planned: [],
      recorded: [],
      wants: () => true,
      sendToken,
      isCurrent: () => true,
      ...more,
    });
  };
  const shown = () => record.shown.map(({ id }) => id);
  return { record, disk, delivery, sendToken, round, shown };
}

it('does not show again what came while the app was closed', async () => {
  const { round, shown } = device();
  await round(0, { planned: PLANNED });
  await round(150, { planned: PLANNED, recorded: [DIVIDEND] });
  await round(250, { planned: PLANNED, recorded: [DIVIDEND] });
  expect(shown()).toEqual([DIVIDEND.id, SUNDAY.id]);
});

it('takes back a scheduled reminder that the server has told first', async () => {
  const { round, shown } = device();
  await round(0, { planned: PLANNED });
  await round(50, { planned: PLANNED, recorded: [DIVIDEND] });
  await round(150, { planned: PLANNED, recorded: [DIVIDEND] });
  expect(shown()).toEqual([DIVIDEND.id]);
});

it('follows the plan as it changes, also offline', async () => {
  const { round, record } = device();
  await round(0, { planned: PLANNED });
  await round(1, { planned: [{ ...SUNDAY, at: 300 }], recorded: null });
  expect([...record.scheduled.values()]).toMatchObject([
    { id: SUNDAY.id, at: 300 },
  ]);
});

it('shows nothing from before the sign-in, and one of a kind after an absence', async () => {
  const { round, shown } = device();
  await round(0, { recorded: [MILESTONE] });
  const recorded = [DIVIDEND, reminderFor('dividend', '2026-03-20'), MILESTONE];
  await Promise.all([round(1, { recorded }), round(1, { recorded })]);
  expect(shown()).toEqual([DIVIDEND.id]);
});

it('shows a Sunday on the day where nothing can be scheduled', async () => {
  const { round, shown } = device({ canSchedule: false });
  const planned = [{ ...SUNDAY, at: 200 }];
  await round(0, { planned });
  expect(shown()).toEqual([]);
  await round(210, { planned });
  await round(220, { planned });
  expect(shown()).toEqual([SUNDAY.id]);
});

it('asks once, when first needed, and catches up when allowed later', async () => {
  const { round, record, sendToken } = device({ allowed: false });
  record.answer = false;
  await round(0);
  expect(record.timesAsked).toBe(0);
  await round(1, { planned: PLANNED });
  await round(2, { planned: PLANNED });
  expect([record.timesAsked, record.scheduled.size]).toEqual([1, 0]);
  record.allowed = true;
  await round(3, { planned: PLANNED });
  await round(4, { planned: PLANNED });
  expect(record.scheduled.size).toBe(2);
  expect(sendToken.mock.calls).toEqual([['local:recorded']]);
});

it('has the server asked only after sync has moved on', async () => {
  const { round, delivery } = device();
  await round(0, { mark: 'first' });
  await round(1, { mark: 'second', recorded: null });
  expect(await delivery.mayHaveNews('first')).toBe(false);
  expect(await delivery.mayHaveNews('second')).toBe(true);
});

it('leaves nothing after a sign-out, even by a round that was under way', async () => {
  const { round, record, delivery, disk } = device();
  await round(0, { planned: PLANNED });
  let signedIn = true;
  const late = round(1, { planned: PLANNED, isCurrent: () => signedIn });
  signedIn = false;
  await Promise.all([delivery.forget(), late]);
  expect([record.scheduled.size, disk.size]).toEqual([0, 0]);
});
