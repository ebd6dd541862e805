import { useCallback, useEffect } from 'react';
import { Linking } from 'react-native';
import { ApiError, useServices } from '~/services';
import { routeForPath } from './links';
import { keepWaitingLink } from './waitingLink';

const origin = /^(doorstep:\/\/|https?:\/\/[^/]+)\/?/;

/**
 * A link opens at once on a saved session, which the server may have ended.
 * If so, the link waits for the next sign-in. Returns the same check for
 * paths that arrive another way.
 */
export function useLinkRescue(): (link: string) => void {
  const { session, device } = useServices();

  const rescue = useCallback(
    (link: string | null) => {
      const path = link?.replace(origin, '/') ?? '/';
      const needsSession =
        routeForPath(path, 'member') && !routeForPath(path, 'signedOut');
      if (path === '/' || !needsSession) return;
      const keep = (): void => keepWaitingLink(device.preferences, path);
      if (!session.token) return keep();
      session.refresh().catch((error: unknown) => {
        if (error instanceof ApiError && error.code === 'unauthenticated')
          keep();
      });
    },
    [session, device],
  );

  useEffect(() => {
    void Linking.getInitialURL().then(rescue);
    const links = Linking.addEventListener('url', ({ url }) => rescue(url));
    return () => links.remove();
  }, [rescue]);

  return rescue;
}
