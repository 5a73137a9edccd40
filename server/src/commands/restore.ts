import { Command } from 'commander';
import { describeRows } from '../services/backup/format';
import { restoreBackup } from '../services/backup/restore';
import { withDatabase } from './withDatabase';

export const restoreCommand = new Command('restore')
  .description('fill the database from a backup; stop every server first')
  .argument('<file>', 'a file that `backup` wrote')
  .option('--replace', 'erase the accounts that the database has now', false)
  .action(async (file: string, options: { replace: boolean }) => {
    const { createdAt, rows } = await withDatabase(db =>
      restoreBackup(db, file, options),
    );
    console.log(
      `Restored the backup of ${createdAt} (${describeRows(rows)}). Everyone must sign in again.`,
    );
  });
