import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import type { ScreenName, ScreenParams } from '~/common/routes';
import { currentFragment } from './addressFragment';
import {
  homes,
  isOpenTo,
  places,
  queryParams,
  secretParams,
  tabPaths,
  type Stage,
} from './places';

type LinkState = PartialState<NavigationState>;
type LinkRoute = LinkState['routes'][number] & { name: ScreenName };

const screens = {
  ...Object.fromEntries(
    Object.entries(places).map(([name, { path }]) => [name, path]),
  ),
  Tabs: { screens: tabPaths },
};
const config = { screens };

const placeOf = (path: string): string => path.replace(/[?#].*/, '');

/** The named params of a path's query and fragment, behind `mark`. */
function paramsOf(path: string, names: string[], mark: '?' | '#'): string {
  const pairs = path
    .slice(placeOf(path).length + 1)
    .split(/[&#]/)
    .filter(pair => names.some(name => pair.startsWith(`${name}=`)));
  return pairs.length > 0 ? mark + pairs.join('&') : '';
}

/** Anyone can write an address, so names and typed text are not read from it. */
function withKnownParams(path: string): string {
  return placeOf(path) + paramsOf(path, [...queryParams, ...secretParams], '?');
}

/** A reload sends the query to the server and its proxy, but never the fragment. */
function addressOf(path: string): string {
  const fragment = currentFragment() ? '' : paramsOf(path, secretParams, '#');
  return placeOf(path) + paramsOf(path, queryParams, '?') + fragment;
}

function parse(path: string): LinkRoute | undefined {
  try {
    const route = getStateFromPath<ScreenParams>(withKnownParams(path), config)
      ?.routes[0] as LinkRoute | undefined;
    // With its `path`, the route would put that back in the address bar.
    return route && { ...route, path: undefined };
  } catch {
    // A link cut in the middle of a percent escape.
    return undefined;
  }
}

/** The screen that a path names, if this stage may open it. */
export function routeForPath(
  path: string,
  stage: Stage,
): LinkRoute | undefined {
  const route = parse(path);
  return route && isOpenTo(route.name, stage) ? route : undefined;
}

/** Where a path leads, with the home screen behind it so that Back always works. */
export function stateForPath(path: string, stage: Stage): LinkState {
  const name = homes[stage];
  const route = parse(path);
  if (!route) return { routes: [{ name }] };
  if (!isOpenTo(route.name, stage)) {
    return {
      routes: [
        {
          name,
          params:
            stage === 'signedOut' ? { next: withKnownParams(path) } : undefined,
        },
      ],
    };
  }
  if (route.name === name) return { routes: [route] };
  // Going back from /help/123 lands on the Help tab.
  const tab = Object.entries(tabPaths).find(([, tabPath]) =>
    places[route.name].path.startsWith(`${tabPath}/`),
  );
  const state =
    name === 'Tabs' && tab ? { routes: [{ name: tab[0] }] } : undefined;
  return { index: 1, routes: [{ name, state }, route] };
}

export function linkingFor(
  stage: Stage,
  serverUrl: string,
): LinkingOptions<ScreenParams> {
  return {
    prefixes: ['doorstep://', serverUrl],
    // The default drops the link after 150 ms, which a slow phone's start can take.
    getInitialURL: () => Linking.getInitialURL(),
    config: { screens, initialRouteName: homes[stage] },
    getStateFromPath: path => stateForPath(path + currentFragment(), stage),
    getPathFromState: (state, options) =>
      addressOf(getPathFromState(state, options)),
  };
}
