import { createHmac } from 'node:crypto';
import type { Context } from './context';

/** Stands for a code, an email or an address where it need not be read back. */
export const keyedHash = ({ identity }: Context, text: string): string =>
  createHmac('sha256', identity.secret).update(`hash:${text}`).digest('hex');
