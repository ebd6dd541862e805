import type { AccountTables } from './accounts';
import type { CommunityTables } from './communities';
import type { DirectoryTables } from './directory';
import type { FileTables } from './files';
import type { NotificationTables } from './notifications';
import type { PlatformTables } from './platform';

export type Tables = PlatformTables &
  AccountTables &
  CommunityTables &
  NotificationTables &
  DirectoryTables &
  FileTables;
