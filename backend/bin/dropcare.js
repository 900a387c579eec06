#!/usr/bin/env node
// The commands and their help. Each one's code is loaded only when it runs.
import { program } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { readConfig, readDemoConfig } from '../src/platform/config.js';

const YES = ['-y, --yes', 'go ahead without asking'];
const JSON_OUTPUT = ['--json', 'print JSON'];
const LICENCE = ['<licence_no>', 'the center’s licence number'];
const DATES = ['<date...>', 'such as 2027-12-24, or a range such as 2027-12-24..2027-12-31'];

/** An action that calls an operator function with the settings, the arguments and the options. */
const withConfig = (file, name, around = (config, run) => run(config)) =>
  async function () {
    const options = this.optsWithGlobals();
    const module = await import(`../src/operator/${file}.js`);
    await around(options.demo ? readDemoConfig() : readConfig(), (first) =>
      module[name](first, ...this.processedArgs, options),
    );
  };

/** The same, with a context on the migrated database in place of the settings. */
const withContext = (file, name) =>
  withConfig(file, name, async (config, run) => {
    const { openContext } = await import('../src/platform/context.js');
    const ctx = await openContext(config);
    await run(ctx).finally(ctx.db.close);
  });

program
  .name('dropcare')
  .description('Runs and operates Drop Childcare Booking. Every command works beside a server.')
  .version(manifest.version)
  .option('--demo', 'use invented data, kept apart in DATA_DIR/demo')
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError('Add --help to see how the command is used.')
  .addHelpText(
    'after',
    `
From nothing to a bookable center:
  dropcare centers import centers.csv
  dropcare centers verify LICENCE_NO
  dropcare serve

Settings come from the environment: PORT (3000), HOST (127.0.0.1), DATA_DIR (./data), and
DATABASE_URL for PostgreSQL. docs/operating.md has them all.`,
  );

program
  .command('serve')
  .description('serve the API, its sockets and the web app')
  .action(withConfig('serve', 'serve'));

const centers = program.command('centers').description('import, verify and close centers');
centers
  .command('import')
  .description('add or update centers and rooms, all or nothing; new centers are unverified')
  .argument('<file>', 'CSV with one row for each room')
  .option('--force', 'also replace the capacities and prices that staff have set')
  .option(...YES)
  .addHelpText(
    'after',
    `
Required columns: licence_no, name, address, lat, lng, timezone, open_time, close_time,
  age_group, capacity, price_hour, price_day
Optional columns: city, state, postcode, phone, closed_weekdays, cancel_hours, room,
  min_months, max_months, currency
Rows are matched on licence_no and room. examples/centers.csv is a file to start from.`,
  )
  .action(withContext('import/index', 'importFile'));
centers
  .command('list')
  .description('list every center, verified or not')
  .option(...JSON_OUTPUT)
  .action(withContext('centers', 'list'));
centers
  .command('verify')
  .description('show centers to parents, once their licences are checked')
  .argument('[licence_no...]', 'licence numbers')
  .option('--all', 'verify every center')
  .action(withContext('centers', 'verify'));
centers
  .command('unverify')
  .description('hide centers, and cancel and refund their coming bookings')
  .argument('<licence_no...>', 'licence numbers')
  .option(...YES)
  .action(withContext('centers', 'unverify'));
centers
  .command('close')
  .description('close a center on dates, and cancel and refund the bookings on them')
  .argument(...LICENCE)
  .argument(...DATES)
  .option(...YES)
  .action(withContext('centers', 'close'));
centers
  .command('reopen')
  .description('make closed dates bookable again; cancelled bookings stay cancelled')
  .argument(...LICENCE)
  .argument(...DATES)
  .action(withContext('centers', 'reopen'));

const bookings = program.command('bookings').description('find and cancel bookings');
bookings
  .command('list')
  .description('list the bookings of a center or a parent')
  .option('--center <licence_no>', 'at this center')
  .option('--parent <email>', 'of this parent')
  .option('--date <date>', 'on this date, such as 2027-12-24')
  .option(...JSON_OUTPUT)
  .action(withContext('bookings', 'list'));
bookings
  .command('cancel')
  .description('cancel a booking and refund it in full, also past its deadline')
  .argument('<id>', 'the booking’s id')
  .option(...YES)
  .action(withContext('bookings', 'cancel'));

program
  .command('invite')
  .description('print a code with which one staff member can sign up within 7 days')
  .argument(...LICENCE)
  .action(withContext('accounts', 'invite'));

const staff = program.command('staff').description('list and remove staff members');
staff
  .command('list')
  .description('list staff accounts')
  .argument('[licence_no]', 'only those of this center')
  .option(...JSON_OUTPUT)
  .action(withContext('accounts', 'listStaff'));
staff
  .command('remove')
  .description('close a staff account and sign it out everywhere')
  .argument('<email>', 'the account’s e-mail address')
  .action(withContext('accounts', 'removeStaff'));

const accounts = program.command('accounts').description('reset passwords and follow deletions');
accounts
  .command('reset-password')
  .description('print a new password for an account, and sign it out everywhere')
  .argument('<email>', 'the account’s e-mail address')
  .action(withContext('accounts', 'resetPassword'));
accounts
  .command('deletions')
  .description('list the accounts that are closed and not yet erased')
  .option(...JSON_OUTPUT)
  .action(withContext('accounts', 'listDeletions'));

program
  .command('payments')
  .description('export charges and refunds')
  .command('export')
  .description('print the gateway’s own record of charges and refunds, as CSV')
  .option(...JSON_OUTPUT)
  .action(withContext('payments', 'exportLedger'));

program
  .command('backup')
  .description('make a consistent copy of the SQLite database and the photos')
  .argument('<folder>', 'a new or empty folder')
  .action(withConfig('backups', 'backup'));
program
  .command('restore')
  .description('replace the SQLite database and the photos with a backup')
  .argument('<folder>', 'a folder that backup made')
  .option(...YES)
  .action(withConfig('backups', 'restore'));

// Whatever a command writes can hold children's medical data.
process.umask(0o077);

// A reader such as `head` may leave before the output ends.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
});

await program.parseAsync().catch((error) => {
  // A connection that fails on every address of a host has its causes in `errors`.
  console.error(error.message || error.errors?.join('\n'));
  process.exitCode = 1;
});
