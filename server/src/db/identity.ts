import { createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import type { Database } from './database';

/** Made once for a database and shared by every instance on it. */
export interface Identity {
  /** Tells this database's sync cursors from those of any other. */
  epoch: string;
  /** Signs tokens and keys the hashes of codes. */
  secret: KeyObject;
}

export async function loadIdentity(
  db: Database,
  configuredSecret: string | undefined,
): Promise<Identity> {
  const [row] = await db.query<{ epoch: string; secret: string }>(
    `INSERT INTO server_identity (epoch, secret) VALUES ($1, $2)
     ON CONFLICT (only_row) DO UPDATE SET only_row = true
     RETURNING epoch, secret`,
    [randomBytes(4).toString('hex'), randomBytes(32).toString('hex')],
  );
  if (!row) {
    throw new Error('The database returned no identity.');
  }
  return {
    epoch: row.epoch,
    secret: createSecretKey(configuredSecret ?? row.secret, 'utf8'),
  };
}
