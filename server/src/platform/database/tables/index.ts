import type { AccountTables } from './accounts';
import type { CommunityTables } from './communities';
import type { FileTables } from './files';
import type { PlatformTables } from './platform';

export type Tables = PlatformTables &
  AccountTables &
  CommunityTables &
  FileTables;
