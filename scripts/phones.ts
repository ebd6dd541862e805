import { resolve } from 'node:path';

import { runTool } from './run';

// The phone bundles catch imports that only the web accepts.
const args = ['export', '--platform', 'ios', '--platform', 'android'];
args.push('--output-dir', resolve('.cache/phones'));
// Hermes ships no compiler for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') {
  args.push('--no-bytecode');
}
process.exitCode = (await runTool('expo', args, { cwd: 'app' })) ? 0 : 1;
