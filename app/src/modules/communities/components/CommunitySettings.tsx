import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Divider, ListRow, SectionTitle, ToggleRow } from '~/common/ui';
import { useActiveCommunity, useMe, useServices } from '~/services';
import { MembershipToggle } from './MembershipToggle';

/** The part of Settings that belongs to the active community. */
export function CommunitySettings({
  notificationBanners,
}: {
  notificationBanners?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('communities');
  const { push, device } = useServices();
  const navigation = useNavigation();
  const me = useMe();
  const { community, membership } = useActiveCommunity();

  function fireTest(): void {
    push.fireTest({
      id: device.uuid(),
      kind: 'news',
      communityId: community.id,
      targetId: community.id,
      path: '/settings',
      title: t('settings.testTitle'),
      body: t('settings.testBody'),
      priority: 'normal',
    });
  }

  return (
    <>
      <ListRow
        leading={
          <Avatar name={me.displayName} photoUrl={me.photoUrl} size={56} />
        }
        title={me.displayName}
        subtitle={[membership.unitLabel, t('profile.edit')]
          .filter(Boolean)
          .join(' · ')}
        chevron
        onPress={() => navigation.navigate('Profile')}
      />
      <Divider band />
      <SectionTitle title={t('settings.notifications')} />
      {notificationBanners}
      <ToggleRow
        icon="warning-amber"
        label={t('settings.alerts')}
        hint={t('settings.alertsHint')}
        value
        disabled
        onChange={() => undefined}
      />
      <MembershipToggle
        name="notifyHelp"
        icon="volunteer-activism"
        label={t('settings.notifyHelp')}
      />
      <MembershipToggle
        name="notifyNews"
        icon="article"
        label={t('settings.notifyNews')}
      />
      <MembershipToggle
        name="notifyMessages"
        icon="chat-bubble-outline"
        label={t('settings.notifyMessages')}
      />
      <ListRow
        icon="notifications-none"
        title={t('settings.test')}
        onPress={fireTest}
      />
      <Divider />
      <SectionTitle title={t('settings.privacy')} />
      <MembershipToggle
        name="directoryVisible"
        icon="people-outline"
        label={t('profile.visible')}
        hint={t('profile.visibleHint')}
      />
      <ListRow
        icon="handyman"
        title={t('settings.skills')}
        subtitle={membership.skills.join(', ')}
        chevron
        onPress={() => navigation.navigate('Skills')}
      />
      <ListRow
        icon="block"
        title={t('settings.blocked')}
        chevron
        onPress={() => navigation.navigate('Blocked')}
      />
      <Divider />
    </>
  );
}
