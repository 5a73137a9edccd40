import type { Product } from '@pit/core/schemas/account';
import {
  entitlementReplySchema as reply,
  type StorePurchase,
} from '@pit/core/schemas/billing';
import type { Backend } from './client';

/** The server may wait for the store twice, up to ten seconds each time. */
const VERIFY_TIMEOUT_MS = 30_000;

export const fetchEntitlement = async (backend: Backend) =>
  (await backend.request({ method: 'GET', path: '/billing', reply }))
    .entitlement;

export const buyLocally = (backend: Backend, product: Product) =>
  backend.request({
    method: 'POST',
    path: '/billing/local',
    body: { product },
    reply,
  });

export const verifyPurchase = (backend: Backend, body: StorePurchase) =>
  backend.request({
    method: 'POST',
    path: '/billing/store',
    timeoutMs: VERIFY_TIMEOUT_MS,
    body,
    reply,
  });
