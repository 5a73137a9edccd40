import { Refusal } from '@pit/core/refusal';
import type { Session } from '@pit/core/schemas/account';
import { revokeToken } from '../../services/backend/calls';
import { createBackend, type Bearer } from '../../services/backend/client';
import { oneAtATime } from '../../services/oneAtATime';
import { StorageFailure } from '../../services/storage/keyValue';
import { queueKey } from '../queue/storedQueue';
import type { Services } from '../services';
import { offlineChanged } from '../slices/device';
import { sessionEnded, sessionOpened, type EndReason } from '../slices/session';
import type { StateStore } from '../state';
import { bearerOf } from './bearer';
import {
  readRecord,
  removeUser,
  SESSION_KEY,
  writeRecord,
  type SessionRecord,
} from './record';
import { openScope, signedOut } from './scope';
import { openUserSession, type UserSession } from './userSession';

const isGone = (error: unknown) =>
  error instanceof Refusal && error.code === 'account_deleted';

/** Opens and ends the one signed-in session. */
export function createSessions(
  store: StateStore,
  services: Services,
  onEnded: () => void,
) {
  const { transport, storage, keychain, frameSlot } = services;
  const inTurn = oneAtATime();
  let current: (UserSession & { bearer: Bearer }) | undefined;

  const backendFor = (bearer: () => Bearer | undefined) =>
    createBackend({
      transport,
      bearer,
      onContact: answered => store.dispatch(offlineChanged(!answered)),
    });

  function open(record: SessionRecord) {
    const { userId, sample, deleting } = record;
    const endThis = (reason: EndReason) =>
      inTurn(async () => (current?.scope === scope ? end(reason) : undefined));
    const bearer = bearerOf(keychain, userId, refusal =>
      endThis(isGone(refusal) ? 'deleted' : 'expired'),
    );
    const backend = backendFor(() => bearer);
    const scope = openScope(store, services, userId, backend);
    store.dispatch(sessionOpened({ userId, sample, deleting }));
    const wipe = () => endThis('deleted');
    current = { ...openUserSession(scope, record, wipe), bearer };
  }

  async function close(reason: EndReason | null) {
    const closed = current?.scope.close();
    current = undefined;
    store.dispatch(sessionEnded(reason));
    onEnded();
    await closed;
  }

  async function end(reason: EndReason) {
    const record = current?.record;
    if (record) {
      await close(reason);
      await removeUser(services, record, reason);
    }
  }

  async function launch() {
    const record = await readRecord(storage).catch(() => undefined);
    if (record && !record.ending) {
      return open(record);
    }
    store.dispatch(sessionEnded(null));
    await (record?.ending
      ? removeUser(services, record, record.ending)
      : frameSlot.clear().catch(() => {}));
  }

  async function followOtherTab() {
    const record = await readRecord(storage);
    const userId = record?.ending ? undefined : record?.userId;
    if (current && current.record.userId !== userId) {
      await close(record?.ending ?? 'signOut');
    }
    if (record && userId && !current) {
      open(record);
    }
  }

  async function signIn(session: Session, sample: boolean) {
    await end('signOut');
    const record = { userId: session.userId, sample, deleting: false };
    try {
      await keychain.write(session);
      await writeRecord(storage, record);
    } catch {
      throw new StorageFailure();
    }
    open(record);
  }

  /** The device is cleared first, so that leaving needs no server. */
  async function signOut() {
    const leaving = current;
    if (!leaving) {
      return;
    }
    // Read now, while the keychain still has it.
    await leaving.bearer.token().catch(() => {});
    await inTurn(() => end('signOut'));
    await revokeToken(leaving.scope.backend).catch(async error => {
      if (isGone(error)) {
        await storage.removeMany([queueKey(leaving.record.userId)]);
      }
    });
  }

  return {
    backend: backendFor(() => current?.bearer),
    current: () => current,
    user(): UserSession {
      if (!current) {
        throw signedOut();
      }
      return current;
    },
    async start() {
      storage.watch?.(keys => {
        current?.storageChanged(keys);
        if (keys.includes(SESSION_KEY)) {
          inTurn(followOtherTab).catch(() => {});
        }
      });
      await inTurn(launch);
      await current?.loaded;
    },
    signIn: (session: Session, sample: boolean) =>
      inTurn(() => signIn(session, sample)),
    signOut,
  };
}

export type Sessions = ReturnType<typeof createSessions>;
