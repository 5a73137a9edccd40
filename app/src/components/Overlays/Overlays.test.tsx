import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { renderWithStore } from '../../../test/renderWithStore';
import { useDialog } from '../../hooks/useDialog';
import { useSnackbar } from '../../hooks/useSnackbar';
import { signOut } from '../../store/actions';
import { Overlays } from './Overlays';

const dialog = renderHook(useDialog).result.current;
const snackbar = renderHook(useSnackbar).result.current;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a snackbar stays for five seconds from when it was shown', async () => {
  await renderWithStore(<Overlays />);
  act(() => snackbar.show({ message: 'First' }));
  act(() => jest.advanceTimersByTime(3000));
  act(() => snackbar.show({ message: 'Second' }));
  act(() => jest.advanceTimersByTime(4999));
  expect(screen.getByTestId('snackbar')).toHaveTextContent('Second');
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByTestId('snackbar')).toBeNull();
});

test('a new question answers the open one with no', async () => {
  await renderWithStore(<Overlays />);
  const answers = [];
  for (const title of ['First?', 'Second?']) {
    act(() => {
      answers.push(dialog.confirm({ title, confirmLabel: 'Yes' }));
    });
  }
  fireEvent.press(screen.getByText('Yes'));
  expect(await Promise.all(answers)).toEqual([false, true]);
  expect(screen.queryByTestId('dialog')).toBeNull();
});

test('a question and a snackbar end with the session', async () => {
  const { store } = await renderWithStore(<Overlays />);
  act(() => {
    snackbar.show({ message: 'Wallet deleted' });
    dialog.confirm({ title: 'Delete Savings?', confirmLabel: 'Yes' });
  });
  await act(() => store.dispatch(signOut()));
  expect(screen.queryByText(/Wallet|Savings/)).toBeNull();
});
