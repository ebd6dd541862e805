import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useWatched } from '~/services';
import type { Watchable } from '~/services/core';

const delayBehindMs = 300;

/** As `useWatched`, but a screen behind another is told late, so that the one in front is drawn first. */
export function useWatchedInFront<T>({ get, subscribe }: Watchable<T>): T {
  const navigation = useNavigation();
  return useWatched({
    get,
    subscribe: useCallback(
      listener => {
        let timer: ReturnType<typeof setTimeout> | undefined;
        const tell = (): void => {
          clearTimeout(timer);
          timer = undefined;
          listener();
        };
        const stops = [
          navigation.addListener('focus', tell),
          subscribe(() => {
            if (navigation.isFocused()) tell();
            else timer ??= setTimeout(tell, delayBehindMs);
          }),
        ];
        return () => {
          clearTimeout(timer);
          stops.forEach(stop => stop());
        };
      },
      [navigation, subscribe],
    ),
  });
}
