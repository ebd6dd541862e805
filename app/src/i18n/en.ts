import contract from '@doorstep/contract/locales/en.json';
import accounts from '../../locales/en/accounts.json';
import alerts from '../../locales/en/alerts.json';
import common from '../../locales/en/common.json';
import communities from '../../locales/en/communities.json';
import directory from '../../locales/en/directory.json';
import feed from '../../locales/en/feed.json';
import help from '../../locales/en/help.json';
import info from '../../locales/en/info.json';
import messages from '../../locales/en/messages.json';
import moderation from '../../locales/en/moderation.json';
import notifications from '../../locales/en/notifications.json';
import services from '../../locales/en/services.json';
import unsent from '../../locales/en/unsent.json';

export const en = {
  contract,
  accounts,
  alerts,
  common,
  communities,
  directory,
  feed,
  help,
  info,
  messages,
  moderation,
  notifications,
  services,
  unsent,
};
