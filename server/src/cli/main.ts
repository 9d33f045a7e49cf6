#!/usr/bin/env node
import {program} from 'commander';
import {config} from 'dotenv';
import {errorCode} from '../db/engine';
import {UsageError} from '../usageError';
import {addOrganiserCommands} from './organiserCommands';

config({quiet: true});

// Each command loads on demand, so that the server carries no importer and no demo.
program
  .name('convention-companion')
  .description('The server and back office of Convention Event Companion')
  .showHelpAfterError();

program
  .command('demo')
  .description('try the app in a browser, with throwaway data and accounts')
  .option('--event <dir>', 'an event folder to run in place of the demo event')
  .action(async options => (await import('./demo')).demo(options));

program
  .command('serve')
  .description('run the server')
  .action(async () => (await import('./serve')).serve());

addOrganiserCommands(program);

program
  .command('openapi [file]')
  .description('describe the HTTP interface as OpenAPI')
  .action(async file => (await import('./openapi')).openapi(file));

try {
  await program.parseAsync();
} catch (error) {
  const explained = error instanceof UsageError || errorCode(error) !== '';
  console.error(
    explained ? (error as Error).message || errorCode(error) : error,
  );
  process.exit(1);
}
