import type { AccountTables } from './accounts';
import type { AlertTables } from './alerts';
import type { CommunityTables } from './communities';
import type { DirectoryTables } from './directory';
import type { EditorTables } from './editor';
import type { FeedTables } from './feed';
import type { FileTables } from './files';
import type { HelpTables } from './help';
import type { InfoTables } from './info';
import type { ModerationTables } from './moderation';
import type { MessageTables } from './messages';
import type { NotificationTables } from './notifications';
import type { PlatformTables } from './platform';
import type { ServiceTables } from './services';

export type Tables = PlatformTables &
  AccountTables &
  HelpTables &
  ServiceTables &
  AlertTables &
  ModerationTables &
  CommunityTables &
  NotificationTables &
  DirectoryTables &
  InfoTables &
  FeedTables &
  EditorTables &
  MessageTables &
  FileTables;
