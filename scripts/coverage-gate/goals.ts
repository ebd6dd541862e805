import { sep } from 'node:path';

import { filesUnder } from '../build/sources';

export interface Goal {
  name: string;
  files: string[];
  /** Statements are stricter: `if (…) throw` is one line and two statements. */
  unit: 'lines' | 'statements';
  percent: number;
}

const sourceUnder = (folder: string): string[] =>
  filesUnder(folder, /^testing$|\.(spec|d)\./).map(file =>
    file.replaceAll(sep, '/'),
  );

export const serverFiles = sourceUnder('server/src');

/** Beside each module's `access.ts`, the files that decide who is let in. */
const GUARDS = [
  'modules/accounts/sessions.ts',
  'modules/directory/blocks.ts',
  'modules/editor/tokens.ts',
  'modules/files/attachments.ts',
  'modules/messages/open.ts',
  'modules/notifications/recipients.ts',
  'platform/http/api.ts',
];

export const accessFiles = [
  ...serverFiles.filter(file => file.endsWith('/access.ts')),
  ...GUARDS.map(file => `server/src/${file}`),
];

const syncFiles = [
  ...sourceUnder('app/src/services'),
  ...sourceUnder('app/src/modules/messages/service'),
];

export const goals: Goal[] = [
  { name: 'Server', files: serverFiles, unit: 'lines', percent: 95 },
  { name: 'Access', files: accessFiles, unit: 'statements', percent: 100 },
  { name: 'Sync', files: syncFiles, unit: 'lines', percent: 95 },
];
