// Each action loads its code when it runs, so that --help answers at once.
import { Argument, Command, Option } from 'commander';
import { version } from '../platform/version';
import { addDataOption, addListenOptions } from './options';

function addCommand(parent: Command, usage: string, summary: string): Command {
  return addDataOption(parent.command(usage).description(summary));
}

function addCommunityCommands(program: Command): void {
  const community = program
    .command('community')
    .description('create and list communities, and appoint referents');
  const actions = (): Promise<typeof import('./communities')> =>
    import('./communities');

  addCommand(community, 'create', 'create one, and print its founder code')
    .requiredOption('--name <name>', 'the name that residents see')
    .requiredOption(
      '--type <type>',
      'coownership, social_housing, student, intergenerational or tenant_association',
    )
    .requiredOption('--city <city>', 'its city')
    .requiredOption('--neighbourhood <name>', 'its neighbourhood')
    .requiredOption('--country <code>', 'two letters, such as FR')
    .requiredOption('--time-zone <zone>', 'such as Europe/Paris')
    .option('--emergency-number <number>', 'shown with alerts (default: 112)')
    .option('--json', 'print {id, founderCode}')
    .action(async options => (await actions()).create(options));

  addCommand(community, 'list', 'list the communities, with their ids')
    .option('--json', 'print them as JSON')
    .action(async options => (await actions()).list(options));

  addCommand(
    community,
    'appoint <id> <email>',
    'make an account a referent, admitting it if need be',
  ).action(async (id, email, options) =>
    (await actions()).appoint(id, email, options),
  );

  addCommand(
    community,
    'founder-code <id>',
    'print a new single-use code that makes a referent',
  ).action(async (id, options) => (await actions()).founderCode(id, options));
}

function addEditorCommands(program: Command): void {
  const actions = (): Promise<typeof import('./editor')> => import('./editor');

  addCommand(program, 'import', "add or update the editor's items or services")
    .addArgument(
      new Argument('<kind>', 'what the file holds').choices([
        'feed',
        'services',
      ]),
    )
    .argument('<file>', 'a CSV file, or a .json one')
    .option('--dry-run', 'check the file, and write nothing')
    .addOption(
      new Option('--date-order <order>', 'how to read 03/04/2027').choices([
        'dmy',
        'mdy',
      ]),
    )
    .option('--encoding <name>', "the file's encoding", 'utf-8')
    .option('--json', 'print the rows as they were understood')
    .action(async (kind, file, options) =>
      (await actions()).importRecords(kind, file, options),
    );

  addCommand(
    program,
    'editor-token',
    "print a new token for the editor's routes",
  )
    .option('--revoke-others', 'make every earlier token stop working')
    .action(async options => (await actions()).editorToken(options));
}

export function createProgram(): Command {
  const program = new Command('doorstep')
    .description('A private network for people who share a building')
    .version(version)
    .exitOverride()
    .addHelpText(
      'after',
      '\nSettings are environment variables, such as PUBLIC_URL, SMTP_URL and DATABASE_URL.',
    );

  addListenOptions(
    addCommand(program, 'serve', 'run the server and the web app'),
  ).action(async options => (await import('./serve')).serve(options));

  addListenOptions(
    addDataOption(
      program.command('demo').description('the same, with a sample building'),
      'demo-data',
    ),
  ).action(async options => (await import('./demo')).demo(options));

  addCommunityCommands(program);
  addEditorCommands(program);

  addCommand(
    program,
    'backup <file>',
    'write the database and the files to one archive; the server may be running',
  ).action(async (file, options) =>
    (await import('./backups')).backup(file, options),
  );

  addCommand(
    program,
    'restore <file>',
    'fill an empty folder or database from an archive',
  ).action(async (file, options) =>
    (await import('./backups')).restore(file, options),
  );

  addCommand(
    program,
    'recovery-link <email>',
    'print a link with which someone sets a new password',
  ).action(async (email, options) =>
    (await import('./accounts')).recoveryLink(email, options),
  );

  addCommand(
    program,
    'test-mail <email>',
    'send a mail through SMTP_URL, and show what happens',
  ).action(async (email, options) =>
    (await import('./accounts')).testMail(email, options),
  );

  return program;
}
