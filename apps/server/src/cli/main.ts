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
  PHOTO_STORE            Another folder for photos, or s3://bucket/folder
  BACKUP_STORE           DATA_DIR/snapshots; better another disk, or s3://bucket/folder
  S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY  For a bucket
  PUBLIC_URL             The address that people use, for links in mail
  SMTP_URL, MAIL_FROM    smtps://user:password@host, for password resets
  AI_EXTRACTION_ENABLED  true; false means photo and manual entry
  SIGN_UP                invited, after the first account, if others can reach it; or open
  TRUST_PROXY            Addresses of your proxies, such as loopback
  REQUESTS_PER_MINUTE    60000, for each account or address
  SNAPSHOT_DAYS          14 daily backups are kept; 0 takes none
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
  .option(
    '--confirmed <file>',
    'first learn from saved tickets: a line of JSON for each, with its "file" and fields',
  )
  .option('--text', 'add every line of print')
  .action(async (photos: string[], options) => (await import('./read')).read(photos, options));

program
  .command('read-paper')
  .description('read one settlement or contract, and print it as a line of JSON')
  .argument('<file...>', "a PDF, or its pages' photos in order")
  .option('--threads <n>', 'how many processor threads to use')
  .action(async (files: string[], options) => (await import('./read-paper')).readOnePaper(files, options));

program
  .command('demo')
  .description('serve a temporary farm with a season in it, and print its sign-in')
  .action(async () => (await import('./demo')).demo());

program
  .command('backup')
  .description('write the database and photos to one file; the server may be running')
  .argument('[file]', 'without one, it adds to the daily backups')
  .option('--force', 'write it though it has no photos, or holds less than the file that it replaces')
  .option('--skip-empty', 'for a daily backup: a server with no account yet is not an error')
  .action(async (file: string | undefined, options) => {
    const { backupNow, backupTo } = await import('./backups');
    await (file ? backupTo(file, options) : backupNow(options));
  });

program
  .command('list-backups')
  .description('list the daily backups')
  .action(async () => (await import('./backups')).listBackups());

program
  .command('restore')
  .description('check a backup, and restore it')
  .argument('<backup>', 'a file, or a daily backup: "latest", a day such as 2026-10-12, or its name')
  .option('--photos-only', 'only put back the photos that are missing')
  .option('--force', 'go on though photos of a daily backup are lost')
  .option('--replace', 'restore over existing data, which is kept in DATA_DIR/before-restore')
  .action(async (file: string, options) => (await import('./backups')).restoreFrom(file, options));

program
  .command('reset-password')
  .description('give an account a new password, print it, and end its sessions')
  .argument('<email>')
  .action(async (email: string) => (await import('./accounts')).resetPassword(email));

program
  .command('make-owner')
  .description('make an account an Owner of a farm, as a restore may ask')
  .argument('<farm-id>')
  .argument('<email>')
  .action(async (farmId: string, email: string) => (await import('./accounts')).makeOwner(farmId, email));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
