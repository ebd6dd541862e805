import type { Migration } from '../columns';
import { createAccounts } from './accounts';
import { createCommunities } from './communities';
import { createFiles } from './files';
import { createPlatform } from './platform';

/** Applied in this order. A released migration keeps its name and its effect. */
export const migrations: Record<string, Migration> = {
  platform: createPlatform,
  accounts: createAccounts,
  communities: createCommunities,
  files: createFiles,
};
