import contract from '@doorstep/contract/locales/fr.json';
import accounts from '../../locales/fr/accounts.json';
import alerts from '../../locales/fr/alerts.json';
import common from '../../locales/fr/common.json';
import communities from '../../locales/fr/communities.json';
import directory from '../../locales/fr/directory.json';
import feed from '../../locales/fr/feed.json';
import help from '../../locales/fr/help.json';
import info from '../../locales/fr/info.json';
import messages from '../../locales/fr/messages.json';
import moderation from '../../locales/fr/moderation.json';
import notifications from '../../locales/fr/notifications.json';
import services from '../../locales/fr/services.json';
import unsent from '../../locales/fr/unsent.json';

export const fr = {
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
