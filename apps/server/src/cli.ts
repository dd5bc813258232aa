import { program } from 'commander';
import { runCreateWorkspace } from './commands/create-workspace';
import { loadEnvironment } from './environment';
import { runEntryPoint } from './startup-error';

program.name('npm run cli --').description('Administers the database in DATABASE_URL.');

program
  .command('create-workspace')
  .description('Create a workspace and its administrator. The password comes from ADMIN_PASSWORD or a prompt.')
  .requiredOption('--name <name>', 'name of the business')
  .requiredOption('--country <code>', 'ISO country code for national phone numbers, such as SA')
  .requiredOption('--admin-email <email>', 'email that the administrator signs in with')
  .requiredOption('--admin-name <name>', 'name that colleagues see')
  .action((options: unknown) => runEntryPoint(() => runCreateWorkspace(options, loadEnvironment())));

await program.parseAsync();
