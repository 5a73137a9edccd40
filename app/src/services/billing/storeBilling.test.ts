import { waitFor } from '@testing-library/react-native';
import * as store from 'react-native-iap';
import { Unreachable } from '../backend/errors';
import { storeBilling, watchPurchases } from './storeBilling';

// A STAND-IN for the store's library, which needs a phone.
jest.mock('react-native-iap', () => ({
  ErrorCode: jest.requireActual(
    '../../../../node_modules/react-native-iap/src/types',
  ).ErrorCode,
  initConnection: async () => true,
  fetchProducts: async () => [{ displayPrice: '€1' }],
  purchaseUpdatedListener: jest.fn(() => ({ remove() {} })),
  purchaseErrorListener: jest.fn(() => ({ remove() {} })),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(async () => {}),
  getPendingTransactionsIOS: jest.fn(),
}));

const PAID = {
  productId: 'pro_lifetime',
  purchaseToken: 'proof',
  purchaseState: 'purchased',
};
const backend = { request: jest.fn(async () => ({ entitlement: {} })) };

function buy(listener, answer) {
  store.requestPurchase.mockImplementation(async () =>
    listener.mock.lastCall[0](answer),
  );
  return storeBilling(backend).purchase('lifetime');
}

beforeEach(() => jest.clearAllMocks());

it('finishes a purchase that the server has verified', async () => {
  expect(await buy(store.purchaseUpdatedListener, PAID)).toBe('bought');
  expect(store.finishTransaction).toHaveBeenCalledTimes(1);
});

it('sends nothing for a pending or cancelled purchase', async () => {
  const unpaid = { ...PAID, purchaseState: 'pending' };
  expect(await buy(store.purchaseUpdatedListener, unpaid)).toBe('pending');
  expect(
    await buy(store.purchaseErrorListener, { code: 'user-cancelled' }),
  ).toBe('cancelled');
  expect(backend.request).not.toHaveBeenCalled();
});

it('leaves an unverified purchase unfinished, and delivers it at the next launch', async () => {
  backend.request.mockRejectedValueOnce(new Unreachable());
  await expect(buy(store.purchaseUpdatedListener, PAID)).rejects.toThrow(
    'safe with the store',
  );
  expect(store.finishTransaction).not.toHaveBeenCalled();

  store.getPendingTransactionsIOS.mockResolvedValue([PAID]);
  const delivered = jest.fn();
  const stop = watchPurchases(backend, delivered);
  await waitFor(() => expect(delivered).toHaveBeenCalled());
  stop();
  expect(backend.request.mock.lastCall[0].body.move).toBe(false);
  expect(store.finishTransaction).toHaveBeenCalledTimes(1);
});
