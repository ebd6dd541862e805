import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

/** With these, a build calls nobody. */
const quiet = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  SENTRYCLI_SKIP_DOWNLOAD: '1',
};

interface Options {
  cwd?: string;
  env?: Record<string, string>;
}

/** Resolves to whether the program succeeded. */
export async function run(
  program: string,
  args: string[],
  { cwd, env }: Options = {},
): Promise<boolean> {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...quiet, ...env },
    // Progress goes to stderr, so that `npm pack` prints only its file name.
    stdio: ['ignore', process.stderr, process.stderr],
  });
  const [status] = await once(child, 'exit');
  return status === 0;
}

/** Runs an installed package's command without a shell, on any system. */
export function runTool(
  packageName: string,
  args: string[],
  options?: Options,
): Promise<boolean> {
  const require = createRequire(import.meta.url);
  const manifest = require.resolve(`${packageName}/package.json`);
  const { bin } = require(manifest) as { bin: string | Record<string, string> };
  const script = typeof bin === 'string' ? bin : Object.values(bin)[0];
  const path = join(dirname(manifest), script ?? '');
  return run(process.execPath, [path, ...args], options);
}
