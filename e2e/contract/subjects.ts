import { createBackend } from '../../app/src/services/backend/client';
import { requestCode, verifyCode } from '../../app/src/services/backend/signIn';
import {
  httpTransport,
  type Transport,
} from '../../app/src/services/backend/transport';
import { STAND_IN_CODE } from '../../app/test/standIn/routes';
import { standInBackend } from '../../app/test/standIn/standInBackend';
import { startTestServer } from '../../server/test/testServer';

const NOW = '2026-03-15T12:00:00Z';

/** A backend as the app's own client sees it. */
function subjectOf(
  transport: Transport,
  codeFor: (email: string) => string,
  stop: () => unknown,
) {
  const guest = createBackend({ transport });
  async function signIn(email: string) {
    await requestCode(guest, email);
    const { token, userId } = await verifyCode(guest, email, codeFor(email));
    const bearer = { token: async () => token, rejected: async () => {} };
    return {
      userId,
      backend: createBackend({ transport, bearer: () => bearer }),
    };
  }
  return { guest, codeFor, signIn, stop };
}

export type Subject = ReturnType<typeof subjectOf>;

export const BACKENDS = [
  {
    name: 'the real server',
    async open() {
      const server = await startTestServer({ now: NOW });
      const codeFor = (email: string) => server.codeFor(email) ?? '';
      return subjectOf(httpTransport(server.url), codeFor, server.stop);
    },
  },
  {
    name: 'the stand-in',
    async open() {
      const { transport } = standInBackend({ clock: () => new Date(NOW) });
      return subjectOf(
        transport,
        () => STAND_IN_CODE,
        () => {},
      );
    },
  },
];
