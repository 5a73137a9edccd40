import { Refusal } from '@pit/core/refusal';
import {
  codeCheckSchema,
  codeRequestSchema,
  deleteAccountSchema,
  type ServerInfo,
  type Session,
} from '@pit/core/schemas/account';
import { parseInput } from '@pit/core/schemas/parse';
import { writeSchema } from '@pit/core/schemas/write';
import { v4 } from 'uuid';
import type { Outgoing } from '../../src/services/backend/transport';
import { standInAccount, type StandInAccount, type World } from './account';
import { standInFamily } from './family';

/** By method and path, such as `GET /family`. Returns a body or throws. */
export type Routes = Record<string, (request: Outgoing) => unknown>;

export const STAND_IN_CODE = '123456';

const SERVER_INFO: ServerInfo = {
  codeDelivery: 'terminal',
  appleSignIn: false,
  billing: 'local',
  ai: false,
  speech: false,
  demo: false,
};

export function standInRoutes(world: World) {
  const accounts = new Map<string, StandInAccount>();
  const tokens = new Map<string | undefined, StandInAccount>();
  const awaitingCode = new Set<string>();

  function accountFor(email: string): StandInAccount {
    const account = accounts.get(email) ?? standInAccount(world, email);
    accounts.set(email, account);
    return account;
  }

  function openSession(email: string): Session {
    const token = v4();
    tokens.set(token, accountFor(email));
    return { token, userId: accountFor(email).id };
  }

  function caller({ token }: Outgoing): StandInAccount {
    const account = tokens.get(token);
    if (!account) {
      throw new Refusal('unauthorized', 'Please sign in again.');
    }
    if (accounts.get(account.email) !== account) {
      throw new Refusal('account_deleted', 'This account has been deleted.');
    }
    return account;
  }

  const family = standInFamily(world, caller);
  const routes: Routes = {
    ...family.routes,
    'GET /health': () => ({}),
    'GET /server': () => SERVER_INFO,
    'POST /auth/code': ({ body }) => {
      awaitingCode.add(parseInput(codeRequestSchema, body).email);
    },
    'POST /auth/verify': ({ body }) => {
      const { email, code } = parseInput(codeCheckSchema, body);
      if (code !== STAND_IN_CODE || !awaitingCode.delete(email)) {
        throw new Refusal('unauthorized', 'That code is wrong or has expired.');
      }
      return openSession(email);
    },
    'POST /auth/sign-out': request => {
      caller(request);
      tokens.delete(request.token);
    },
    'POST /writes': request =>
      caller(request).apply(parseInput(writeSchema, request.body)),
    'GET /sync': request => caller(request).changesSince(request.query?.cursor),
    'GET /market': request => {
      const { instruments, ...rest } = caller(request).portfolio().market;
      return { ...rest, instruments: Object.values(instruments) };
    },
    'GET /holdings': request => {
      const account = caller(request);
      if ((request.query?.userId ?? account.id) !== account.id) {
        throw new Refusal('forbidden', 'That is not available.');
      }
      const { holdings } = account.portfolio();
      return { holdings: holdings.filter(({ deletedAt }) => !deletedAt) };
    },
    'DELETE /account': request => {
      const account = caller(request);
      parseInput(deleteAccountSchema, request.body);
      family.leave(account);
      accounts.delete(account.email);
    },
  };

  return { routes, accountFor, openSession, revokeAll: () => tokens.clear() };
}
