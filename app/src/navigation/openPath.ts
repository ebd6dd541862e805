import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type { ScreenParams } from '~/common/routes';
import { routeForPath, stateForPath } from './links';
import type { Stage } from './places';

interface Here {
  navigation: NavigationContainerRef<ScreenParams>;
  stage: Stage;
  communityId: string | undefined;
}

/** Opens a notification's path on top of what is open, unless that belongs to another community. */
export function openPath(
  path: string,
  { navigation, stage, communityId }: Here,
): void {
  const route = routeForPath(path, stage);
  if (!route || !navigation.isReady()) return;
  const { community = communityId, ...params }: Record<string, unknown> = {
    ...route.params,
  };
  if (route.name === 'Tabs' || community !== communityId)
    return navigation.resetRoot(stateForPath(path, stage));

  const current = navigation.getCurrentRoute();
  const shown: Record<string, unknown> = { ...current?.params };
  const alreadyOpen =
    current?.name === route.name &&
    Object.keys(params).every(name => params[name] === shown[name]);
  if (!alreadyOpen) navigation.dispatch(StackActions.push(route.name, params));
}
