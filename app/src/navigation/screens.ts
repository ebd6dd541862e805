import type { ComponentType } from 'react';
import type { ScreenName, ScreenProps } from '~/common/routes';
// accounts, communities

// feed, info

// help, services

// directory, messages, notifications

// alerts, moderation

import { Tabs } from './Tabs';

export const screens: {
  [Name in ScreenName]?: ComponentType<ScreenProps<Name>>;
} = {
  Tabs,

  // accounts, communities

  // feed, info

  // help, services

  // directory, messages, notifications

  // alerts, moderation
};
