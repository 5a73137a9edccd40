import { Refusal } from '@pit/core/refusal';
import type { Write } from '@pit/core/schemas/write';
import { oneAtATime } from '../../services/oneAtATime';
import { selectFigureWords } from '../selectors/numbers';
import {
  selectLoaded,
  selectPortfolio,
  selectSynced,
} from '../selectors/portfolio';
import { selectTier } from '../selectors/session';
import type { Scope } from '../session/scope';
import { queueStored } from '../slices/queue';
import { withDiscarded, withResent, withSaved } from './choices';
import { keyOf, type Entry } from './entry';
import { prepare } from './prepare';
import { trackRevisions } from './revisions';
import { refuseIfFull, storedQueue } from './storedQueue';

/** The user's stored queue and its mirror in the store, changed in step. */
export function openQueue(scope: Scope) {
  const { services, getState } = scope;
  const stored = storedQueue(services.storage, scope.userId);
  const synced = () => selectSynced(getState());
  const revisions = trackRevisions(synced);
  const inTurn = oneAtATime();
  scope.subscribe(({ copy }) => copy && revisions.noteSettings(copy.settings));

  function mirror(entries: Entry[]) {
    revisions.noteAccepted(entries);
    scope.dispatch(queueStored(entries));
    return entries;
  }

  const commit = async (change: (entries: Entry[]) => Entry[]) =>
    mirror(await scope.storing('queue', () => stored.update(change)));

  const update = (change: (entries: Entry[]) => Entry[]) =>
    inTurn(() => commit(change));

  async function add(writes: readonly Write[]) {
    const state = getState();
    if (!selectLoaded(state)) {
      throw new Refusal(
        'unavailable',
        'Your data has not loaded yet. Connect to the server and try again.',
      );
    }
    const prepared = prepare(writes, {
      portfolio: selectPortfolio(state),
      entries: state.queue ?? [],
      revisions,
      tier: selectTier(state),
      now: services.clock(),
      newId: services.newId,
    });
    await commit(entries => {
      // Another tab may just have heard that the write before was accepted.
      revisions.noteAccepted(entries);
      const saved = prepared.map(entry => ({
        ...entry,
        base: revisions.pastOwn(keyOf(entry.write), entry.base),
      }));
      const queue = refuseIfFull(saved.reduce(withSaved, entries));
      // Home's new numbers are worked out, not shown, while the disk is busy.
      void Promise.resolve({ ...getState(), queue }).then(selectFigureWords);
      return queue;
    });
  }

  return {
    entries: () => getState().queue ?? [],
    /** What is stored, which another tab may have changed. */
    peek: () => inTurn(stored.read),
    load: () => inTurn(async () => mirror(await stored.read())),
    save: (writes: readonly Write[]) => inTurn(() => add(writes)),
    update,
    discard: (key: string) => update(entries => withDiscarded(entries, key)),
    resend: (key: string) =>
      update(entries =>
        withResent(entries, key, {
          synced: synced(),
          revisions,
          newId: services.newId,
        }),
      ),
  };
}

export type Queue = ReturnType<typeof openQueue>;
