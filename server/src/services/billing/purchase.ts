import { Refusal } from '@pit/core/refusal';
import type { Product } from '@pit/core/schemas/account';
import type { Entitlement } from '@pit/core/schemas/billing';

/** A purchase as its store last described it. */
export interface Purchase {
  store: Entitlement['store'];
  /** The store's id for it, the same through every renewal. */
  reference: string;
  product: Product;
  /** The end of the paid period; null for lifetime. */
  expiresAt: Date | null;
  renews: boolean;
  refunded: boolean;
  /** Made in a store's sandbox, for no money. */
  test: boolean;
}

/** Both calls give the store's present view. A `Refusal` is its verdict. */
export interface Store {
  verify(proof: string, product: Product): Promise<Purchase>;
  recheck(known: Purchase): Promise<Purchase>;
}

export const STORE_TIMEOUT_MS = 10_000;

export const notOurPurchase = () =>
  new Refusal('invalid', 'The store does not know this purchase of Pro.');
