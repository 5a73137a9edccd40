import type { Session } from '@pit/core/schemas/account';
import type { Write } from '@pit/core/schemas/write';
import type { Extra } from './createStore';
import type { Sessions } from './session/sessions';

const thunk =
  <Result>(run: (sessions: Sessions) => Result) =>
  (_dispatch: unknown, _getState: unknown, extra: Extra) =>
    run(extra.sessions());

/** Resumes the stored session. Resolves once the device has been read. */
export const start = () => thunk(sessions => sessions.start());

export const getBackend = () => thunk(sessions => sessions.backend);

export const signIn = (session: Session, { sample = false } = {}) =>
  thunk(sessions => sessions.signIn(session, sample));

/** The queue stays on the device for this user's next sign-in. */
export const signOut = () => thunk(sessions => sessions.signOut());

/** `pending` means that no reply came; it is then finished in the background. */
export const deleteAccount = () =>
  thunk(async sessions => sessions.user().deleteAccount());

/** Queues all of the writes or none, and resolves once they are durable. */
export const saveWrites = (writes: readonly Write[]) =>
  thunk(async sessions => sessions.user().save(writes));

/** Sends a refused or conflicting change again, over the server's record. */
export const resendChange = (key: string) =>
  thunk(async sessions => sessions.user().resend(key));

export const discardChange = (key: string) =>
  thunk(async sessions => sessions.user().discard(key));

/** Resolves to true when no write is left waiting for the server. */
export const flushQueue = () =>
  thunk(async sessions => (await sessions.current()?.flush()) ?? false);

/** Sends the queue, then fetches changes and prices. Never rejects. */
export const refreshAll = () =>
  thunk(async sessions => sessions.current()?.refresh());
