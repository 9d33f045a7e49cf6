#!/usr/bin/env node
import {program} from 'commander';
import {config} from 'dotenv';
import {errorCode} from '../db/engine';
import {UsageError} from '../usageError';

config({quiet: true});

// Each command loads on demand, so that the server carries no importer and no demo.
program
  .name('convention-companion')
  .description('The server and back office of Convention Event Companion')
  .showHelpAfterError();

program
  .command('serve')
  .description('run the server')
  .action(async () => (await import('./serve')).serve());

program
  .command('import')
  .description('load an event folder: all of it, or nothing')
  .argument('<dir>', 'the event folder')
  .option('--dry-run', 'show what would change, and change nothing')
  .option('--prune', 'remove the rows that are missing from a file')
  .action(async (dir, options) =>
    (await import('./import')).importFolder(dir, options),
  );

try {
  await program.parseAsync();
} catch (error) {
  const explained = error instanceof UsageError || errorCode(error) !== '';
  console.error(
    explained ? (error as Error).message || errorCode(error) : error,
  );
  process.exit(1);
}
