import { serverInfoSchema, sessionSchema } from '@pit/core/schemas/account';
import {
  appleNonceSchema,
  type AppleSignIn,
} from '@pit/core/schemas/appleSignIn';
import type { Backend } from './client';

export const fetchServerInfo = (backend: Backend) =>
  backend.request({
    method: 'GET',
    path: '/server',
    open: true,
    reply: serverInfoSchema,
  });

export const requestCode = (backend: Backend, email: string) =>
  backend.request({
    method: 'POST',
    path: '/auth/code',
    open: true,
    body: { email },
  });

export const verifyCode = (backend: Backend, email: string, code: string) =>
  backend.request({
    method: 'POST',
    path: '/auth/verify',
    open: true,
    body: { email, code },
    reply: sessionSchema,
  });

export const openDemo = (backend: Backend) =>
  backend.request({
    method: 'POST',
    path: '/auth/demo',
    open: true,
    reply: sessionSchema,
  });

export const requestAppleNonce = (backend: Backend) =>
  backend.request({
    method: 'POST',
    path: '/auth/apple/nonce',
    open: true,
    reply: appleNonceSchema,
  });

export const verifyApple = (backend: Backend, body: AppleSignIn) =>
  backend.request({
    method: 'POST',
    path: '/auth/apple',
    open: true,
    body,
    reply: sessionSchema,
  });
