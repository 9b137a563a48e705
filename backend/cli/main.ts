import { Command } from 'commander';
import { description, version } from '../../package.json';
import { addSupervisor, newEpoch } from './accounts';
import { backup, restore } from './backups';
import { describeFailure } from './failure';
import { serve } from './serve';
import { dataOption, parsePath, serveOptions } from './settings';

// Whatever the command creates is private to its owner.
process.umask(0o077);

const patrol = new Command('patrol')
  .description(description)
  .version(version)
  .showHelpAfterError('Add --help for the usage.')
  .addHelpText('afterAll', '\nSet DATABASE_URL to use PostgreSQL instead of SQLite.');

const serveCommand = patrol.command('serve').description('serve the API and the web app');
for (const option of serveOptions()) serveCommand.addOption(option);
serveCommand.action(serve);

patrol
  .command('add-supervisor')
  .description(
    'create a supervisor, or reset the account with that address; the server may be running',
  )
  .requiredOption('--email <address>', 'the address to sign in with')
  .requiredOption('--name <name>', 'the name that others see')
  .option('--password-stdin', 'read the password from standard input instead of generating one')
  .addOption(dataOption())
  .action(addSupervisor);

patrol
  .command('backup')
  .description('copy the database and the photos; the server may be running')
  .argument('<target>', 'a new or empty folder', parsePath)
  .addOption(dataOption())
  .option('--link-from <backups...>', 'share photo files with these, where they are on one disk')
  .action(backup);

patrol
  .command('restore')
  .description('put a backup in place; the server must be stopped')
  .argument('<source>', 'a folder that "patrol backup" wrote', parsePath)
  .addOption(dataOption())
  .option('--replace', 'set aside the data that is there now')
  .action(restore);

patrol
  .command('new-epoch')
  .description('after a restore by other means: sign everyone out, and have phones send again')
  .addOption(dataOption())
  .action(newEpoch);

patrol.parseAsync().catch((error: unknown) => {
  console.error(`patrol: ${describeFailure(error)}`);
  process.exitCode = 1;
});
