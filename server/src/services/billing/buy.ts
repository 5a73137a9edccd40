import { Refusal } from '@pit/core/refusal';
import type { Product } from '@pit/core/schemas/account';
import type { StorePurchase } from '@pit/core/schemas/billing';
import { DateTime } from 'luxon';
import type { User } from '../../db/models/accounts';
import type { Context } from '../context';
import { countTry } from '../rateLimits';
import { lockUsers, withUser, withUserIfAny } from '../users';
import { isHonoured, readEntitlement, regrant } from './grants';
import type { Purchase } from './purchase';
import { askStore } from './stores';

const CHECKS_PER_USER = { name: 'purchase', points: 60, seconds: 3600 };

const MONTHS = { monthly: 1, yearly: 12, lifetime: null };

/** Makes a purchase serve this user, and no one else. */
function assign(context: Context, to: User, purchase: Purchase, move = false) {
  const { db } = context;
  const { store, reference, product, expiresAt, renews, refunded, test } =
    purchase;
  return db.transaction(async () => {
    await db.query('SELECT FROM pg_advisory_xact_lock(hashtext($1))', [
      `${store} ${reference}`,
    ]);
    const [holder] = await db.query<{ id: string }>(
      `SELECT user_id AS id FROM purchases
       WHERE store = $1 AND reference = $2 AND user_id <> $3`,
      [store, reference, to.id],
    );
    if (holder && !move) {
      throw new Refusal(
        'conflict',
        'This purchase serves another account. Restore it to move it here.',
      );
    }
    await lockUsers(context, holder ? [to.id, holder.id] : [to.id]);
    await withUser(context, to.id, async user => {
      await db.query(
        `INSERT INTO purchases (user_id, store, reference, product, expires_at,
           renews, refunded, test, checked_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (store, reference) DO UPDATE SET user_id = $1, product = $4,
           expires_at = $5, renews = $6, refunded = $7, checked_at = $9`,
        [
          to.id,
          store,
          reference,
          product,
          expiresAt,
          renews,
          refunded,
          test,
          context.clock(),
        ],
      );
      await regrant(context, user);
    });
    if (holder) {
      await withUserIfAny(context, holder.id, user => regrant(context, user));
    }
    return readEntitlement(context, to);
  });
}

/** A test purchase. It costs nothing, runs from now and does not renew. */
export function buyLocally(context: Context, user: User, product: Product) {
  if (context.config.BILLING !== 'local') {
    throw new Refusal('forbidden', 'This server sells Pro through the stores.');
  }
  const months = MONTHS[product];
  const now = DateTime.fromJSDate(context.clock(), { zone: 'utc' });
  return assign(context, user, {
    store: 'local',
    reference: `${user.id} ${product}`,
    product,
    expiresAt: months === null ? null : now.plus({ months }).toJSDate(),
    renews: false,
    refunded: false,
    test: true,
  });
}

/** An expired or refunded purchase is recorded too, and grants nothing. */
export async function buyFromStore(
  context: Context,
  user: User,
  { store, product, proof, move }: StorePurchase,
) {
  await countTry(context, CHECKS_PER_USER, user.id);
  const purchase = await askStore(context, store, client =>
    client.verify(proof, product),
  );
  if (!isHonoured(context, user, purchase)) {
    throw new Refusal(
      'forbidden',
      'That is a test purchase, and this account is not a tester’s.',
    );
  }
  return assign(context, user, purchase, move);
}
