import { addDays } from '@pit/core/time/calendar';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithStore } from '../../../test/renderWithStore';
import { clock } from '../../services/clock';
import { newId } from '../../services/ids';
import { CoverageScreen, IncomeScreen, NetWorthScreen } from '.';

const mockOpen = jest.fn();
jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({}) }));
jest.mock('../../hooks/useOpen', () => ({ useOpen: () => mockOpen }));
jest.mock('../../i18n/locale', () => ({ deviceLocale: () => 'en-GB' }));

const write = (op, input) => ({
  op,
  id: newId(),
  input: { currency: 'EUR', ...input },
});
const unpriced = write('putHolding', {
  type: 'stock',
  market: 'US',
  symbol: 'X',
  name: 'Unlisted',
  quantity: '1',
});
const account = {
  settings: { monthlySpending: '2000' },
  writes: [
    write('putHolding', {
      type: 'deposit',
      name: 'Savings',
      manualValue: '12000',
      rate: '3',
    }),
    write('putHolding', { type: 'cash', name: 'Wallet', manualValue: '4000' }),
    write('putPayment', {
      kind: 'rent',
      name: 'Flat',
      amount: '800',
      payDate: '2024-01-01',
      recurring: true,
    }),
    unpriced,
  ],
};

const total = () => screen.getByTestId('breakdown-total');

test('net worth lists its parts, and what is left out with the fix', async () => {
  await renderWithStore(<NetWorthScreen />, account);
  expect(total()).toHaveTextContent('€16,000.00');
  // Once by type and once by holding.
  expect(screen.getAllByText('75.0%')).toHaveLength(2);
  fireEvent.press(screen.getByText('Unlisted'));
  expect(mockOpen).toHaveBeenLastCalledWith({
    screen: 'HoldingForm',
    params: { id: unpriced.id, focus: 'price' },
  });
});

test('income names a matured deposit, and the cent lost to rounding', async () => {
  const savings = more =>
    write('putHolding', {
      type: 'deposit',
      name: 'Savings',
      manualValue: '1000',
      rate: '1',
      ...more,
    });
  const maturity = addDays(clock().toISOString().slice(0, 10), -5);
  const matured = savings({ maturity });
  await renderWithStore(<IncomeScreen />, {
    writes: [savings(), savings(), matured],
  });
  expect(total()).toHaveTextContent('€1.67');
  expect(screen.getAllByText('€0.83')).toHaveLength(2);
  expect(screen.getByText('+€0.01')).toBeTruthy();
  expect(screen.getByText(/^Savings matured on /)).toBeTruthy();
  fireEvent.press(screen.getByText('Open'));
  expect(mockOpen).toHaveBeenLastCalledWith({
    screen: 'HoldingDetail',
    params: { id: matured.id },
  });
});

test('income lists each source', async () => {
  await renderWithStore(<IncomeScreen />, account);
  expect(total()).toHaveTextContent('€830.00');
  expect(screen.getByRole('button', { name: /Flat/ })).toHaveTextContent(
    /€800.00/,
  );
  expect(screen.getByRole('button', { name: /Savings/ })).toHaveTextContent(
    /€30.00/,
  );
});

test('coverage says what each source covers, and the way to the next milestone', async () => {
  await renderWithStore(<CoverageScreen />, account);
  expect(total()).toHaveTextContent('41.5%');
  expect(screen.getByText('covers 40.0%')).toBeTruthy();
  expect(screen.getByText('covers 1.5%')).toBeTruthy();
  expect(screen.getByLabelText('25%, reached')).toBeTruthy();
  expect(
    screen.getByText('€170.00 more a month takes you to 50%'),
  ).toBeTruthy();
});

test('coverage without spending asks for it', async () => {
  await renderWithStore(<CoverageScreen />);
  expect(total()).toHaveTextContent('—');
  fireEvent.press(screen.getByLabelText('Edit monthly spending'));
  expect(mockOpen).toHaveBeenLastCalledWith({ screen: 'Spending' });
});
