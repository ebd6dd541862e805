import type { Migration } from '../columns';
import { createAccounts } from './accounts';
import { createAlerts } from './alerts';
import { createClaims } from './claims';
import { createCommunities } from './communities';
import { createDirectory } from './directory';
import { createEditor } from './editor';
import { createEventChannel } from './event-channel';
import { createFeed } from './feed';
import { createFiles } from './files';
import { createHelp } from './help';
import { createInfo } from './info';
import { indexLookups } from './lookups';
import { createModeration } from './moderation';
import { createMessages } from './messages';
import { createNotifications } from './notifications';
import { createPlatform } from './platform';
import { createServices } from './services';
import { indexThreadsByPeriod } from './thread-periods';

/** Applied in this order. A released migration keeps its name and its effect. */
export const migrations: Record<string, Migration> = {
  platform: createPlatform,
  accounts: createAccounts,
  communities: createCommunities,
  files: createFiles,
  notifications: createNotifications,
  directory: createDirectory,
  services: createServices,
  help: createHelp,
  info: createInfo,
  feed: createFeed,
  editor: createEditor,
  alerts: createAlerts,
  moderation: createModeration,
  messages: createMessages,
  claims: createClaims,
  eventChannel: createEventChannel,
  lookups: indexLookups,
  threadPeriods: indexThreadsByPeriod,
};
