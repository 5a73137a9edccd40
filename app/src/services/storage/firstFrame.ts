import { decodeFrame, type FirstFrame } from './frameRecord';
import { frameSlot } from './frameSlot';

export type { FirstFrame };

/**
 * The numbers that Home last showed, or null. This runs before the first
 * frame, so nothing that it imports may bring in a large library.
 */
export const readFirstFrame = (): Promise<FirstFrame | null> =>
  frameSlot.read().then(decodeFrame, () => null);
