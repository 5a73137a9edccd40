import type { EntitlementReply } from '@pit/core/schemas/billing';
import type { User } from '../../db/models/accounts';
import type { Context } from '../context';
import { storeChanges, withUserIfAny } from '../users';
import type { Purchase } from './purchase';

/** How long Pro waits past the paid period for word of an expected renewal. */
export const RENEWAL_LEEWAY_MS = 3 * 24 * 60 * 60 * 1000;

export const PURCHASE_COLUMNS = `store, reference, product, renews, refunded,
  test, expires_at AS "expiresAt"`;

type Buyer = Pick<User, 'id' | 'email'>;

/** Whether this server honours a purchase that may have cost nothing. */
export const isHonoured = (
  { config }: Context,
  buyer: Buyer,
  { store, test }: Purchase,
) =>
  store === 'local'
    ? config.BILLING === 'local'
    : !test || config.STORE_TESTERS.includes(buyer.email);

const endOf = ({ expiresAt, renews }: Purchase) =>
  expiresAt ? expiresAt.getTime() + (renews ? RENEWAL_LEEWAY_MS : 0) : Infinity;

/** The purchase that gives Pro for longest, so lifetime before any other. */
async function bestPurchase(context: Context, buyer: Buyer) {
  const purchases = await context.db.query<Purchase>(
    `SELECT ${PURCHASE_COLUMNS} FROM purchases
     WHERE user_id = $1 AND NOT refunded ORDER BY store, reference`,
    [buyer.id],
  );
  return purchases
    .filter(each => isHonoured(context, buyer, each))
    .filter(each => endOf(each) > context.clock().getTime())
    .sort((one, other) => endOf(other) - endOf(one))[0];
}

export async function readEntitlement(
  context: Context,
  buyer: Buyer,
): Promise<EntitlementReply> {
  const best = await bestPurchase(context, buyer);
  if (!best) {
    return { entitlement: null };
  }
  const { store, product, renews } = best;
  const expiresAt = best.expiresAt?.toISOString() ?? null;
  return { entitlement: { store, product, renews, expiresAt } };
}

/** Sets the user's tier from their purchases. Call it holding the user's row. */
export async function regrant(context: Context, user: User): Promise<void> {
  const best = await bestPurchase(context, user);
  const proSource = best?.product ?? null;
  const proExpiresAt = best?.expiresAt ? new Date(endOf(best)) : null;
  if (
    proSource !== user.proSource ||
    proExpiresAt?.getTime() !== user.proExpiresAt?.getTime()
  ) {
    await storeChanges(context, user, { profile: { proSource, proExpiresAt } });
  }
}

/** Applies a change of `BILLING` or `STORE_TESTERS`. */
export async function recountFreePurchases(context: Context): Promise<void> {
  const buyers = await context.db.query<{ id: string }>(
    `SELECT DISTINCT user_id AS id FROM purchases WHERE store = 'local' OR test`,
  );
  for (const { id } of buyers) {
    await withUserIfAny(context, id, user => regrant(context, user));
  }
}
