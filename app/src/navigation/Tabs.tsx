import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabParams } from '~/common/routes';
import { FeedScreen } from '~/modules/feed';
import { HelpScreen } from '~/modules/help';
import { InfoScreen } from '~/modules/info';
import { MessagesScreen } from '~/modules/messages';
import { Layer } from './layers';
import { TabBar } from './TabBar';
import { TabFrame } from './TabFrame';
import { TabPreloader } from './TabPreloader';

const Tab = createBottomTabNavigator<TabParams>();

const contents: Record<keyof TabParams, ComponentType> = {
  Feed: FeedScreen,
  Help: HelpScreen,
  Info: InfoScreen,
  Messages: MessagesScreen,
};
const names = Object.keys(contents) as (keyof TabParams)[];

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={props => (
        <>
          <TabBar {...props} />
          <TabPreloader {...props} />
        </>
      )}
      screenLayout={({ children }) => (
        <Layer>
          <TabFrame>{children}</TabFrame>
        </Layer>
      )}
      screenOptions={{ headerShown: false }}>
      {names.map(name => (
        <Tab.Screen
          key={name}
          name={name}
          component={contents[name]}
          options={{ title: t(`tabs.${name}`) }}
        />
      ))}
    </Tab.Navigator>
  );
}
