import { sessionSchema } from '@pit/core/schemas/account';
import {
  appleNonceSchema,
  appleSignInSchema,
} from '@pit/core/schemas/appleSignIn';
import { issueNonce, signInWithApple } from '../services/apple/signIn';
import { endpoint } from './endpoint';

export const appleEndpoints = [
  endpoint(
    {
      method: 'post',
      path: '/auth/apple/nonce',
      summary: 'Get the single-use nonce for an Apple sign-in',
      open: true,
      reply: appleNonceSchema,
    },
    ({ context, request }) => issueNonce(context, request.ip ?? ''),
  ),
  endpoint(
    {
      method: 'post',
      path: '/auth/apple',
      summary: 'Exchange Apple’s identity token for a token',
      open: true,
      body: appleSignInSchema,
      reply: sessionSchema,
    },
    ({ context, body, request }) =>
      signInWithApple(context, body, request.ip ?? ''),
  ),
];
