import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { productOf } from '@pit/core/schemas/billing';
import type { AppStoreSettings } from '../../config/stores';
import {
  notOurPurchase,
  STORE_TIMEOUT_MS,
  type Purchase,
  type Store,
} from './purchase';

/** Never the library's Xcode or local environment, which check no signature. */
function openEnvironment(settings: AppStoreSettings, test: boolean) {
  const environment = test ? Environment.SANDBOX : Environment.PRODUCTION;
  const address = test
    ? settings.APP_STORE_SANDBOX_URL
    : settings.APP_STORE_URL;

  /** Calls the operator's address in place of the library's own. */
  class Client extends AppStoreServerAPIClient {
    protected override async makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      _body: unknown,
      headers: Record<string, string>,
    ) {
      const response = await fetch(new URL(`${path}?${query}`, address), {
        method,
        headers,
        signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
      });
      // The library reads only what its own kind of response shares with this.
      return response as never;
    }
  }

  return {
    test,
    client: new Client(
      settings.APP_STORE_KEY_FILE.export({
        type: 'pkcs8',
        format: 'pem',
      }).toString(),
      settings.APP_STORE_KEY_ID,
      settings.APP_STORE_ISSUER_ID,
      settings.APP_STORE_BUNDLE_ID,
      environment,
    ),
    // No online check of certificates: the API is asked about every purchase.
    verifier: new SignedDataVerifier(
      settings.APP_STORE_ROOT_FILES,
      false,
      environment,
      settings.APP_STORE_BUNDLE_ID,
      Number(settings.APP_STORE_APP_ID),
    ),
  };
}
type Side = ReturnType<typeof openEnvironment>;

function purchaseOf(
  { test }: Side,
  transaction: JWSTransactionDecodedPayload,
): Purchase {
  const { originalTransactionId, expiresDate, revocationDate } = transaction;
  const product = productOf(transaction.productId);
  if (
    !product ||
    !originalTransactionId ||
    (product !== 'lifetime' && !expiresDate)
  ) {
    throw notOurPurchase();
  }
  return {
    store: 'app-store',
    reference: originalTransactionId,
    product,
    expiresAt: expiresDate ? new Date(expiresDate) : null,
    renews: false,
    refunded: revocationDate !== undefined,
    test,
  };
}

async function readLifetime(side: Side, reference: string) {
  const { signedTransactionInfo = '' } =
    await side.client.getTransactionInfo(reference);
  return purchaseOf(
    side,
    await side.verifier.verifyAndDecodeTransaction(signedTransactionInfo),
  );
}

async function readSubscription(side: Side, reference: string) {
  const { data = [] } = await side.client.getAllSubscriptionStatuses(reference);
  const latest = data
    .flatMap(group => group.lastTransactions ?? [])
    .find(each => each.originalTransactionId === reference);
  if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) {
    throw notOurPurchase();
  }
  const purchase = purchaseOf(
    side,
    await side.verifier.verifyAndDecodeTransaction(
      latest.signedTransactionInfo,
    ),
  );
  const { autoRenewStatus, gracePeriodExpiresDate } =
    await side.verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
  const inGrace = latest.status === Status.BILLING_GRACE_PERIOD;
  return {
    ...purchase,
    ...(inGrace &&
      gracePeriodExpiresDate && {
        expiresAt: new Date(gracePeriodExpiresDate),
      }),
    renews:
      (inGrace || latest.status === Status.ACTIVE) &&
      autoRenewStatus === AutoRenewStatus.ON,
    refunded: purchase.refunded || latest.status === Status.REVOKED,
  };
}

const UNKNOWN_TRANSACTION: unknown[] = [
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];

export function openAppStore(settings: AppStoreSettings): Store {
  const production = openEnvironment(settings, false);
  const sandbox = openEnvironment(settings, true);

  async function recheck({ test, product, reference }: Purchase) {
    const read = product === 'lifetime' ? readLifetime : readSubscription;
    try {
      return await read(test ? sandbox : production, reference);
    } catch (error) {
      throw error instanceof APIException &&
        UNKNOWN_TRANSACTION.includes(error.apiError)
        ? notOurPurchase()
        : error;
    }
  }

  async function decode(proof: string, side = production): Promise<Purchase> {
    try {
      return purchaseOf(
        side,
        await side.verifier.verifyAndDecodeTransaction(proof),
      );
    } catch (error) {
      if (
        side === production &&
        error instanceof VerificationException &&
        error.status === VerificationStatus.INVALID_ENVIRONMENT
      ) {
        return decode(proof, sandbox);
      }
      throw notOurPurchase();
    }
  }

  // A signed transaction stays valid after a refund, so it only names one.
  return { recheck, verify: async proof => recheck(await decode(proof)) };
}
