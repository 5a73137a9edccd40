import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderCapture } from '../../../test/renderCapture';
import { fill, held, idOf, tap } from '../../../test/renderLedger';
import { Review } from './Review';

const row = (symbol, more = {}) => ({
  id: idOf(900 + symbol.length),
  type: 'stock',
  market: 'US',
  symbol,
  name: symbol,
  quantity: '14',
  currency: 'USD',
  source: 'screenshot',
  doubts: [],
  ...more,
});
const review = (rows, options = {}) =>
  renderCapture(Review, { params: { rows }, ...options });

async function confirm(app) {
  await tap('confirm-review');
  await waitFor(() => expect(app.route()).toBe('Tabs'));
}

test('a doubt stays marked until its field is corrected', async () => {
  const app = await review([row('KO', { doubts: ['quantity'] })]);
  expect(screen.getByText('May be wrong: quantity')).toBeOnTheScreen();
  await tap('edit-row');
  await fill({ 'row-quantity': '1,250.5' });
  expect(screen.queryByTestId('doubts')).toBeNull();
  await confirm(app);
  expect(app.shown().holdings).toMatchObject([
    { symbol: 'KO', quantity: '1250.5', source: 'screenshot' },
  ]);
});

test.each([
  ['update', ['14']],
  ['add', ['10', '14']],
])(
  'a holding that exists follows the choice "%s"',
  async (choice, quantities) => {
    const app = await review([row('S1')], { writes: [held(1)] });
    expect(screen.getByText('You already hold 10')).toBeOnTheScreen();
    await tap(`choice-${choice}`);
    await confirm(app);
    expect(
      app
        .shown()
        .holdings.map(holding => holding.quantity)
        .sort(),
    ).toEqual(quantities);
  },
);

test('skipping the only row leaves nothing to save', async () => {
  await review([row('S1')], { writes: [held(1)] });
  await tap('choice-skip');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
  expect(screen.getByTestId('confirm-review')).toBeDisabled();
});

test('a row that is no number blocks the save and loses nothing', async () => {
  const app = await review([row('KO')]);
  await tap('edit-row');
  await fill({ 'row-quantity': 'many' });
  await tap('confirm-review');
  expect(screen.getByTestId('row-quantity-error')).toBeOnTheScreen();
  expect([app.route(), app.shown().holdings]).toEqual(['Screen', []]);
});

test('the market and currency of a name follow the symbol that is typed', async () => {
  const unknown = { symbol: undefined, market: undefined, currency: undefined };
  const app = await review([row('Allianz', unknown)]);
  await fill({ 'row-symbol': 'alv.de' });
  await confirm(app);
  expect(app.shown().holdings).toMatchObject([
    { name: 'Allianz', symbol: 'ALV.DE', market: 'EU', currency: 'EUR' },
  ]);
});

test('rows past the free limit open the Paywall, and fewer rows save', async () => {
  const writes = Array.from({ length: 14 }, (_, index) => held(index + 1));
  const app = await review([row('KO'), row('PEP')], { writes });
  await tap('confirm-review');
  expect([app.route(), app.shown().holdings.length]).toEqual(['Paywall', 14]);
  await app.goBack();
  await act(async () => fireEvent.press(screen.getByLabelText('Save PEP')));
  await confirm(app);
  expect(app.shown().holdings).toHaveLength(15);
});

test('leaving a screenshot’s rows asks first', async () => {
  const app = await review([row('KO')]);
  await app.goBack();
  expect(screen.getByTestId('dialog')).toBeOnTheScreen();
  expect(app.route()).toBe('Screen');
});
