import { LIMITS } from '../limits';
import { isLive } from '../records';
import { Refusal } from '../refusal';
import type { Tier } from '../schemas/account';
import type { RestoreChanges, RestoreTarget } from './merge';
import { freeLimitOf, type RestorePreview } from './preview';

/** Refuses a restore that the tier or a stated limit does not allow. */
export function checkRestoreLimits(
  target: RestoreTarget,
  changes: RestoreChanges,
  preview: RestorePreview,
  tier: Tier,
): void {
  const { count, over } = freeLimitOf(preview, tier);
  if (over > 0) {
    throw new Refusal(
      'free_limit',
      `This restore would make ${count} stocks, funds and coins, and the free plan holds ${LIMITS.freeTradables}. Get Pro or leave out ${over}. Nothing was restored.`,
      { count, limit: LIMITS.freeTradables },
    );
  }
  for (const name of ['holdings', 'payments'] as const) {
    const live = [...target[name], ...changes[name]].filter(isLive);
    const liveIds = new Set(live.map(record => record.id));
    if (liveIds.size > LIMITS[name]) {
      throw new Refusal(
        'too_large',
        `This restore would make ${liveIds.size} ${name}, and an account holds ${LIMITS[name]}. Nothing was restored.`,
      );
    }
  }
}
