import {
  entitlementReplySchema,
  localPurchaseSchema,
  storePurchaseSchema,
} from '@pit/core/schemas/billing';
import { buyFromStore, buyLocally } from '../services/billing/buy';
import { readEntitlement } from '../services/billing/grants';
import { endpoint } from './endpoint';

export const billingEndpoints = [
  endpoint(
    {
      method: 'get',
      path: '/billing',
      summary: 'Read the purchase that gives Pro now',
      reply: entitlementReplySchema,
    },
    ({ context, caller }) => readEntitlement(context, caller),
  ),
  endpoint(
    {
      method: 'post',
      path: '/billing/local',
      summary: 'Make a test purchase, where billing is local',
      body: localPurchaseSchema,
      reply: entitlementReplySchema,
    },
    ({ context, caller, body }) => buyLocally(context, caller, body.product),
  ),
  endpoint(
    {
      method: 'post',
      path: '/billing/store',
      summary: 'Verify a purchase with its store, and grant what it is worth',
      body: storePurchaseSchema,
      reply: entitlementReplySchema,
    },
    ({ context, caller, body }) => buyFromStore(context, caller, body),
  ),
];
