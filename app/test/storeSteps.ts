import type { Write } from '@pit/core/schemas/write';
import { v4 } from 'uuid';
import { saveWrites } from '../src/store/actions';
import type { AppStore } from '../src/store/createStore';
import { selectHeadline } from '../src/store/selectors/numbers';
import { selectNotSaved } from '../src/store/selectors/unsaved';
import type { signedInApp } from './signedInApp';

type Put = Extract<Write, { op: 'putHolding' }>;
type Running = { store: AppStore };

export const putCash = (manualValue: string, id = v4()): Put => ({
  op: 'putHolding',
  id,
  input: { type: 'cash', name: 'Cash', currency: 'EUR', manualValue },
});

/** At a manual price of 10. */
export const putStock = (symbol: string, quantity = '1', id = v4()): Put => ({
  op: 'putHolding',
  id,
  input: {
    type: 'stock',
    market: 'US',
    symbol,
    name: symbol,
    quantity,
    currency: 'EUR',
    manualValue: '10',
  },
});

/** Lets all that needs no timer happen. */
export const idle = () => new Promise<void>(done => setTimeout(done));

export async function save({ store }: Running, ...writes: Write[]) {
  await store.dispatch(saveWrites(writes));
  await idle();
}

export const netWorthOf = ({ store }: Running) =>
  selectHeadline(store.getState())?.netWorth;

export const notSavedOf = ({ store }: Running) =>
  selectNotSaved(store.getState());

/** Kills the app and opens it again on the same device. */
export async function relaunch(app: Awaited<ReturnType<typeof signedInApp>>) {
  app.kill();
  const next = app.device.launch(app.standIn.transport);
  await next.started;
  await idle();
  return { ...app, ...next };
}
