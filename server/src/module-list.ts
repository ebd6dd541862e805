import { accountsModule } from './modules/accounts';
import { alertsModule } from './modules/alerts';
import { communitiesModule } from './modules/communities';
import { directoryModule } from './modules/directory';
import { editorModule } from './modules/editor';
import { feedModule } from './modules/feed';
import { filesModule } from './modules/files';
import { helpModule } from './modules/help';
import { infoModule } from './modules/info';
import { moderationModule } from './modules/moderation';
import { messagesModule } from './modules/messages';
import { notificationsModule } from './modules/notifications';
import { servicesModule } from './modules/services';
import { socketModule } from './modules/socket';
import type { Module } from './platform/module';
import { statusModule } from './platform/status';

/** From low to high: a module imports only those above it in this list. */
export const modules: readonly Module[] = [
  statusModule,
  filesModule,
  accountsModule,
  communitiesModule,
  notificationsModule,
  directoryModule,
  servicesModule,
  helpModule,
  infoModule,
  feedModule,
  alertsModule,
  messagesModule,
  moderationModule,
  editorModule,
  socketModule,
];
