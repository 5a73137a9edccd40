import { screen } from '@testing-library/react-native';
import {
  fill,
  held,
  idOf,
  instrument,
  press,
  renderLedger,
  saveForm,
  tap,
  tapText,
  usMarket,
} from '../../../test/renderLedger';

const dividend = (exDate: string, payDate: string | null) => ({
  exDate,
  payDate,
  amount: '1',
  currency: 'USD',
});

const rent = {
  op: 'putPayment',
  id: idOf(9),
  input: {
    kind: 'rent',
    name: 'Studio',
    amount: '800',
    currency: 'EUR',
    payDate: '2026-10-01',
    recurring: true,
  },
} as const;

const openRow = (index: number) =>
  press(screen.getAllByTestId('payment-row')[index]);

test('dividends say that they are before tax, assumed, announced or estimated', async () => {
  const dividends = [
    dividend('2026-08-10', null),
    dividend('2026-11-25', '2026-12-05'),
  ];
  await renderLedger('Income', {
    market: usMarket(instrument('S1', '100', { dividends })),
    writes: [held(1, { heldSince: '2026-01-05' })],
  });
  expect(screen.getByText(/before tax/)).toBeOnTheScreen();
  expect(screen.getByTestId('payment-row')).toHaveTextContent(
    /\$10.00 · pay date assumed\+€9.00/,
  );

  await tapText('Upcoming');
  const [next, later] = screen.getAllByTestId('upcoming-row');
  expect(next).toHaveTextContent(/announced/);
  expect(later).toHaveTextContent(/estimated/);
});

test('a dividend never repeats, though rent was ticked to', async () => {
  const app = await renderLedger('Income', { writes: [held(1)] });
  await tap('add-income');
  expect(screen.getByTestId('recurring')).toBeChecked();
  await tap('kind-dividend');
  await fill({ amount: '120' });
  await tap('holding');
  await tapText('Holding 1');
  await saveForm();

  expect(app.shown().series).toEqual([]);
  expect(screen.getByTestId('payment-row')).toHaveTextContent(/Holding 1/);
  expect(screen.getByTestId('income-average')).toHaveTextContent('€10.00');
});

test('a refusal by the write rules is shown on its field', async () => {
  await renderLedger('PaymentForm');
  await fill({ amount: '0.001' });
  await tap('save');
  expect(screen.getByTestId('amount-error')).toHaveTextContent(
    'Is less than the smallest unit of EUR',
  );
});

test('removing a recurring entry keeps what was received, with no second question', async () => {
  const app = await renderLedger('Income', { writes: [rent] });
  await openRow(0);
  await tap('scope-series');
  await tap('remove-payment');
  await tap('dialog-confirm');

  expect(app.route()).toBe('Income');
  expect(screen.getAllByTestId('payment-row')).toHaveLength(2);
  expect(screen.getByTestId('income-average')).toHaveTextContent('€0.00');
});

test('the series keeps its own amount when an edited occurrence leads to it', async () => {
  await renderLedger('Income', { writes: [rent] });
  await openRow(0);
  await fill({ amount: '400' });
  await saveForm();
  await openRow(0);
  await tap('scope-series');
  expect(screen.getByTestId('amount')).toHaveDisplayValue('800');
});

test('a hand-entered Payment is removed after a question, and undo brings it back', async () => {
  const input = {
    kind: 'dividend',
    holdingId: idOf(1),
    amount: '120.00',
    currency: 'EUR',
    payDate: '2026-10-01',
  };
  const app = await renderLedger('Income', {
    writes: [held(1), { ...rent, input }],
  });
  await openRow(0);
  await tap('remove-payment');
  await tap('dialog-confirm');
  expect(screen.getByTestId('income-average')).toHaveTextContent('€0.00');

  await tap('snackbar-action');
  await app.flush();
  expect(screen.getByTestId('income-average')).toHaveTextContent('€10.00');
  expect(app.shown().payments.filter(paid => !paid.deletedAt)).toMatchObject([
    input,
  ]);
});

test('removing an automatic Payment says first that there is no undo', async () => {
  await renderLedger('Income', { writes: [rent] });
  await openRow(0);
  await tap('remove-payment');
  expect(screen.getByTestId('dialog')).toHaveTextContent(/There is no undo/);
  await tap('dialog-confirm');
  expect(screen.getAllByTestId('payment-row')).toHaveLength(1);
  expect(screen.queryByTestId('snackbar-action')).toBeNull();
});
