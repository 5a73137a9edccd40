import fs from 'node:fs';
import path from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { SetupError } from '../config/config';

/**
 * Keeps a second process out of the embedded database, where two would lose
 * each other's writes. The lock is the system's, so a crash frees it at once.
 * Gives the function that lets go.
 */
export function lockFolder(folder: string): () => void {
  let file: number;
  try {
    fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
    file = fs.openSync(path.join(folder, 'lock'), 'a+');
  } catch (error) {
    throw new SetupError(`Bad setting DATA_DIR: ${(error as Error).message}`);
  }
  if (!tryLock(file)) {
    fs.closeSync(file);
    throw new SetupError(
      `The data folder ${folder} is in use by another server. Stop that one, or set DATA_DIR to another folder.`,
    );
  }
  return () => fs.closeSync(file);
}
