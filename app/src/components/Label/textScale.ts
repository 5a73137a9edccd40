import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** How far the phone's text size setting may enlarge the text inside. */
export const TextScaleLimit = createContext(2);

/** For bars that never scroll away, and would leave the content no room. */
export const PINNED_TEXT_SCALE = 1.3;

/** The mean width of a bold digit or separator, as a share of the font size. */
export const CHARACTER_WIDTH = 0.6;

/** The narrowest line of a card on a phone 320 points wide. */
const NARROWEST_LINE = 220;

const LONG_FIGURE = /\d[\d,.’\u00a0\u202f]{6,}\d/g;

export const useTextScale = () =>
  Math.min(useWindowDimensions().fontScale, useContext(TextScaleLimit));

/** A figure broken over two lines reads as two, so it grows only while it fits. */
export function scaleThatFits(text: string, fontSize: number, limit: number) {
  const fits = (text.match(LONG_FIGURE) ?? []).map(
    ({ length }) =>
      NARROWEST_LINE / ((length + 1) * fontSize * CHARACTER_WIDTH),
  );
  return Math.max(1, Math.min(limit, ...fits));
}
