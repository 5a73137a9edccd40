import { Refusal } from '@pit/core/refusal';
import {
  codeCheckSchema,
  codeRequestSchema,
  sessionSchema,
} from '@pit/core/schemas/account';
import { z } from 'zod';
import { closeSession, openSession } from '../services/sessions';
import { checkCode, sendCode } from '../services/signInCodes';
import { endpoint } from './endpoint';

export const authEndpoints = [
  endpoint(
    {
      method: 'post',
      path: '/auth/code',
      summary: 'Send a sign-in code',
      open: true,
      body: codeRequestSchema,
    },
    ({ context, body, request }) =>
      sendCode(context, body.email, request.ip ?? ''),
  ),
  endpoint(
    {
      method: 'post',
      path: '/auth/verify',
      summary: 'Exchange a sign-in code for a token',
      open: true,
      body: codeCheckSchema,
      reply: sessionSchema,
    },
    ({ context, body, request }) => checkCode(context, body, request.ip ?? ''),
  ),
  endpoint(
    {
      method: 'post',
      path: '/auth/demo',
      summary: 'Open the sample account of a demo server',
      open: true,
      reply: sessionSchema,
    },
    async ({ context }) => {
      const user = await context.db.models.User.findByPk(context.demoUserId);
      if (!user) {
        throw new Refusal(
          'not_found',
          'There is no sample account. Start the demo again to get one.',
        );
      }
      return openSession(context, user.id);
    },
  ),
  endpoint(
    {
      method: 'post',
      path: '/auth/sign-out',
      summary: 'Revoke this token, or all of the user’s',
      body: z.object({ everywhere: z.boolean().default(false) }),
    },
    ({ context, caller, body }) =>
      closeSession(context, caller, body.everywhere),
  ),
];
