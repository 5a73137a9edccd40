import { Refusal } from '@pit/core/refusal';
import type { Context } from '../context';
import { withUserIfAny } from '../users';
import { PURCHASE_COLUMNS, regrant, RENEWAL_LEEWAY_MS } from './grants';
import type { Purchase } from './purchase';
import { askStore, storesSetUp, type StoreName } from './stores';

const HOUR_MS = 60 * 60 * 1000;

/** Both stores may still recover a failed renewal for this long. */
const RECOVERY_MS = 60 * 24 * HOUR_MS;

/** A store that fails this often in a row is left until the next run. */
const FAILURES_IN_A_ROW = 3;

type Held = Purchase & { userId: string };

/** Each purchase once a day, and on every run while its renewal is due. */
function duePurchases({ db, clock }: Context, store: StoreName) {
  const ago = (ms: number) => new Date(clock().getTime() - ms);
  return db.query<Held>(
    `SELECT user_id AS "userId", ${PURCHASE_COLUMNS} FROM purchases
     WHERE store = $1 AND NOT refunded
       AND (expires_at IS NULL OR expires_at > $2)
       AND (checked_at <= $3 OR renews AND expires_at BETWEEN $4 AND $5)
     ORDER BY random()`,
    [
      store,
      ago(RECOVERY_MS),
      ago(24 * HOUR_MS),
      ago(RENEWAL_LEEWAY_MS),
      clock(),
    ],
  );
}

async function recheck(context: Context, store: StoreName, held: Held) {
  const askedAt = context.clock();
  const { product, expiresAt, renews, refunded } = await askStore(
    context,
    store,
    client => client.recheck(held),
  ).catch((error: unknown) => {
    // A store also disowns purchases when the operator's settings are wrong.
    if (error instanceof Refusal && error.status < 500) {
      return held;
    }
    throw error;
  });
  await withUserIfAny(context, held.userId, async user => {
    await context.db.query(
      `UPDATE purchases SET product = $4, expires_at = $5, renews = $6,
         refunded = $7, checked_at = $8
       WHERE user_id = $1 AND store = $2 AND reference = $3 AND checked_at <= $8`,
      [
        user.id,
        store,
        held.reference,
        product,
        expiresAt,
        renews,
        refunded,
        askedAt,
      ],
    );
    await regrant(context, user);
  });
}

/** Learns of renewals, expiry and refunds. With no answer, nothing changes. */
export async function recheckPurchases(context: Context): Promise<void> {
  for (const store of storesSetUp(context)) {
    let failures = 0;
    for (const held of await duePurchases(context, store)) {
      if (context.stopping.aborted || failures === FAILURES_IN_A_ROW) {
        break;
      }
      try {
        await recheck(context, store, held);
        failures = 0;
      } catch (error) {
        if (!(error instanceof Refusal)) {
          throw error;
        }
        failures++;
      }
    }
  }
}
