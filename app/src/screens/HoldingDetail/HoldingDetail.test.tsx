import { screen } from '@testing-library/react-native';
import {
  held,
  idOf,
  instrument,
  renderLedger,
  tap,
  usMarket,
} from '../../../test/renderLedger';

const params = { id: idOf(1) };

test('a split shows a notice, and the gain follows it', async () => {
  const splits = [{ date: '2026-06-10', oldShares: '1', newShares: '4' }];
  await renderLedger('HoldingDetail', {
    params,
    market: usMarket(instrument('S1', '200', { splits })),
    writes: [
      held(1, {
        quantity: '5',
        cost: '400',
        currency: 'USD',
        manualValue: null,
        typedOn: '2026-01-05',
      }),
    ],
  });
  expect(screen.getByTestId('split-notice')).toHaveTextContent(/4 for 1/);
  expect(screen.getByTestId('fact-quantity')).toHaveTextContent(/20 shares/);
  expect(screen.getByTestId('holding-value')).toHaveTextContent('€3,600.00');
  expect(screen.getByTestId('fact-gain')).toHaveTextContent(
    /\+\$2,000.00\+100.0%/,
  );
  expect(screen.queryByTestId('edit-price')).toBeNull();
});

test('it deletes without a swipe, and goes back with an undo on offer', async () => {
  const app = await renderLedger('HoldingDetail', {
    params,
    writes: [held(1)],
  });
  expect(screen.queryByTestId('fact-gain')).toBeNull();
  await tap('delete-holding');
  await tap('dialog-confirm');
  expect(app.route()).toBe('Tabs');
  expect(screen.getByTestId('snackbar')).toHaveTextContent(
    'Holding 1 deletedUndo',
  );
});
