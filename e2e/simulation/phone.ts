import { randomUUID } from 'node:crypto';
import { Refusal } from '@pit/core/refusal';
import type { Session } from '@pit/core/schemas/account';
import type { Write } from '@pit/core/schemas/write';
import type { Clock } from '@pit/core/time/clock';
import { expect } from 'vitest';
import type { Transport } from '../../app/src/services/backend/transport';
import * as actions from '../../app/src/store/actions';
import { blockedFor, keyOf } from '../../app/src/store/queue/entry';
import { revisionOf } from '../../app/src/store/queue/targets';
import { selectPortfolio } from '../../app/src/store/selectors/portfolio';
import {
  selectNotSaved,
  selectSyncedRevision,
  type NotSaved,
} from '../../app/src/store/selectors/unsaved';
import { memoryDevice } from '../../app/test/memoryDevice';
import { cash, deposit, rent, stock } from '../../server/test/holdings';
import type { Random } from './network';
import { markOf } from './witness';

interface Setting {
  session: Session;
  transport: Transport;
  clock: Clock;
  random: Random;
  nextNumber: () => number;
}

/** The real store on a stand-in device, and a person who uses it at random. */
export function simulatedPhone(setting: Setting) {
  const { session, transport, random } = setting;
  const device = memoryDevice(setting.clock);
  let app = device.launch(transport);
  let killed = false;
  let form: Write | undefined;
  /** The writes that the phone called saved and the user has not withdrawn. */
  const promised = new Set<string | undefined>();
  /** For each write, the latest revision that the user had seen. */
  const informed = new Map<string | undefined, number>();
  const errors: unknown[] = [];

  const state = () => app.store.getState();
  const marksBlocked = (key: string) =>
    blockedFor(state().queue ?? [], key).map(({ write }) => markOf(write));

  function compose(): Write {
    const { holdings, payments, series } = selectPortfolio(state());
    const number = String(setting.nextNumber());
    const name = `write ${number}`;
    const held = random.pick(holdings.filter(h => h.name.startsWith('write')));
    const income = random.pick([
      ...series,
      ...payments.filter(p => p.edited || (!p.recurring && p.name)),
    ]);
    const holding = random.pick([
      cash(number),
      deposit(number, '3', { heldSince: '2026-01-10' }),
      stock(`S${number}`, number, { manualValue: '10' }),
    ]);
    const recurring = income?.recurring ?? random.below(2) === 0;
    const payment = rent(number, '2026-02-05', { name, recurring });
    const onHolding = held?.deletedAt
      ? [{ op: 'undoHolding', id: held.id }]
      : held && [
          { op: 'deleteHolding', id: held.id },
          ...Array(4).fill({
            op: 'putHolding',
            id: held.id,
            input: { ...holding, name },
          }),
          {
            op: 'putPayment',
            id: randomUUID(),
            input: { ...payment, holdingId: held.id },
          },
        ];
    const onIncome = income &&
      !income.deletedAt && [
        { op: 'putPayment', id: income.id, input: payment },
        { op: 'deletePayment', id: income.id },
      ];
    return random.pick([
      { op: 'putHolding', id: randomUUID(), input: { ...holding, name } },
      { op: 'patchSettings', input: { monthlySpending: number } },
      { op: 'patchSettings', input: { expectedReturn: `0.${number}1` } },
      ...(onHolding ?? []),
      ...(onIncome || []),
    ]) as Write;
  }

  function openForm() {
    const write = compose();
    const baseRevision = selectSyncedRevision(state(), keyOf(write));
    form = { ...write, baseRevision };
  }

  function save() {
    const write = form!;
    const key = keyOf(write);
    form = undefined;
    informed.set(markOf(write), write.baseRevision!);
    // A delete, or an edit of a refused record, replaces what was refused.
    const replaced = (state().queue ?? []).filter(
      entry =>
        keyOf(entry.write) === key &&
        (write.op.startsWith('delete') ||
          selectNotSaved(state()).some(
            n => n.key === key && n.status === 'refused',
          )),
    );
    replaced.forEach(entry => promised.delete(markOf(entry.write)));
    for (let taps = 1 + random.below(2); taps > 0; taps -= 1) {
      app.store.dispatch(actions.saveWrites([write])).then(
        () => promised.add(markOf(write)),
        error => error instanceof Refusal || errors.push(error),
      );
    }
  }

  function decide({ key, status, theirs, write }: NotSaved) {
    const keep = status === 'conflict' && random.below(2) === 0;
    for (const mark of marksBlocked(key)) {
      informed.set(mark, revisionOf(theirs));
      // A deleted Payment comes back with the last of its edits alone.
      if (!keep || (write.op.endsWith('Payment') && mark !== markOf(write))) {
        promised.delete(mark);
      }
    }
    const action = keep ? actions.resendChange : actions.discardChange;
    app.store.dispatch(action(key)).catch(error => errors.push(error));
  }

  function kill() {
    app.kill();
    killed = true;
    form = undefined;
    device.beforeWrite = () => {};
  }

  function killWithin(diskWrites: number) {
    let left = diskWrites;
    device.beforeWrite = () => left-- === 0 && kill();
  }

  function relaunch() {
    app = device.launch(transport);
    killed = false;
  }

  return {
    session,
    device,
    state,
    promised,
    informed,
    notSaved: () => (killed ? [] : selectNotSaved(state())),
    signIn: () => app.store.dispatch(actions.signIn(session)),
    act() {
      const stuck = random.pick(selectNotSaved(state()));
      const type = () => (form ? save() : openForm());
      const saveAtOnce = () => {
        if (!form) {
          openForm();
        }
        save();
      };
      const choices = [
        ...[type, type, saveAtOnce, saveAtOnce, saveAtOnce],
        () => (stuck ? decide(stuck) : app.fireTimers()),
        () => app.report('connected'),
        random.pick([kill, () => killWithin(random.below(6))]),
      ];
      (killed ? relaunch : random.pick(choices)!)();
    },
    /** The bad times are over: the app runs, and the user decides everything. */
    calmDown() {
      device.beforeWrite = () => {};
      expect(errors).toEqual([]);
      if (killed) {
        relaunch();
      } else {
        selectNotSaved(state()).slice(0, 1).forEach(decide);
        app.report('connected');
      }
    },
  };
}
