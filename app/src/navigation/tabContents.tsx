import type { ComponentType, ReactElement } from 'react';
import type { TabParams } from '~/common/routes';
// feed
import { FeedScreen } from '~/modules/feed';

import { HelpScreen, useHelpBadge } from '~/modules/help';

// info
import { InfoScreen } from '~/modules/info';

// messages, notifications
import { MessagesScreen, useUnreadHere } from '~/modules/messages';

export const tabContents: Record<keyof TabParams, ComponentType> = {
  Feed: FeedScreen,

  Help: HelpScreen,

  Info: InfoScreen,

  Messages: MessagesScreen,
};

export function useTabCounts(): Partial<Record<keyof TabParams, number>> {
  return {
    Help: useHelpBadge(),

    Messages: useUnreadHere(),
  };
}
