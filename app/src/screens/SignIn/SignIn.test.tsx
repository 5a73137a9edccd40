import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithStore } from '../../../test/renderWithStore';
import { STAND_IN_CODE } from '../../../test/standIn/routes';
import { selectSessionStatus } from '../../store/selectors/session';
import { SignIn } from './SignIn';

function submit(field, text, button) {
  fireEvent.changeText(screen.getByTestId(field), text);
  fireEvent.press(screen.getByTestId(button));
}

test('a wrong code is named, and the right one signs in', async () => {
  const { store } = await renderWithStore(<SignIn />, { signedIn: false });
  submit('email', ' Ada@Example.com ', 'send-code');
  await screen.findByText(
    /code for ada@example.com is printed in the terminal/,
  );

  submit('code', '000000', 'verify-code');
  await screen.findByTestId('code-error');
  expect(selectSessionStatus(store.getState())).toBe('signedOut');

  submit('code', STAND_IN_CODE.replace(/^.../, '$& '), 'verify-code');
  await waitFor(() =>
    expect(selectSessionStatus(store.getState())).toBe('signedIn'),
  );
});

test('a mistyped email is marked on its field', async () => {
  await renderWithStore(<SignIn />, { signedIn: false });
  submit('email', 'ada@', 'send-code');
  await screen.findByTestId('email-error');
  expect(screen.queryByTestId('code')).toBeNull();
});

test('with no server, it says so and keeps the email', async () => {
  const { standIn } = await renderWithStore(<SignIn />, { signedIn: false });
  standIn.setReachable(false);
  submit('email', 'ada@example.com', 'send-code');
  await screen.findByText(/The server did not answer/);
  expect(screen.getByDisplayValue('ada@example.com')).toBeTruthy();
});
