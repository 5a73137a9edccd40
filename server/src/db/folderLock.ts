import path from 'node:path';
import lockfile from 'proper-lockfile';
import { SetupError } from '../config/config';

/**
 * Keeps a second process out of the embedded database, where two would lose
 * each other's writes. Resolves to the function that lets go.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  try {
    return await lockfile.lock(folder, {
      lockfilePath: path.join(folder, 'lock'),
    });
  } catch {
    throw new SetupError(`Another server is using the data folder ${folder}.`);
  }
}
