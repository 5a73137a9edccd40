import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { withFigures } from '../../i18n/wordHome';
import type { FirstFrame } from '../../services/storage/firstFrame';
import { useAppSelector } from '../../store/hooks';
import {
  selectFigureWords,
  selectHomeWords,
} from '../../store/selectors/numbers';
import { selectUserId } from '../../store/selectors/session';

/**
 * `top` has the newest three numbers, in the very frame in which a form closes
 * over Home. Everything else follows one frame later.
 */
export function useHomeWords(frame: FirstFrame | null) {
  const userId = useAppSelector(selectUserId);
  const stored =
    frame && (userId ?? frame.userId) === frame.userId ? frame.words : null;
  const cards = useAfterPaint(selectHomeWords) ?? stored;
  const focused = useIsFocused();
  const figures = useAppSelector(state => focused && selectFigureWords(state));
  const top = useMemo(
    () => (cards && figures ? withFigures(cards, figures) : cards),
    [cards, figures],
  );
  return { top, cards };
}
