import { Command } from 'commander';
import dotenv from 'dotenv';
import { backupCommand } from './commands/backup';
import { feedsCheckCommand } from './commands/feedsCheck';
import { restoreCommand } from './commands/restore';
import { demoCommand, serveCommand } from './commands/serve';
import { SetupError } from './config/config';

dotenv.config({ quiet: true });

new Command('passive-income-tracker')
  .addCommand(serveCommand, { isDefault: true })
  .addCommand(demoCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(feedsCheckCommand)
  .parseAsync()
  .catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
