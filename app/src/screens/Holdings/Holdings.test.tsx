import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  cashHeld,
  fill,
  held,
  idOf,
  instrument,
  press,
  renderLedger,
  saveForm,
  tap,
  usMarket,
} from '../../../test/renderLedger';

const rows = () => screen.getAllByTestId('holding-row');
const total = () => screen.getByTestId('holdings-total');

const askToDelete = () =>
  act(async () => {
    fireEvent(rows()[0], 'accessibilityAction');
  });

test('shares are of the converted values', async () => {
  await renderLedger('Holdings', {
    market: usMarket(instrument('S1', '100')),
    writes: [held(1, { manualValue: null }), cashHeld(2, '1000')],
  });
  expect(total()).toHaveTextContent('€1,900.00');
  expect(rows()[0]).toHaveTextContent(/USD.*10 shares.*€900.00.*47.4%/);
  expect(rows()[1]).toHaveTextContent(/€1,000.00.*52.6%/);
  expect(screen.getByText('1 of 15 free slots used')).toBeOnTheScreen();
});

test('a row with no price or rate is left out, and offers the fix', async () => {
  await renderLedger('Holdings', {
    writes: [
      held(1, { manualValue: null }),
      cashHeld(2, '8000', { currency: 'HKD' }),
    ],
  });
  expect(screen.getByTestId('holdings-incomplete')).toHaveTextContent(
    /2 holdings/,
  );
  expect(rows()[1]).toHaveTextContent(/HK\$8,000.00 · no exchange rate/);

  await press(screen.getByText('Set price'));
  await fill({ price: '7' });
  await saveForm();
  expect(total()).toHaveTextContent('€70.00');
});

test('"entered by mistake" takes the Payments along, and undo restores both', async () => {
  const deposit = { type: 'deposit', rate: '3', heldSince: '2026-10-15' };
  const app = await renderLedger('Holdings', {
    writes: [cashHeld(1, '12000', deposit)],
  });
  const paid = () => app.shown().payments.filter(({ deletedAt }) => !deletedAt);

  await askToDelete();
  await tap('dialog-cancel');
  expect(total()).toHaveTextContent('€12,000.00');

  await askToDelete();
  await tap('mistake');
  await tap('dialog-confirm');
  expect(total()).toHaveTextContent('€0.00');
  expect(paid()).toEqual([]);

  await tap('snackbar-action');
  expect(total()).toHaveTextContent('€12,000.00');
  expect(paid()).toMatchObject([{ holdingId: idOf(1), amount: '30.00' }]);
});

test('of 2,000 holdings only those in sight are drawn', async () => {
  const writes = Array.from({ length: 2000 }, (_, index) =>
    cashHeld(index + 1, '1'),
  );
  await renderLedger('Holdings', { writes });
  expect(total()).toHaveTextContent('€2,000.00');
  expect(rows().length).toBeLessThan(80);
});

test('a manual price of an earlier year shows its year', async () => {
  await renderLedger('Holdings', {
    writes: [held(1, { manualValueOn: '2025-11-17' })],
  });
  expect(screen.getByTestId('holding-row')).toHaveTextContent(
    /your price of Nov 17, 2025/,
  );
});
