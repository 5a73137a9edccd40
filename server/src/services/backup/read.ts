import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { SetupError } from '../../config/config';
import {
  BACKUP_VERSION,
  headerSchema,
  markerSchema,
  type RowCounts,
} from './format';

export type BackupPart =
  | { createdAt: string; migrations: string[] }
  | { table: string; batch: string }
  | { rows: RowCounts };

const foreign = () =>
  new SetupError(
    'This is not a backup of this server. A user’s JSON export is restored from Settings in the app.',
  );
const truncated = () =>
  new SetupError('The backup is incomplete: it was cut off before its end.');
export const damaged = () =>
  new SetupError('The backup was edited or damaged.');
export const newer = () =>
  new SetupError(
    'A newer release wrote this backup. Upgrade the server to restore it.',
  );

async function* linesOf(file: string) {
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  try {
    yield* createInterface({ input });
  } catch (error) {
    const { code, syscall, message } = error as NodeJS.ErrnoException;
    if (syscall) {
      throw new SetupError(`Cannot read the backup: ${message}`);
    }
    if (code === 'Z_BUF_ERROR') {
      throw truncated();
    }
    throw message === 'incorrect header check' ? foreign() : damaged();
  } finally {
    input.destroy();
  }
}

function jsonOf(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

/** The parts of a backup in order. It throws unless the file is whole. */
export async function* readBackup(file: string): AsyncGenerator<BackupPart> {
  const digest = createHash('sha256');
  let table: string | undefined;
  let state: 'header' | 'body' | 'end' = 'header';
  for await (const line of linesOf(file)) {
    if (state === 'header') {
      const header = headerSchema.safeParse(jsonOf(line)).data;
      if (!header || header.version > BACKUP_VERSION) {
        throw header ? newer() : foreign();
      }
      state = 'body';
      yield header;
    } else if (state === 'body' && table && line.startsWith('[')) {
      yield { table, batch: line };
    } else {
      const marker = markerSchema.safeParse(jsonOf(line)).data;
      if (!marker || state === 'end') {
        throw damaged();
      }
      if ('table' in marker) {
        table = marker.table;
      } else if (marker.sha256 === digest.copy().digest('hex')) {
        state = 'end';
        yield { rows: marker.rows };
      } else {
        throw damaged();
      }
    }
    digest.update(line);
  }
  if (state !== 'end') {
    throw truncated();
  }
}
