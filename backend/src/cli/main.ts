import { Command } from 'commander';
import { readSettings } from '../core/settings';
import { StartupError } from '../core/startupError';
import { serve } from './serve';

const program = new Command('charity-running-tracker').description(
  'The Charity Running Tracker server, with the web app and the back office.',
);

program
  .command('start', { isDefault: true })
  .description('start the server (the default)')
  .action(() => serve(readSettings(process.env)));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  program.error(error.message);
}
