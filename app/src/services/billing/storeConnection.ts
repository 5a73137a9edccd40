import { productOf } from '@pit/core/schemas/billing';
import { Platform } from 'react-native';
import type * as Iap from 'react-native-iap';
import { verifyPurchase } from '../backend/billing';
import type { Backend } from '../backend/client';

export type Store = typeof Iap;

const thisStore = () => (Platform.OS === 'ios' ? 'app-store' : 'play');

/** The library keeps one connection, and opens it again if it was lost. */
export async function connect(): Promise<Store> {
  const store: Store = require('react-native-iap');
  await store.initConnection();
  return store;
}

/**
 * Has the server verify a purchase, and only then finishes it. Until that has
 * happened the store keeps offering it, so no payment is lost on the way.
 * Gives the entitlement, or null for a purchase that is unpaid or not ours.
 */
export async function deliver(
  store: Store,
  backend: Backend,
  purchase: Iap.Purchase,
  { move }: { move: boolean },
) {
  const product = productOf(purchase.productId);
  const proof = purchase.purchaseToken;
  if (!product || !proof || purchase.purchaseState === 'pending') {
    return null;
  }
  const { entitlement } = await verifyPurchase(backend, {
    store: thisStore(),
    product,
    proof,
    move,
  });
  // Pro is granted by now. If this fails, the next launch finishes it.
  await store
    .finishTransaction({ purchase, isConsumable: false })
    .catch(() => {});
  return entitlement;
}

export async function unfinishedPurchases(
  store: Store,
): Promise<Iap.Purchase[]> {
  return Platform.OS === 'ios'
    ? store.getPendingTransactionsIOS()
    : (await store.getAvailablePurchases()).filter(
        each =>
          !('isAcknowledgedAndroid' in each && each.isAcknowledgedAndroid),
      );
}
