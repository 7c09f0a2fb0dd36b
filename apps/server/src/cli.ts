import { Command } from 'commander';

import { registerAccountCommands } from './commands/account-commands';
import { registerCheckConfigCommand } from './commands/check-config-command';
import { withDatabase } from './commands/command-database';
import { registerImportCommand } from './commands/import-command';
import { registerUploadVideosCommand } from './commands/upload-videos-command';
import { exitWithError, loadEnvironmentFile } from './process';

loadEnvironmentFile();

const program = new Command('npm run cli --').showHelpAfterError();
program
  .command('migrate')
  .description('bring the database at DATABASE_URL up to date')
  .action(() => withDatabase(() => console.log('The database is up to date.')));
registerAccountCommands(program);
registerCheckConfigCommand(program);
registerImportCommand(program);
registerUploadVideosCommand(program);

await program.parseAsync().catch(exitWithError);
