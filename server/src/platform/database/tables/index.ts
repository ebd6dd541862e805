import type { AccountTables } from './accounts';
import type { AlertTables } from './alerts';
import type { CommunityTables } from './communities';
import type { DirectoryTables } from './directory';
import type { FileTables } from './files';
import type { ModerationTables } from './moderation';
import type { NotificationTables } from './notifications';
import type { PlatformTables } from './platform';

export type Tables = PlatformTables &
  AccountTables &
  AlertTables &
  ModerationTables &
  CommunityTables &
  NotificationTables &
  DirectoryTables &
  FileTables;
