import { Refusal } from '@pit/core/refusal';
import { PRODUCTS, type Product } from '@pit/core/schemas/account';
import { storeIdOf } from '@pit/core/schemas/billing';
import { AppState } from 'react-native';
import type * as Iap from 'react-native-iap';
import { pro } from '../../i18n/en/pro';
import { fetchEntitlement } from '../backend/billing';
import type { Backend } from '../backend/client';
import { Unreachable } from '../backend/errors';
import type { Billing, PurchaseOutcome } from './billing';
import { askToPay, findListing } from './storeCheckout';
import {
  connect,
  deliver,
  unfinishedPurchases,
  type Store,
} from './storeConnection';

/** The store's id of what is being bought now, which the watch leaves alone. */
let buying: string | null = null;

const codeOf = (error: unknown) => (error as { code?: string }).code;

/** The library's own messages are written for developers. */
function reworded(error: unknown): never {
  throw error instanceof Refusal || error instanceof Unreachable
    ? error
    : new Error(pro.storeFailed);
}

export function storeBilling(backend: Backend): Billing {
  /** One refused purchase must not keep the others from being restored. */
  async function deliverOwned(store: Store) {
    const failures: unknown[] = [];
    for (const owned of await store.getAvailablePurchases()) {
      await deliver(store, backend, owned, { move: true }).catch(error =>
        failures.push(error),
      );
    }
    const entitlement = await fetchEntitlement(backend);
    if (!entitlement && failures.length > 0) {
      throw failures[0];
    }
    return entitlement;
  }

  async function buy(product: Product): Promise<PurchaseOutcome> {
    const store = await connect();
    const { ErrorCode } = store;
    let entitlement;
    try {
      const purchase = await askToPay(store, product);
      if (purchase.purchaseState === 'pending') {
        return 'pending';
      }
      entitlement = await deliver(store, backend, purchase, { move: true });
    } catch (error) {
      switch (codeOf(error)) {
        case ErrorCode.UserCancelled:
          return 'cancelled';
        case ErrorCode.DeferredPayment:
        case ErrorCode.Pending:
          return 'pending';
        case ErrorCode.AlreadyOwned:
        case ErrorCode.DuplicatePurchase:
          entitlement = await deliverOwned(store);
          break;
        default:
          throw error instanceof Unreachable
            ? new Refusal('unavailable', pro.notConfirmed)
            : error;
      }
    }
    if (!entitlement) {
      throw new Refusal('conflict', pro.ended);
    }
    return 'bought';
  }

  async function products() {
    const store = await connect();
    const offers = await Promise.all(
      PRODUCTS.map(async product => {
        const listing = await findListing(store, product);
        return listing ? [{ product, price: listing.price }] : [];
      }),
    );
    if (offers.flat().length === 0) {
      throw new Error('The store lists no product.');
    }
    return offers.flat();
  }

  return {
    products: () => products().catch(reworded),
    purchase(product) {
      buying = storeIdOf(product);
      return buy(product)
        .catch(reworded)
        .finally(() => (buying = null));
    },
    restore: () =>
      connect()
        .then(async store => {
          await store.restorePurchases();
          return deliverOwned(store);
        })
        .catch(reworded),
    entitlement: () => fetchEntitlement(backend),
    manage: ({ product }) =>
      connect()
        .then(async store => {
          const [owned] = await store.getAvailablePurchases();
          await store.deepLinkToSubscriptions({
            skuAndroid: storeIdOf(product),
            packageNameAndroid:
              owned && 'packageNameAndroid' in owned
                ? owned.packageNameAndroid
                : null,
          });
        })
        .catch(reworded),
  };
}

/**
 * Delivers what arrives outside the Paywall: renewals, payments that were
 * pending and purchases that were interrupted. It moves none between accounts.
 * What fails stays unfinished, and is tried when the app next comes forward.
 */
export function watchPurchases(backend: Backend, onDelivered: () => void) {
  let stopped = false;
  let updates: { remove(): void } | undefined;

  async function take(store: Store, purchase: Iap.Purchase) {
    if (!stopped && purchase.productId !== buying) {
      await deliver(store, backend, purchase, { move: false }).then(
        entitlement => entitlement && onDelivered(),
        () => {},
      );
    }
  }

  async function catchUp() {
    const store = await connect();
    if (!stopped) {
      updates ??= store.purchaseUpdatedListener(each => take(store, each));
      for (const purchase of await unfinishedPurchases(store)) {
        await take(store, purchase);
      }
    }
  }

  const tryNow = () => catchUp().catch(() => {});
  const returns = AppState.addEventListener(
    'change',
    state => state === 'active' && tryNow(),
  );
  void tryNow();
  return () => {
    stopped = true;
    updates?.remove();
    returns.remove();
  };
}
