import type { HomeWords } from '../../i18n/homeWords';
import { parseJson } from '../parseJson';

/** Raise it with any change to `HomeWords`: older records are then ignored. */
const VERSION = 1;

export interface FirstFrame {
  userId: string;
  words: HomeWords;
}

export const encodeFrame = (frame: FirstFrame): string =>
  JSON.stringify({ version: VERSION, frame });

export function decodeFrame(text: string | null): FirstFrame | null {
  const stored = parseJson(text) as {
    version?: number;
    frame?: FirstFrame;
  } | null;
  return stored?.version === VERSION && stored.frame?.words
    ? stored.frame
    : null;
}
