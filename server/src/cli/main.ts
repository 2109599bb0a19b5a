import { Command, InvalidArgumentError } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { explainAndExit } from './explain.ts';

const WRONG_USAGE = 2;

function kilometres(value: string) {
  if (!(Number(value) > 0)) throw new InvalidArgumentError('Give kilometres, such as 12 or 7.5.');
  return Number(value);
}

/** Loads a command's code only when it runs, so the server holds no other command in memory. */
const lazily =
  <Name extends string>(
    load: () => Promise<Record<NoInfer<Name>, (...args: never[]) => Promise<unknown>>>,
    name: Name,
  ) =>
  async (...args: unknown[]) =>
    void (await (await load())[name](...(args as never[])));

const program = new Command('proximity')
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError('Add --help to see how it is used.')
  .exitOverride(({ exitCode }) => process.exit(exitCode && WRONG_USAGE))
  .addHelpText(
    'after',
    '\nSettings come from the environment or from .env in this folder.' +
      '\nExit codes: 0 done, 1 failed, 2 wrong usage.',
  );

program
  .command('demo')
  .description('try it, in a town of simulated residents')
  .option('--empty', 'leave the residents out')
  .option('--town <file>', 'settle them in the town of an .osm.pbf extract or a list of places')
  .option('--phone', 'let phones on the local network in')
  .option('--no-open', 'do not open the browser')
  .action(lazily(() => import('./demo.ts'), 'demo'));

program
  .command('init')
  .description('write the settings and secrets to .env')
  .option('--url <address>', 'the address that members will open')
  .option('--town <name>', 'the name of your town or club')
  .option('--smtp <url>', 'the mail server, as smtp://user:password@host:587')
  .option('--from <address>', 'the sender of sign-in codes')
  .option('--operator <name>', 'who runs this server')
  .option('--contact <address>', 'their e-mail address')
  .action(lazily(() => import('./init.ts'), 'init'));

program
  .command('doctor')
  .description('try every setting and say what to fix')
  .option('--mail-to <address>', 'also send a mail there')
  .option('--sms-to <number>', 'also send a text there')
  .action(lazily(() => import('./doctor.ts'), 'doctor'));

program
  .command('serve')
  .description('run the server for real members')
  .action(lazily(() => import('./serve.ts'), 'serve'));

const gazetteer = () => import('./places.ts');
const places = program.command('places').description("manage the town's places and streets");
places
  .command('import')
  .description('load an OpenStreetMap extract, or a list of places')
  .argument('<file>', '.osm.pbf, .csv, .json or .geojson')
  .option('--around <city>', 'keep only what lies around this city, or this lat,lng')
  .option('--radius <km>', 'how far around it, 10 by default', kilometres)
  .hook('preAction', (command) => {
    const { radius, around } = command.opts<{ radius?: number; around?: string }>();
    if (radius && !around) command.error('error: --radius needs --around');
  })
  .action(lazily(gazetteer, 'importFile'));
places
  .command('list')
  .description('show the imports, or the places of a name with their ids')
  .argument('[name...]', 'words of the name')
  .action(lazily(gazetteer, 'list'));
places
  .command('remove')
  .description('remove a place, or all that an import brought')
  .argument('<id>', 'as "places list" shows it')
  .action(lazily(gazetteer, 'remove'));
places
  .command('restore')
  .description('bring a removed place back')
  .argument('<id>', 'as "places list" shows it')
  .action(lazily(gazetteer, 'restore'));

const moderators = () => import('./moderators.ts');
const moderator = program.command('moderator').description('choose who reviews reports');
moderator
  .command('add')
  .description('make a member a moderator')
  .argument('<address>', 'the e-mail address or phone number they sign in with')
  .action(lazily(moderators, 'add'));
moderator
  .command('remove')
  .description('make a moderator a plain member again')
  .argument('<address>')
  .action(lazily(moderators, 'remove'));
moderator.command('list').description('list the moderators').action(lazily(moderators, 'list'));

const backups = () => import('./backups.ts');
program
  .command('backup')
  .description('save the database and the photos to one file, also while the server runs')
  .argument('[file]', 'a new file or an existing folder', '.')
  .action(lazily(backups, 'backup'));
program
  .command('restore')
  .description('load a backup into a SQLite or PostgreSQL database that has no members')
  .argument('<file>')
  .action(lazily(backups, 'restore'));

program
  .command('rekey')
  .description("change the town's secret, which signs everyone out")
  .option('--lost', 'do without the old secret')
  .addHelpText(
    'after',
    '\nStop every server. In .env, rename SECRET to OLD_SECRET and add a new SECRET. Run this,' +
      '\nthen start again. Every suspension holds, but with --lost those of deleted accounts end.',
  )
  .action(lazily(() => import('./rekey.ts'), 'rekey'));

await program.parseAsync().catch(explainAndExit);
