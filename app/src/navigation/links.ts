import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import type { ScreenName, ScreenParams } from '~/common/routes';
import {
  homes,
  isOpenTo,
  places,
  queryParams,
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

/**
 * An address ends up in history and in a proxy's log, and anyone can write
 * one. So names and typed text neither go into it nor are read from it.
 */
function withPublicParams(path: string): string {
  const [place = '', ...query] = path.split('?');
  const kept = query
    .join('?')
    .split('&')
    .filter(pair => queryParams.some(name => pair.startsWith(`${name}=`)));
  return kept.length > 0 ? `${place}?${kept.join('&')}` : place;
}

function parse(path: string): LinkRoute | undefined {
  try {
    return getStateFromPath<ScreenParams>(withPublicParams(path), config)
      ?.routes[0] as LinkRoute | undefined;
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
            stage === 'signedOut'
              ? { next: withPublicParams(path) }
              : undefined,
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
    config: { screens, initialRouteName: homes[stage] },
    getStateFromPath: path => stateForPath(path, stage),
    getPathFromState: (state, options) =>
      withPublicParams(getPathFromState(state, options)),
  };
}
