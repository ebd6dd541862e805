import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenName, ScreenParams } from '~/common/routes';
import { useReducedMotion, useSheets } from '~/common/ui';
import { PushNotices } from '~/modules/notifications';
import { useServices, useSession } from '~/services';
import { dropFragment } from './addressFragment';
import { Layer, layerOptions } from './layers';
import { linkingFor, routeForPath, stateForPath } from './links';
import { openPath } from './openPath';
import { homes, isOpenTo, type Stage } from './places';
import { ScreenFrame } from './ScreenFrame';
import { screens } from './screens';
import { useNavigationTheme } from './useNavigationTheme';
import { forgetWaitingLink, readWaitingLink } from './waitingLink';

const Stack = createNativeStackNavigator<ScreenParams>();
const names = Object.keys(screens) as ScreenName[];

interface Props {
  stage: Stage;
  /** True as the app starts, when the URL that launched it decides the first screen. */
  atLaunch: boolean;
  onOpenPath: (path: string) => void;
}

/** The screens that one stage may open. */
export function StageNavigator({
  stage,
  atLaunch,
  onOpenPath,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { active } = useSession();
  const { dismiss } = useSheets();
  const navigation = useNavigationContainerRef<ScreenParams>();
  const reducedMotion = useReducedMotion();
  const linking = useMemo(
    () => linkingFor(stage, device.serverUrl),
    [stage, device],
  );
  const [firstPath] = useState(() => {
    if (atLaunch) return null;
    const waiting = readWaitingLink(device.preferences);
    return waiting && routeForPath(waiting, stage) ? waiting : '/';
  });

  useLayoutEffect(() => {
    if (!atLaunch) dropFragment();
  }, [atLaunch]);

  useEffect(() => {
    if (firstPath && firstPath !== '/') forgetWaitingLink(device.preferences);
    return dismiss;
  }, [firstPath, device, dismiss]);

  const open = (path: string): void => {
    onOpenPath(path);
    openPath(path, { navigation, stage, communityId: active?.community.id });
  };

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      linking={linking}
      initialState={firstPath ? stateForPath(firstPath, stage) : undefined}
      documentTitle={{
        formatter: options =>
          [...new Set([options?.title, t('appName')])]
            .filter(Boolean)
            .join(' · '),
      }}>
      <Stack.Navigator
        initialRouteName={homes[stage]}
        screenLayout={({ children }) => (
          <Layer>
            <ScreenFrame>{children}</ScreenFrame>
          </Layer>
        )}
        screenOptions={{
          ...layerOptions,
          headerShown: false,
          animation: reducedMotion ? 'none' : 'default',
        }}>
        {names
          .filter(name => isOpenTo(name, stage))
          .map(name => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={screens[name] as () => ComponentType}
            />
          ))}
      </Stack.Navigator>
      {stage !== 'signedOut' && <PushNotices onOpen={open} />}
    </NavigationContainer>
  );
}
