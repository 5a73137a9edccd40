import type { Asker } from '../../feeds/client';
import type { Context } from '../context';

export const askerOf = (
  { feeds, clock, log, stopping }: Context,
  urgent: boolean,
): Asker => ({ clients: feeds.clients, clock, log, stopping, urgent });
