import { alertsSync } from '~/modules/alerts';
import { moderationSync } from '~/modules/moderation';
import { accountsSync } from '~/modules/accounts';
import { communitiesSync } from '~/modules/communities';
import { helpSync } from '~/modules/help';
import { directorySync } from '~/modules/directory';
import { messagesSync } from '~/modules/messages';
import { feedSync } from '~/modules/feed';
import { infoSync } from '~/modules/info';
import { servicesSync } from '~/modules/services';
import type { SyncModule } from '~/services';

/** Each feature's outbox kinds, frame handlers and catch-up. */
export const syncModules: SyncModule[] = [
  alertsSync,
  moderationSync,
  accountsSync,
  communitiesSync,
  helpSync,
  directorySync,
  messagesSync,
  infoSync,
  feedSync,
  servicesSync,
];
