import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, useSheets } from '~/common/ui';
import { useAttempt } from '~/common/useAttempt';
import { useGoHome } from '~/common/useGoHome';
import { useActiveCommunity, useMemberships, useServices } from '~/services';
import { isLastReferent } from '../utils/isLastReferent';

export function LeaveRow(): ReactElement {
  const { t } = useTranslation('communities');
  const { api, session, userId } = useServices();
  const { confirm, showMenu } = useSheets();
  const navigation = useNavigation();
  const goHome = useGoHome();
  const hasOthers = useMemberships().length > 1;
  const { community, membership } = useActiveCommunity();
  const { id: communityId, name } = community;

  async function leave(): Promise<void> {
    const agreed = await confirm({
      title: t('leave.title', { name }),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      danger: true,
    });
    if (!agreed) return;
    await api.call('removeMember', { params: { communityId, userId } });
    await session.refresh();
    if (hasOthers) goHome();
  }

  const start = useAttempt(async () => {
    // The counts on the device may be older than another referent's departure.
    const current = await api.call('getCommunity', { params: { communityId } });
    if (!isLastReferent({ community: current, membership })) return leave();
    showMenu({
      title: t('leave.lastTitle'),
      message: t('leave.lastMessage', { name }),
      actions: [
        {
          icon: 'how-to-reg',
          label: t('leave.handOver'),
          onPress: () => navigation.navigate('Handover', { communityId }),
        },
        {
          icon: 'exit-to-app',
          label: t('leave.anyway'),
          danger: true,
          onPress: leave,
        },
      ],
    });
  });

  return (
    <ListRow
      icon="exit-to-app"
      danger
      title={t('leave.action')}
      subtitle={name}
      onPress={start.run}
    />
  );
}
