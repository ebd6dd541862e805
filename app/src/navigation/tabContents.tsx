import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabParams } from '~/common/routes';
import { EmptyState } from '~/common/ui';
// feed

import { HelpScreen, useHelpBadge } from '~/modules/help';

// info

// messages, notifications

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

  Info: pending('Info'),

  Messages: pending('Messages'),
};

export function useUnreadByCommunity(): Record<string, number> {
  return {};
}

export function useTabCounts(): Partial<Record<keyof TabParams, number>> {
  return {
    Help: useHelpBadge(),

    Messages: 0,
  };
}

export function TabBanners(): ReactElement | null {
  return null;
}
