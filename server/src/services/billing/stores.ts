import { Refusal } from '@pit/core/refusal';
import type { StorePurchase } from '@pit/core/schemas/billing';
import { hasAppStore, hasPlay } from '../../config/stores';
import { perServer, type Context } from '../context';
import { describeError } from '../log';
import type { Purchase, Store } from './purchase';

export type StoreName = StorePurchase['store'];

/** The stores that are set up. Each one's library loads on first use. */
const openersOf = perServer(context => {
  const { config } = context;
  const openers = new Map<StoreName, () => Promise<Store>>();
  const add = (name: StoreName, open: () => Promise<Store>) => {
    let store: Promise<Store> | undefined;
    openers.set(name, () => (store ??= open()));
  };
  if (hasAppStore(config)) {
    add('app-store', async () =>
      (await import('./appStore')).openAppStore(config),
    );
  }
  if (hasPlay(config)) {
    add('play', async () =>
      (await import('./play')).openPlay(config, context.clock),
    );
  }
  return openers;
});

export const storesSetUp = (context: Context) => [...openersOf(context).keys()];

/** Anything but the store's verdict is refused as `upstream`: try again. */
export async function askStore(
  context: Context,
  name: StoreName,
  ask: (store: Store) => Promise<Purchase>,
): Promise<Purchase> {
  const open = openersOf(context).get(name);
  if (!open) {
    throw new Refusal(
      'unavailable',
      'This server is not set up for purchases from that store.',
    );
  }
  try {
    return await ask(await open());
  } catch (error) {
    if (error instanceof Refusal) {
      throw error;
    }
    context.log.warn(
      { store: name, ...describeError(error) },
      'A store failed',
    );
    throw new Refusal(
      'upstream',
      'The store could not confirm the purchase just now. It is not lost: restore it later.',
    );
  }
}
