import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithStore } from '../../../test/renderWithStore';
import { newHomePlace } from '../../components/Home';
import { newId } from '../../services/ids';
import { refreshAll, signIn } from '../../store/actions';
import { selectHomeWords } from '../../store/selectors/numbers';
import { HomeScreen } from './HomeScreen';

const mockOpen = jest.fn();
jest.mock('../../hooks/useOpen', () => ({ useOpen: () => mockOpen }));
jest.mock('../../i18n/locale', () => ({ deviceLocale: () => 'en-GB' }));

const holding = input => ({
  op: 'putHolding',
  id: newId(),
  input: { name: 'Savings', currency: 'EUR', ...input },
});
const deposit = holding({ type: 'deposit', manualValue: '12000', rate: '3' });

const inFront = { isFocused: () => true, addListener: () => () => {} };

const home = (frame = null) => (
  <NavigationContext value={inFront}>
    <HomeScreen frame={frame} place={newHomePlace()} />
  </NavigationContext>
);

test('shows the three numbers, and each opens its breakdown', async () => {
  await renderWithStore(home(), {
    settings: { monthlySpending: '1500' },
    writes: [deposit],
  });
  for (const [id, text, breakdown] of [
    ['net-worth', '€12,000.00', 'NetWorthBreakdown'],
    ['monthly-income', '€30.00', 'IncomeBreakdown'],
    ['coverage', '2.0%', 'CoverageBreakdown'],
  ]) {
    expect(screen.getByTestId(id)).toHaveTextContent(text);
    fireEvent.press(screen.getByTestId(id));
    expect(mockOpen).toHaveBeenLastCalledWith({ screen: breakdown });
  }
});

test('with nothing entered, asks for a holding and for spending', async () => {
  await renderWithStore(home());
  expect(screen.getByTestId('coverage')).toHaveTextContent('—');
  fireEvent.press(screen.getByText('Enter monthly spending'));
  expect(mockOpen).toHaveBeenLastCalledWith({ screen: 'Spending' });
  fireEvent.press(screen.getByText('Add your first holding'));
  expect(mockOpen).toHaveBeenLastCalledWith({ screen: 'AddMenu' });
});

test('a holding with no price marks the total and offers the fix', async () => {
  const unpriced = holding({
    type: 'stock',
    market: 'US',
    symbol: 'X',
    quantity: '2',
    name: '{{count}} $t(back)',
  });
  await renderWithStore(home(), { writes: [deposit, unpriced] });
  expect(screen.getByText('Incomplete')).toBeTruthy();
  expect(
    screen.getByText(/\{\{count\}\} \$t\(back\).*not counted/),
  ).toBeTruthy();
  fireEvent.press(screen.getByText('Enter price'));
  expect(mockOpen).toHaveBeenLastCalledWith({
    screen: 'HoldingForm',
    params: { id: unpriced.id, focus: 'price' },
  });
});

test('offline, the numbers stay and the badge shows', async () => {
  const { standIn, store } = await renderWithStore(home(), {
    writes: [deposit],
  });
  standIn.setReachable(false);
  await act(() => store.dispatch(refreshAll()));
  expect(screen.getByTestId('offline-badge')).toBeTruthy();
  expect(screen.getByTestId('net-worth')).toHaveTextContent('€12,000.00');
});

test('shimmers only when nothing was ever cached', async () => {
  const { store } = await renderWithStore(home(), { writes: [deposit] });
  const frame = { userId: newId(), words: selectHomeWords(store.getState()) };

  await renderWithStore(home(), { signedIn: false });
  expect(screen.getAllByTestId('shimmer')).not.toHaveLength(0);

  const { standIn, ...app } = await renderWithStore(home(frame), {
    signedIn: false,
  });
  expect(screen.queryAllByTestId('shimmer')).toHaveLength(0);
  expect(screen.getByTestId('net-worth')).toHaveTextContent('€12,000.00');

  // Nor does another user ever see that frame.
  const other = standIn.openSession('other@example.com');
  standIn.setReachable(false);
  await act(() => app.store.dispatch(signIn(other)));
  expect(screen.queryByTestId('net-worth')).toBeNull();
});

test('a frame from an earlier day does not pass for today', async () => {
  const { store } = await renderWithStore(home(), {
    writes: [deposit],
    now: '2020-11-18T12:00:00Z',
  });
  const words = {
    ...selectHomeWords(store.getState()),
    prices: { today: 'at 9:12', later: 'from 18 Nov' },
  };
  await renderWithStore(home({ userId: newId(), words }), { signedIn: false });
  expect(screen.queryByText(/November/)).toBeNull();
  expect(screen.getByText('from 18 Nov')).toBeTruthy();
});
