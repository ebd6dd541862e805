import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Loading } from '~/common/ui';
import { useServices, useSession } from '~/services';
import { keepWaitingLink } from './waitingLink';

/** Acts on what any link may carry: `community` to switch to, and `next` to open after signing in. */
export function LinkParams({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  const { community, next }: { community?: string; next?: string } =
    useRoute().params ?? {};
  const navigation = useNavigation();
  const { session, device } = useServices();
  const { active, memberships } = useSession();
  const switching =
    community !== active?.community.id &&
    memberships.some(each => each.community.id === community);

  useEffect(() => {
    if (!community) return;
    if (switching) session.selectCommunity(community);
    else navigation.setParams({ community: undefined } as never);
  }, [community, switching, session, navigation]);

  useEffect(() => {
    if (next) keepWaitingLink(device.preferences, next);
  }, [next, device]);

  return switching ? <Loading /> : children;
}
