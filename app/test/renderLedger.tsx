import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HoldingDetail } from '../src/screens/HoldingDetail';
import { HoldingForm } from '../src/screens/HoldingForm';
import { Holdings } from '../src/screens/Holdings';
import { Income } from '../src/screens/Income';
import { PaymentForm } from '../src/screens/PaymentForm';
import { UnsavedChanges } from '../src/screens/UnsavedChanges';
import { NOW, renderStack, type StackOptions } from './renderStack';

const SCREENS = {
  Holdings,
  HoldingDetail,
  HoldingForm,
  Income,
  PaymentForm,
  UnsavedChanges,
};

/** Opens one of the screens of holdings and income, which lead to each other. */
export const renderLedger = (
  name: keyof typeof SCREENS,
  options?: StackOptions,
) => renderStack(SCREENS, name, options);

/** Does not wait for the handler, which may itself wait for a dialog. */
export const press = (element: Parameters<typeof fireEvent.press>[0]) =>
  act(async () => {
    fireEvent.press(element);
  });

export const tap = (testID: string) => press(screen.getByTestId(testID));

export const tapText = (text: string) => press(screen.getByText(text));

export async function fill(texts: Record<string, string>) {
  for (const [testID, text] of Object.entries(texts)) {
    await act(async () =>
      fireEvent.changeText(screen.getByTestId(testID), text),
    );
  }
}

/** Saves the open form, and waits until it has closed. */
export async function saveForm() {
  await tap('save');
  await waitFor(() => expect(screen.queryByTestId('save')).toBeNull());
}

export const idOf = (number: number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** The write of a made-up holding: by default, 10 shares at a manual 100 EUR. */
export const held = (number: number, input: object = {}) =>
  ({
    op: 'putHolding',
    id: idOf(number),
    input: {
      type: 'stock',
      market: 'US',
      symbol: `S${number}`,
      name: `Holding ${number}`,
      quantity: '10',
      manualValue: '100',
      currency: 'EUR',
      ...input,
    },
  }) as const;

export const cashHeld = (
  number: number,
  manualValue: string,
  input: object = {},
) => held(number, { type: 'cash', quantity: '1', manualValue, ...input });

export const instrument = (
  symbol: string,
  price: string,
  more: object = {},
) => ({
  market: 'US' as const,
  symbol,
  quote: { price, currency: 'USD' as const, asOf: NOW, fetchedAt: NOW },
  unknown: false,
  dividends: [],
  splits: [],
  eventsFetchedAt: NOW,
  ...more,
});

/** A market with a source for US prices, where 1 USD is 0.9 EUR. */
export const usMarket = (...instruments: ReturnType<typeof instrument>[]) => ({
  quotedMarkets: ['US' as const],
  instruments: Object.fromEntries(
    instruments.map(one => [`US:${one.symbol}`, one]),
  ),
  rates: {
    base: 'USD' as const,
    origin: 'feed' as const,
    fetchedAt: NOW,
    rates: { USD: { rate: '1', asOf: NOW }, EUR: { rate: '0.9', asOf: NOW } },
  },
});
