import type { Product } from '@pit/core/schemas/account';
import { storeIdOf } from '@pit/core/schemas/billing';
import type * as Iap from 'react-native-iap';
import type { Store } from './storeConnection';

export async function findListing(store: Store, product: Product) {
  const found = await store.fetchProducts({
    skus: [storeIdOf(product)],
    type: product === 'lifetime' ? 'in-app' : 'subs',
  });
  const listing = found?.[0];
  // Play lists promotions beside the base plan, which has one pricing phase.
  const plan =
    listing?.platform === 'android' && listing.type === 'subs'
      ? listing.subscriptionOffers.find(
          offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
        )
      : undefined;
  return (
    listing && {
      price: (plan ?? listing).displayPrice,
      offerToken: plan?.offerTokenAndroid,
    }
  );
}

/** The store answers through its listeners, and not to the request. */
export async function askToPay(store: Store, product: Product) {
  const sku = storeIdOf(product);
  const offerToken = (await findListing(store, product))?.offerToken;
  const listeners: { remove(): void }[] = [];
  try {
    return await new Promise<Iap.Purchase>((resolve, reject) => {
      listeners.push(
        store.purchaseUpdatedListener(
          purchase => purchase.productId === sku && resolve(purchase),
          { dedupeTransactionIOS: false },
        ),
        store.purchaseErrorListener(reject),
      );
      store
        .requestPurchase({
          type: product === 'lifetime' ? 'in-app' : 'subs',
          request: {
            apple: { sku },
            google: {
              skus: [sku],
              ...(offerToken && { subscriptionOffers: [{ sku, offerToken }] }),
            },
          },
        })
        .catch(reject);
    });
  } finally {
    listeners.forEach(listener => listener.remove());
  }
}
