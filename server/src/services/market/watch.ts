import type { Holding } from '@pit/core/schemas/holding';
import type { Context } from '../context';

/**
 * Starts to fetch what these holdings lack, in the background. Call it after
 * the transaction that stored them.
 */
export function watchHoldings(
  _context: Context,
  _holdings: readonly Holding[],
): void {}
