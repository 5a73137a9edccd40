import { COUNTED_RECORDS, LIMITS } from '../limits';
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
  for (const [name, words] of COUNTED_RECORDS) {
    const [own = [], restored = []] = [target, changes].map(side =>
      [...side[name]].filter(isLive).map(record => record.id),
    );
    const total = new Set([...own, ...restored]).size;
    // An account that is past this limit can still get its own export back.
    const kept = name === 'series' ? Math.max(own.length, restored.length) : 0;
    if (total > Math.max(LIMITS[name], kept)) {
      throw new Refusal(
        'too_large',
        `This restore would make ${total} ${words}, and an account holds ${LIMITS[name]}. Nothing was restored.`,
      );
    }
  }
}
