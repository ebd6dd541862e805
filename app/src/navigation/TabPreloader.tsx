import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves the screen that has just opened time to settle. */
const pauseMs = 200;
/** After a tap, a browser may grant no idle moment until it next draws. */
const patienceMs = 1000;

function whenIdle(run: () => void): () => void {
  let idle: number | undefined;
  const timer = setTimeout(() => {
    // Safari has no idle callbacks.
    if (typeof requestIdleCallback === 'undefined') run();
    else idle = requestIdleCallback(run, { timeout: patienceMs });
  }, pauseMs);
  return () => {
    clearTimeout(timer);
    if (idle) cancelIdleCallback(idle);
  };
}

/** Draws the tabs not yet visited, one at a time in idle moments, so that a first visit is as quick as a later one. */
export function TabPreloader({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>): null {
  const isInFront = useIsFocused();
  const next = state.routes.find(
    ({ key }) =>
      !state.preloadedRouteKeys.includes(key) &&
      !state.history.some(visit => visit.key === key),
  )?.name;
  useEffect(() => {
    if (isInFront && next) return whenIdle(() => navigation.preload(next));
  }, [isInFront, next, navigation]);
  return null;
}
