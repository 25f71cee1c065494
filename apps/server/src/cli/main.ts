#!/usr/bin/env node
import { Command } from 'commander';
import { OperatorError } from '../operator-error';
import { PACKAGE } from '../package-info';

const SETTINGS_HELP = `
Settings, as environment variables:
  PORT                   8080
  HOST                   127.0.0.1; 0.0.0.0 also serves other machines
  DATA_DIR               ./data, for the database and photos
  DATABASE_URL           postgres://… to use PostgreSQL instead of SQLite
  PUBLIC_URL             The address that people use, for links in mail
  SMTP_URL, MAIL_FROM    smtps://user:password@host, for password resets
  AI_EXTRACTION_ENABLED  true; false means photo and manual entry
  SIGN_UP                open; invited lets in only people with an invite code
  TRUST_PROXY            Addresses of your proxies, such as loopback
  REQUESTS_PER_MINUTE    60000, for each account or address
  SNAPSHOT_DAYS          14 daily snapshots of SQLite are kept; 0 takes none
  WEB_DIR                Another build of the web app
  LOG_LEVEL              info`;

const program = new Command('grain-tickets')
  .description('Scale tickets, contracts, bins and payments for a grain farm.')
  .version(PACKAGE.version)
  .showHelpAfterError('Run "grain-tickets --help" to see what it takes.')
  .addHelpText('after', SETTINGS_HELP);

// Each command loads its own code when it runs, so that the server never loads the reader, nor the reverse.
program
  .command('serve')
  .description('serve the API and the web app')
  .addHelpText('after', SETTINGS_HELP)
  .action(async () => {
    // Schemas that are made after this check their input with generated code, three times as fast.
    await import('zod/compile');
    await (await import('./serve')).serve();
  });

program
  .command('read')
  .description('read ticket photos, and print one line of JSON for each')
  .argument('<photo...>')
  .option('--threads <n>', 'how many processor threads to use')
  .option('--text', 'add every line of print')
  .action(async (photos: string[], options) => (await import('./read')).read(photos, options));

program
  .command('demo')
  .description('serve a temporary farm with a season in it, and print its sign-in')
  .action(async () => (await import('./demo')).demo());

program
  .command('backup')
  .description('write the database and photos to one file; the server may be running')
  .argument('<file>')
  .action(async (file: string) => (await import('./backups')).backupTo(file));

program
  .command('restore')
  .description('check a backup or a daily snapshot, and restore it')
  .argument('<file>')
  .option('--replace', 'restore over existing data, which is kept in DATA_DIR/before-restore')
  .action(async (file: string, options) => (await import('./backups')).restoreFrom(file, options));

program
  .command('reset-password')
  .description('give an account a new password, print it, and end its sessions')
  .argument('<email>')
  .action(async (email: string) => (await import('./reset-password')).resetPassword(email));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
