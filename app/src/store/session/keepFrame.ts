import type { HomeWords } from '../../i18n/homeWords';
import { oneAtATime } from '../../services/oneAtATime';
import { encodeFrame } from '../../services/storage/frameRecord';
import { selectHomeWords } from '../selectors/numbers';
import { selectLoaded } from '../selectors/portfolio';
import type { Scope } from './scope';

/**
 * Keeps the first-frame record equal to Home. Nothing is written before a
 * whole copy has loaded. The returned function waits for the record.
 */
export function keepFrame(scope: Scope): () => Promise<void> {
  const { frameSlot } = scope.services;
  const inTurn = oneAtATime();
  let kept: HomeWords | null | undefined;

  async function write() {
    const state = scope.getState();
    if (!selectLoaded(state)) {
      return;
    }
    const words = state.session.deleting ? null : selectHomeWords(state);
    if (words === kept) {
      return;
    }
    kept = words;
    const frame = words && { userId: scope.userId, words };
    await scope.storing('frame', () =>
      frame ? frameSlot.write(encodeFrame(frame)) : frameSlot.clear(),
    );
  }

  // A failure shows through the store, and the next change tries again.
  const keep = () => inTurn(write).catch(() => {});
  scope.subscribe(keep);
  return keep;
}
