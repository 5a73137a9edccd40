import { systemClock } from '@pit/core/time/clock';
import { Command } from 'commander';
import { describeRows } from '../services/backup/format';
import { writeBackup } from '../services/backup/write';
import { withDatabase } from './withDatabase';

export const backupCommand = new Command('backup')
  .description('write the whole database to a new file')
  .argument('<file>', 'where to write the backup')
  .action(async (file: string) => {
    const rows = await withDatabase(db => writeBackup(db, file, systemClock()));
    console.log(`Wrote ${file} (${describeRows(rows)}).`);
  });
