import type { PlannedReminder } from '@pit/core/reminders/plan';
import { reminderText, type Reminder } from '@pit/core/reminders/reminder';
import { z } from 'zod';
import { oneAtATime } from '../oneAtATime';
import { parseJson } from '../parseJson';
import type { KeyValueStorage } from '../storage/keyValue';
import type { Push } from './pushInterface';

const LOG_KEY = 'reminders';

/** Well above the 100 that the server lists. */
const MOST_REMEMBERED = 400;

const logSchema = z.object({
  /** Ids that were shown, or passed over, newest last. */
  done: z.array(z.string()),
  /** When each id that the system holds is due. */
  scheduled: z.record(z.string(), z.number()),
  asked: z.boolean(),
  registered: z.boolean(),
  /** The mark at which the server's reminders were last read. */
  readAt: z.string().optional(),
});
type Log = z.infer<typeof logSchema>;

const readLog = (text: string | null | undefined) =>
  logSchema.safeParse(parseJson(text)).data;

export interface Round {
  now: number;
  planned: PlannedReminder[];
  /** What the server has recorded, newest first. Null when it was not read. */
  recorded: Reminder[] | null;
  /** How far sync had come before `recorded` was read. */
  mark?: string;
  wants(reminder: Reminder): boolean;
  sendToken(token: string): Promise<unknown>;
  /** False once the user whom this round is for has left. */
  isCurrent(): boolean;
}

const messageOf = ({ id, kind }: Reminder) => ({ id, ...reminderText(kind) });

/** Shows and schedules reminders, each of them once on this device. */
export function createDelivery(push: Push, storage: KeyValueStorage) {
  const inTurn = oneAtATime();

  /** One update, so that two browser tabs never both take a reminder. */
  async function edit(change: (log: Log) => Partial<Log>, first?: Log) {
    await storage.update(LOG_KEY, text => {
      const log = readLog(text) ?? first;
      return JSON.stringify(log ? { ...log, ...change(log) } : null);
    });
  }

  function sortOut(log: Log, { now, planned, recorded, wants }: Round) {
    const fired = Object.keys(log.scheduled).filter(
      id => log.scheduled[id]! <= now,
    );
    const done = new Set([...log.done, ...fired]);
    const isNew = ({ id }: Reminder) => !done.has(id);
    const due = [
      ...(recorded ?? []),
      ...planned.filter(({ at }) => at <= now),
    ].filter(isNew);
    due.forEach(({ id }) => done.add(id));
    // After a long absence, one of each kind says it all.
    const toShow = due
      .filter(wants)
      .filter(
        ({ kind }, at, all) =>
          all.findIndex(other => other.kind === kind) === at,
      );
    const ahead = push.canSchedule ? planned.filter(isNew) : [];
    return { done: [...done].slice(-MOST_REMEMBERED), toShow, ahead };
  }

  async function carryOut(round: Round, first: Log, allowed: boolean) {
    let work = sortOut(first, round);
    let held = first.scheduled;
    await edit(log => {
      work = sortOut(log, round);
      held = log.scheduled;
      return {
        done: work.done,
        ...(round.recorded && { readAt: round.mark }),
      };
    }, first);
    const ahead = allowed ? work.ahead : [];
    for (const [id, at] of Object.entries(held)) {
      // One that is past its time may be late, and is left to come.
      if (at > round.now && !ahead.some(reminder => reminder.id === id)) {
        await push.unschedule(id);
      }
    }
    for (const reminder of ahead.filter(({ id, at }) => held[id] !== at)) {
      await push.schedule(messageOf(reminder), reminder.at);
    }
    await edit(() => ({
      scheduled: Object.fromEntries(ahead.map(({ id, at }) => [id, at])),
    }));
    for (const reminder of allowed ? work.toShow : []) {
      await push.show(messageOf(reminder));
    }
  }

  const storedLog = async () => readLog((await storage.getMany([LOG_KEY]))[0]);

  async function deliver(round: Round): Promise<void> {
    const whileCurrent = (task: () => Promise<void>) =>
      inTurn(async () => (round.isCurrent() ? task() : undefined));
    const stored = await storedLog();
    if (!stored && !round.recorded) {
      return;
    }
    // What came before this sign-in may have been shown then, or elsewhere.
    const blank = { done: [], scheduled: {}, asked: false, registered: false };
    const log = stored ?? { ...blank, done: sortOut(blank, round).done };
    const { toShow, ahead } = sortOut(log, round);
    let allowed = await push.isAllowed();
    if (!allowed && !log.asked && toShow.length + ahead.length > 0) {
      await whileCurrent(() => edit(() => ({ asked: true }), log));
      // Outside the line, so that an unanswered question holds up no sign-out.
      allowed = round.isCurrent() && (await push.ask());
    }
    await whileCurrent(() => carryOut(round, log, allowed));
    if (allowed && !log.registered && round.recorded && round.isCurrent()) {
      await round.sendToken(await push.register());
      await whileCurrent(() => edit(() => ({ registered: true })));
    }
  }

  return {
    deliver,
    /** Only a change that sync has brought can have caused a reminder. */
    mayHaveNews: async (mark: string) => (await storedLog())?.readAt !== mark,
    /** Cancels all that is scheduled, and leaves nothing of the user behind. */
    forget: () =>
      inTurn(async () => {
        await push.clear();
        await storage.removeMany([LOG_KEY]);
      }),
  };
}
