import { useState, type ReactElement } from 'react';
import { useDepartureNotice } from '~/modules/communities';
import { useSession } from '~/services';
import type { Stage } from './places';
import { StageNavigator } from './StageNavigator';
import { useLinkRescue } from './useLinkRescue';

/** Starts a new history whenever the person or their stage changes, so no screen outlives its session. */
export function Navigation(): ReactElement {
  const { status, user, active } = useSession();
  useDepartureNotice();
  const rescueLink = useLinkRescue();
  const stage: Stage =
    status !== 'signedIn' ? 'signedOut' : active ? 'member' : 'newcomer';
  const key = `${stage} ${user?.id}`;
  const [launchKey, setLaunchKey] = useState<string | null>(key);
  if (launchKey !== null && launchKey !== key) setLaunchKey(null);
  return (
    <StageNavigator
      key={key}
      stage={stage}
      atLaunch={key === launchKey}
      onOpenPath={rescueLink}
    />
  );
}
