import { androidpublisher } from '@googleapis/androidpublisher';
import { Refusal } from '@pit/core/refusal';
import type { Product } from '@pit/core/schemas/account';
import { productOf, storeIdOf } from '@pit/core/schemas/billing';
import type { Clock } from '@pit/core/time/clock';
import { gaxios, JWT } from 'google-auth-library';
import type { PlaySettings } from '../../config/stores';
import {
  notOurPurchase,
  STORE_TIMEOUT_MS,
  type Purchase,
  type Store,
} from './purchase';

/** The name of an OAuth permission. It is never requested as an address. */
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const PURCHASE_STATE = { purchased: 0, cancelled: 1, pending: 2 };
const TEST_PURCHASE = 0;

const RUNNING = ['ACTIVE', 'IN_GRACE_PERIOD'];

/** Play's answers for a token that it does not know, or has forgotten. */
const UNKNOWN_TOKEN: unknown[] = [400, 404, 410];

const stillPending = () =>
  new Refusal('conflict', 'The store is still waiting for the payment.');

function asVerdict(error: { status?: number }): never {
  throw UNKNOWN_TOKEN.includes(error.status) ? notOurPurchase() : error;
}

export function openPlay(settings: PlaySettings, clock: Clock): Store {
  const { PLAY_KEY_FILE: key, PLAY_PACKAGE_NAME: packageName } = settings;
  const transporter = new gaxios.Gaxios({ timeout: STORE_TIMEOUT_MS });
  // The library would ask its own address for a token, not the key file's.
  transporter.interceptors.request.add({
    resolved: async request => ({ ...request, url: new URL(key.token_uri) }),
  });
  const account = new JWT({
    email: key.client_email,
    key: key.private_key,
    scopes: SCOPE,
    transporter,
  });
  const { purchases } = androidpublisher({
    version: 'v3',
    rootUrl: settings.PLAY_URL,
  });
  const options = async () => ({
    headers: {
      Authorization: `Bearer ${(await account.getAccessToken()).token}`,
    },
    timeout: STORE_TIMEOUT_MS,
    retry: false,
  });

  async function readLifetime(token: string) {
    const productId = storeIdOf('lifetime');
    const { data } = await purchases.products
      .get({ packageName, productId, token }, await options())
      .catch(asVerdict);
    if (data.purchaseState === PURCHASE_STATE.pending) {
      throw stillPending();
    }
    const refunded = data.purchaseState === PURCHASE_STATE.cancelled;
    if (!refunded && data.purchaseState !== PURCHASE_STATE.purchased) {
      throw new Error('Play gave no purchase state.');
    }
    if ((data.productId ?? productId) !== productId) {
      throw notOurPurchase();
    }
    return {
      product: 'lifetime' as const,
      expiresAt: null,
      renews: false,
      refunded,
      test: data.purchaseType === TEST_PURCHASE,
    };
  }

  /** A refunded subscription shows as one that has expired. */
  async function readSubscription(token: string) {
    const { data } = await purchases.subscriptionsv2
      .get({ packageName, token }, await options())
      .catch(asVerdict);
    const state = data.subscriptionState?.replace('SUBSCRIPTION_STATE_', '');
    if (!state) {
      throw new Error('Play gave no subscription state.');
    }
    if (state === 'PENDING') {
      throw stillPending();
    }
    const item = data.lineItems?.find(
      each => each.expiryTime && productOf(each.productId),
    );
    const product = productOf(item?.productId);
    if (!item?.expiryTime || !product) {
      throw notOurPurchase();
    }
    const running = RUNNING.includes(state);
    // Cancelled means that it runs to the end of the period that was paid for.
    const latest =
      running || state === 'CANCELED' ? Infinity : clock().getTime();
    return {
      product,
      expiresAt: new Date(Math.min(Date.parse(item.expiryTime), latest)),
      renews: running && Boolean(item.autoRenewingPlan?.autoRenewEnabled),
      refunded: false,
      test: Boolean(data.testPurchase),
    };
  }

  async function verify(token: string, product: Product): Promise<Purchase> {
    const read = product === 'lifetime' ? readLifetime : readSubscription;
    return { store: 'play', reference: token, ...(await read(token)) };
  }

  return { verify, recheck: known => verify(known.reference, known.product) };
}
