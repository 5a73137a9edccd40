import type { Product } from '@pit/core/schemas/account';
import type { Entitlement } from '@pit/core/schemas/billing';

export interface Offer {
  product: Product;
  /** As the store words it; null for a test purchase, which has no price. */
  price: string | null;
}

export type PurchaseOutcome = 'bought' | 'pending' | 'cancelled';

/**
 * How Pro is bought. Only the server grants it, and the tier arrives with the
 * next sync. A rejection has a message that is fit to show.
 */
export interface Billing {
  /** None where nothing can be bought. */
  products(): Promise<Offer[]>;
  purchase(product: Product): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement | null>;
  entitlement(): Promise<Entitlement | null>;
  /** Opens the store's own page, where a subscription is changed or ended. */
  manage?(subscription: Entitlement): Promise<void>;
}
