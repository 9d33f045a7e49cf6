import {CATEGORIES, LOCALES} from '@companion/core';
import {Option, type Command} from 'commander';

export function addOrganiserCommands(program: Command) {
  program
    .command('init')
    .description('write a starter event folder')
    .argument('<dir>', 'a new or empty folder')
    .action(async dir => (await import('./folder')).init(dir));

  program
    .command('check')
    .description(
      'draw each hall, and name booths that are off the image or unreachable',
    )
    .argument('<dir>', 'the event folder')
    .option('--out <dir>', 'where the drawings go', 'floor-proof')
    .action(async (dir, options) =>
      (await import('./folder')).check(dir, options),
    );

  program
    .command('import')
    .description('load an event folder: all of it, or nothing')
    .argument('<dir>', 'the event folder')
    .addOption(
      new Option('--dry-run', 'show what would change, and change nothing')
        // Typed without the `--` before it, npm keeps this option for itself.
        .env('npm_config_dry_run'),
    )
    .option('--prune', 'remove the rows that are missing from a file')
    .action(async (dir, options) =>
      (await import('./import')).importFolder(dir, options),
    );

  program
    .command('sheets')
    .description('write checkpoint QRs and booth signs to print')
    .option('--out <dir>', 'where the pages go', 'sheets')
    .option('--queues-only', 'make signs only for booths with a queue')
    .action(async options => (await import('./printouts')).sheets(options));

  const announce = program
    .command('announce')
    .description("send an announcement to everyone, or to a Circle's followers")
    .addOption(
      new Option(
        '--category <name>',
        'by default news, or following with --circle',
      ).choices(CATEGORIES),
    )
    .option('--circle <key>', 'send only to those who favourited this Circle')
    .action(async options => (await import('./desk')).announce(options));
  for (const part of ['title', 'body']) {
    announce.option(`--${part} <text>`, 'for every language without its own');
    for (const locale of LOCALES) {
      announce.option(`--${part}-${locale} <text>`);
    }
  }

  program
    .command('link-ticket')
    .description('put a ticket on an account, at the desk')
    .argument('<code>', "the ticket's code")
    .option('--email <address>', "the account's verified email")
    .option('--subject <id>', "the account's OIDC subject")
    .option('--move', 'take it from the account that has it now')
    .action(async (code, options) =>
      (await import('./desk')).link(code, options),
    );

  program
    .command('auction-results')
    .description("list each lot's winner and runner-up")
    .option('--out <file>', 'write them to a new .xlsx file instead')
    .action(async options =>
      (await import('./printouts')).auctionResults(options),
    );

  program
    .command('backup')
    .description('save the database and images, even while the server runs')
    .argument('<file>', 'a new .tgz file')
    .action(async file => (await import('./backup')).backUpTo(file));

  program
    .command('restore')
    .description('load a backup into an empty database')
    .argument('<file>', 'a file that backup wrote')
    .action(async file => (await import('./backup')).restoreFrom(file));
}
