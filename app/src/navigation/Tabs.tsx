import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabParams } from '~/common/routes';
import { TabBar } from './TabBar';
import { tabContents } from './tabContents';
import { TabFrame } from './TabFrame';

const Tab = createBottomTabNavigator<TabParams>();
const names = Object.keys(tabContents) as (keyof TabParams)[];

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={props => <TabBar {...props} />}
      screenLayout={({ children }) => <TabFrame>{children}</TabFrame>}
      screenOptions={{ headerShown: false }}>
      {names.map(name => (
        <Tab.Screen
          key={name}
          name={name}
          component={tabContents[name]}
          options={{ title: t(`tabs.${name}`) }}
        />
      ))}
    </Tab.Navigator>
  );
}
