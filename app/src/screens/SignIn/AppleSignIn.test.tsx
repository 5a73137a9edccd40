import { appleAuth } from '@invertase/react-native-apple-authentication';
import { Refusal } from '@pit/core/refusal';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithStore } from '../../../test/renderWithStore';
import { AppleSignIn } from './AppleSignIn';

// A STAND-IN for Apple's sheet and button, which need a phone.
jest.mock('@invertase/react-native-apple-authentication', () => ({
  AppleButton: Object.assign(
    props => require('react').createElement('AppleButton', props),
    { Style: {}, Type: {} },
  ),
  appleAuth: {
    isSupported: true,
    Operation: {},
    Scope: {},
    performRequest: jest.fn(),
  },
}));

it('sends Apple’s answer with the server’s nonce, and shows a refusal', async () => {
  const answer = { identityToken: 'token', authorizationCode: 'code' };
  appleAuth.performRequest.mockResolvedValue(answer);
  const verify = jest.fn(() => {
    throw new Refusal('unauthorized', 'Not confirmed.');
  });
  await renderWithStore(<AppleSignIn />, {
    signedIn: false,
    routes: {
      'POST /auth/apple/nonce': () => ({ nonce: 'once' }),
      'POST /auth/apple': verify,
    },
  });
  fireEvent.press(screen.getByTestId('apple-sign-in'));
  await screen.findByText('Not confirmed.');
  expect(appleAuth.performRequest.mock.lastCall[0].nonce).toBe('once');
  expect(verify.mock.lastCall[0].body).toEqual({ ...answer, nonce: 'once' });
});
