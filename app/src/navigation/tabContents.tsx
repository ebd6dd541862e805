import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabParams } from '~/common/routes';
import { EmptyState } from '~/common/ui';
// feed

import { HelpScreen, useHelpBadge } from '~/modules/help';

// info
import { InfoScreen } from '~/modules/info';

// messages, notifications
import { MessagesScreen, useUnreadHere } from '~/modules/messages';

function pending(name: keyof TabParams): ComponentType {
  return function Pending(): ReactElement {
    return (
      <EmptyState icon="inbox" title={useTranslation().t(`pending.${name}`)} />
    );
  };
}

export const tabContents: Record<keyof TabParams, ComponentType> = {
  Feed: pending('Feed'),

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
