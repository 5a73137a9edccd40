import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import jsrsasign from 'jsrsasign';
import { ecKeys, pemOf, rsaKeys, startLoopback } from './standInParts';

const APP = 'app.example';

interface Sale {
  id: string;
  app: string;
  product: string;
  expires?: string;
  test?: boolean;
  forged?: boolean;
  refunded?: boolean;
  over?: boolean;
}
type Answer = (sale: Sale) => unknown;

/** A made-up root, intermediate and leaf, marked as Apple marks its own. */
function makeChain() {
  const keys = [ecKeys(), ecKeys(), ecKeys()];
  const authority = { extname: 'basicConstraints', cA: true };
  const marker = (end: string) => ({
    extname: `1.2.840.113635.100.6.${end}`,
    extn: '0500',
  });
  const pems = [[authority], [authority, marker('2.1')], [marker('11.1')]].map(
    (ext, level) => {
      const issuer = Math.max(0, level - 1);
      return new jsrsasign.KJUR.asn1.x509.Certificate({
        serial: { int: level + 1 },
        issuer: { str: `/CN=Stand-in ${issuer}` },
        subject: { str: `/CN=Stand-in ${level}` },
        notbefore: '200101000000Z',
        notafter: '491231000000Z',
        sbjpubkey: pemOf(keys[level]!.publicKey),
        ext,
        sigalg: 'SHA256withECDSA',
        cakey: pemOf(keys[issuer]!.privateKey),
      }).getPEM();
    },
  );
  const x5c = pems.map(pem => pem.replace(/-----.*-----|\s/g, '')).reverse();
  const sign = (payload: JWTPayload) =>
    new SignJWT(payload)
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(keys[2]!.privateKey);
  return { root: pems[0]!, sign };
}

/** A STAND-IN for both stores. A test changes a sale to renew or refund it. */
export async function startStoresStandIn() {
  const host = await startLoopback();
  const [chain, forger] = [makeChain(), makeChain()];
  const [apiKey, serviceKey] = [ecKeys(), rsaKeys()];
  const sales = new Map();
  const environmentOf = (sale: Sale) => (sale.test ? 'Sandbox' : 'Production');
  const transactionOf = (sale: Sale, signer = chain) =>
    signer.sign({
      originalTransactionId: sale.id,
      bundleId: sale.app,
      productId: `pro_${sale.product}`,
      environment: environmentOf(sale),
      expiresDate: sale.expires && Date.parse(sale.expires),
      revocationDate: sale.refunded ? 1 : undefined,
    });

  const appStore =
    (answer: Answer): RequestHandler =>
    async ({ params, headers }, response) => {
      await jwtVerify(headers.authorization!.slice(7), apiKey.publicKey);
      response.json(await answer(sales.get(params.id)));
    };
  const play =
    (answer: Answer): RequestHandler =>
    ({ params, headers }, response) => {
      const sale = sales.get(params.id);
      if (headers.authorization !== 'Bearer access') {
        response.sendStatus(401);
      } else if (!sale || sale.forged || sale.app !== params.app) {
        response.status(400).json({ error: { code: 400, message: 'Invalid' } });
      } else {
        response.json(answer(sale));
      }
    };
  const PURCHASES = '/androidpublisher/v3/applications/:app/purchases';

  host.app
    .get(
      '/inApps/v1/transactions/:id',
      appStore(async sale => ({
        signedTransactionInfo: await transactionOf(sale),
      })),
    )
    .get(
      '/inApps/v1/subscriptions/:id',
      appStore(async sale => ({
        data: [
          {
            lastTransactions: [
              {
                originalTransactionId: sale.id,
                status: sale.refunded ? 5 : sale.over ? 2 : 1,
                signedTransactionInfo: await transactionOf(sale),
                signedRenewalInfo: await chain.sign({
                  environment: environmentOf(sale),
                  autoRenewStatus: 1,
                }),
              },
            ],
          },
        ],
      })),
    )
    .post('/token', async ({ body }, response) => {
      await jwtVerify(body.assertion, serviceKey.publicKey);
      response.json({ access_token: 'access', expires_in: 3600 });
    })
    .get(
      `${PURCHASES}/products/pro_lifetime/tokens/:id`,
      play(sale => ({
        purchaseState: sale.refunded ? 1 : 0,
        purchaseType: sale.test ? 0 : undefined,
      })),
    )
    .get(
      `${PURCHASES}/subscriptionsv2/tokens/:id`,
      play(sale => ({
        subscriptionState: `SUBSCRIPTION_STATE_${sale.refunded || sale.over ? 'EXPIRED' : 'ACTIVE'}`,
        testPurchase: sale.test ? {} : undefined,
        lineItems: [
          {
            productId: `pro_${sale.product}`,
            expiryTime: sale.expires,
            autoRenewingPlan: { autoRenewEnabled: true },
          },
        ],
      })),
    );

  return Object.assign(host, {
    /** `body` is what the phone would send to `POST /billing/store`. */
    async sell(store: string, details: Partial<Sale>) {
      const sale = {
        id: randomUUID(),
        app: APP,
        product: 'lifetime',
        ...details,
      };
      sales.set(sale.id, sale);
      const proof =
        store === 'play'
          ? sale.id
          : await transactionOf(sale, sale.forged ? forger : chain);
      return { sale, body: { store, product: sale.product, proof } };
    },
    env: {
      APP_STORE_URL: host.url,
      APP_STORE_SANDBOX_URL: host.url,
      APP_STORE_BUNDLE_ID: APP,
      APP_STORE_APP_ID: '1',
      APP_STORE_ISSUER_ID: 'issuer',
      APP_STORE_KEY_ID: 'key',
      APP_STORE_KEY_FILE: host.file('key.p8', pemOf(apiKey.privateKey)),
      APP_STORE_ROOT_FILES: host.file('root.pem', chain.root),
      PLAY_URL: host.url,
      PLAY_PACKAGE_NAME: APP,
      PLAY_KEY_FILE: host.file(
        'account.json',
        JSON.stringify({
          client_email: 'server@example.com',
          private_key: pemOf(serviceKey.privateKey),
          token_uri: `${host.url}/token`,
        }),
      ),
    },
  });
}
