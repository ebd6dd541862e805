import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Context } from '../platform/context';
import { HostError, reasonOf } from '../platform/host-error';
import { newId } from '../platform/ids';
import type { ContextOptions } from '../platform/open';
import { scratchFolder } from '../platform/store/scratch';
import { favourEventLoop } from '../platform/priority';
import { type RunningServer, startServer } from '../server';
import { type ListenOptions, settingsFor } from './options';

/** A file that marks a data folder as the demo's. */
export const DEMO_MARK = 'DEMO';

/** Starts a server that stops at SIGTERM or Ctrl+C. A second one cuts it short. */
export async function runServer(
  { host, port }: ListenOptions,
  options: ContextOptions,
): Promise<RunningServer> {
  const webDir = fileURLToPath(new URL('web', import.meta.url));
  const server = await startServer({
    ...options,
    host,
    port,
    workersDir: import.meta.dirname,
    webDir: existsSync(webDir) ? webDir : null,
  });
  // A log on a full disk must not take the server down with it.
  process.stderr.on('error', () => {});
  favourEventLoop();
  const signals = ['SIGTERM', 'SIGINT'];
  const stop = (): void => {
    for (const signal of signals) process.off(signal, stop);
    void server.stop().then(() => process.exit(0));
  };
  for (const signal of signals) process.on(signal, stop);
  return server;
}

/** A wrong key or bucket shows now, and not at the first upload. */
async function checkStore({ settings, store }: Context): Promise<void> {
  const key = newId();
  const path = join(scratchFolder(settings), key);
  try {
    await writeFile(path, 'Doorstep checks that it can store files.');
    await store.put(key, path);
    await store.remove(key);
  } catch (error) {
    // Messages and alerts work without it, so the server runs on.
    console.error(
      `warning: uploads will fail, as ${reasonOf(error)}. Check the S3_ settings.`,
    );
  }
}

export async function serve(options: ListenOptions): Promise<void> {
  const settings = settingsFor(options);
  if (existsSync(join(settings.dataDir, DEMO_MARK))) {
    throw new HostError(
      `${settings.dataDir} holds the demo's accounts, whose password is public. Serve another folder with --data.`,
    );
  }
  const { ctx, url } = await runServer(options, { settings });
  const lines = [`Doorstep is running at ${url}`];
  if (!settings.smtpUrl) {
    lines.push(
      'SMTP_URL is not set: no mail is sent, so alerts reach only open apps.',
    );
  } else if (!settings.publicUrl) {
    lines.push(`PUBLIC_URL is not set: links in mail lead to ${url}.`);
  }
  const someCommunity = ctx.db.selectFrom('communities').select('id').limit(1);
  if (!(await someCommunity.executeTakeFirst())) {
    lines.push(
      '',
      'There is no community yet. Create one in another terminal, with the same settings:',
      '',
      `  doorstep community create --data ${JSON.stringify(settings.dataDir)} \\`,
      '    --name "Les Tilleuls" --type coownership --city Lyon \\',
      '    --neighbourhood Croix-Rousse --country FR --time-zone Europe/Paris',
      '',
      `Then open ${ctx.publicUrl}, sign up, and join with the founder code that it prints.`,
    );
  }
  console.log(lines.join('\n'));
  if (settings.s3) await checkStore(ctx);
}
