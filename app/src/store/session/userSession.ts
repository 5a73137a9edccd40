import type { Write } from '@pit/core/schemas/write';
import { isStuck, nextToSend } from '../queue/entry';
import { openQueue } from '../queue/openQueue';
import { sendQueue } from '../queue/sendQueue';
import { queueKey } from '../queue/storedQueue';
import { offlineChanged } from '../slices/device';
import { openSync } from '../sync/openSync';
import { watchPrices } from '../sync/prices';
import { openDeletion } from './deletion';
import { keepFrame } from './keepFrame';
import { keepTime } from './keepTime';
import type { SessionRecord } from './record';
import { retrying } from './retrying';
import type { Scope } from './scope';

const RECHECK_MS = 2000;

/** Loads one user's data and decides when to talk to the server. */
export function openUserSession(
  scope: Scope,
  record: SessionRecord,
  wipe: () => Promise<void>,
) {
  const { services, getState } = scope;
  const queue = openQueue(scope);
  const copy = openSync(scope, queue);
  const deletion = openDeletion(scope, record, wipe);
  const prices = watchPrices(scope, () => sync());
  const frameKept = keepFrame(scope);
  const catchUpTime = keepTime(scope, refresh);
  const loaded = Promise.allSettled([queue.load(), copy.load()]);

  const send = retrying(scope, async timeoutMs => {
    await loaded;
    await queue.load();
    let answered = false;
    try {
      await sendQueue(scope, queue, timeoutMs, ({ write }) => {
        answered = true;
        if (write.op === 'putHolding' && write.input.symbol) {
          prices.expectSoon();
        }
      });
    } finally {
      if (answered) {
        void sync();
      }
    }
  });

  const sync = retrying(scope, async timeoutMs => {
    await loaded;
    const wasWaiting = nextToSend(queue.entries());
    let marketDue = await copy.pull(timeoutMs);
    if (marketDue && (await prices.ask())) {
      marketDue = await copy.pull(timeoutMs);
    }
    prices.synced(marketDue);
    // An upgrade may have released writes that the free limit had refused.
    if (!wasWaiting && nextToSend(queue.entries())) {
      void send();
    }
  });

  async function refresh() {
    await loaded;
    if (getState().session.deleting) {
      await deletion.finish();
      return;
    }
    // Side by side, so that a write which keeps failing holds up no reading.
    const hadWrites = nextToSend(queue.entries());
    await Promise.all([send(), sync()]);
    if (hadWrites && !getState().device.offline) {
      await sync();
    }
  }

  async function change(commit: () => Promise<unknown>) {
    await loaded;
    catchUpTime();
    await commit();
    await frameKept();
    void send();
  }

  /** An accepted write that the other tab dropped must be in this copy first. */
  async function followOtherTab() {
    const kept = new Set((await queue.peek()).map(({ id }) => id));
    if (queue.entries().some(entry => !isStuck(entry) && !kept.has(entry.id))) {
      await sync();
    }
    await queue.load();
  }

  scope.onClose(
    services.watchDevice(event => {
      catchUpTime();
      if (event === 'disconnected') {
        scope.dispatch(offlineChanged(true));
      }
      // Also with no connection: a server on this machine still answers.
      void refresh();
    }),
  );
  // Any feature's request may raise the badge; a sync finds when to lower it.
  let wasOffline = getState().device.offline;
  scope.subscribe(({ device: { offline } }) => {
    if (offline && !wasOffline) {
      scope.after(RECHECK_MS, () => getState().device.offline && sync());
    }
    wasOffline = offline;
  });
  void refresh();

  return {
    scope,
    record,
    loaded,
    save: (writes: readonly Write[]) => change(() => queue.save(writes)),
    discard: (key: string) => change(() => queue.discard(key)),
    resend: (key: string) => change(() => queue.resend(key)),
    flush: send,
    refresh() {
      catchUpTime();
      prices.allowAsking();
      return refresh();
    },
    deleteAccount: deletion.begin,
    storageChanged(keys: string[]) {
      if (keys.includes(queueKey(scope.userId))) {
        followOtherTab().catch(() => {});
      }
    },
  };
}

export type UserSession = ReturnType<typeof openUserSession>;
