import { serverInfoSchema, type ServerInfo } from '@pit/core/schemas/account';
import { endpoint } from './endpoint';

export const statusEndpoints = [
  endpoint(
    { method: 'get', path: '/health', summary: 'Health', open: true },
    async ({ context }) => {
      await context.db.query('SELECT 1');
    },
  ),
  endpoint(
    {
      method: 'get',
      path: '/server',
      summary: 'What this server is set up to do',
      open: true,
      reply: serverInfoSchema,
    },
    ({ context: { config, demoUserId } }): ServerInfo => ({
      codeDelivery: config.SMTP_URL ? 'email' : 'terminal',
      appleSignIn: Boolean(config.APPLE_CLIENT_ID),
      billing: config.BILLING,
      ai: Boolean(config.AI_BASE_URL),
      speech: Boolean(config.SPEECH_BASE_URL),
      demo: Boolean(demoUserId),
    }),
  ),
];
