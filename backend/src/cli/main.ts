#!/usr/bin/env node
import { Command } from 'commander';
import { DrizzleQueryError } from 'drizzle-orm';
import manifest from '../../package.json';
import { readSettings } from '../core/settings';
import { StartupError } from '../core/startupError';
import { DatabaseStopped } from '../db/errors';
import { openDatabase } from '../db/open';
import { backUp, restore } from './backups';
import { serve } from './serve';
import { verifyCommand } from './verify';

const SETTINGS_HELP = `
Settings are environment variables. With none, the server runs in local mode.
  PORT, HOST      where to listen (3000, 127.0.0.1)
  DATA_DIR        the folder of the embedded database (.data)
  DATABASE_URL    use PostgreSQL instead
  SMTP_URL        mail sign-in codes instead of printing them, and leave local mode
  ADMIN_EMAILS    the operators (admin@example.com in local mode)
  NODE_ENV        "production" requires the three above
The others are in docs/operating.md.`;

const settings = () => readSettings(process.env);

const program = new Command('charity-running-tracker')
  .description('Start the Charity Running Tracker server, with the web app and the back office.')
  .version(manifest.version)
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError('Add --help to see the commands.');

program
  .command('start', { isDefault: true })
  .description('start the server (the default)')
  .action(async () => serve(settings(), await openDatabase(settings())));

program
  .command('demo')
  .description('start it on a separate database that holds a sample community')
  .action(async () =>
    (await import('./demo')).serveDemo(readSettings({ ...process.env, SMTP_URL: undefined })),
  );

program
  .command('backup')
  .description('write the whole database, with its files, to one new file')
  .argument('<file>', 'such as backup.jsonl.gz')
  .action((file: string) => backUp(settings(), file));

program
  .command('restore')
  .description('fill a new database, embedded or PostgreSQL, from a backup')
  .argument('<file>', 'a file written by "backup"')
  .action((file: string) => restore(settings(), file));

program
  .command('verify-donations')
  .description("redo a server's published sums, and check its proofs and its chain of statements")
  .argument('<url>', 'any address of the site')
  .option('--seen <hash>', 'the hash of a statement noted earlier, which must still be in the chain')
  .action(async (url: string, { seen }: { seen?: string }) => {
    const { exitCode, output } = await verifyCommand(url, seen);
    console.log(output);
    process.exitCode = exitCode;
  });

/** What to tell the operator, where a stack trace would not help. */
function plainReason(error: unknown): string | undefined {
  if (error instanceof DrizzleQueryError) return `The database refused: ${error.cause?.message}`;
  if (error instanceof DatabaseStopped) return error.message;
  // The system's own errors, such as a folder that cannot be written, name their path.
  if (error instanceof StartupError || (error instanceof Error && 'syscall' in error)) return error.message;
  return undefined;
}

try {
  await program.parseAsync();
} catch (error) {
  const reason = plainReason(error);
  if (!reason) throw error;
  console.error(reason);
  process.exitCode = 1;
}
