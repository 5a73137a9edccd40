import type { HomeWords } from '../../i18n/homeWords';
import { withFigures } from '../../i18n/wordHome';
import { oneAtATime } from '../../services/oneAtATime';
import { encodeFrame } from '../../services/storage/frameRecord';
import { selectFigureWords, selectHomeWords } from '../selectors/numbers';
import { selectLoaded } from '../selectors/portfolio';
import type { Scope } from './scope';

/**
 * Keeps the first-frame record equal to Home: the three numbers at once, and
 * the rest after the next paint. Nothing is written before a whole copy has
 * loaded. The returned function waits until the numbers are in the record.
 */
export function keepFrame(scope: Scope): () => Promise<void> {
  const { frameSlot, afterPaint } = scope.services;
  const inTurn = oneAtATime();
  let kept: HomeWords | null | undefined;

  async function write(whole: boolean) {
    const state = scope.getState();
    if (!selectLoaded(state)) {
      return;
    }
    const figures = state.session.deleting ? null : selectFigureWords(state);
    const words =
      figures &&
      (whole || !kept ? selectHomeWords(state) : withFigures(kept, figures));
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
  const keep = (whole: boolean) => inTurn(() => write(whole)).catch(() => {});
  scope.subscribe(() => {
    void keep(false);
    void afterPaint().then(() => keep(true));
  });
  return () => keep(false);
}
