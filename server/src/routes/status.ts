import { serverInfoSchema, type ServerInfo } from '@pit/core/schemas/account';
import { healthSchema, readHealth } from '../services/health';
import { endpoint } from './endpoint';

export const statusEndpoints = [
  endpoint(
    {
      method: 'get',
      path: '/health',
      summary: 'Check the database, and read the age of each job',
      open: true,
      reply: healthSchema,
    },
    ({ context }) => readHealth(context),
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
