import type { Community, Member, Role } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSheets } from '~/common/ui';
import { useMe, useServices } from '~/services';
import { useAdminAction } from './useAdminAction';

/** Opens what a referent can do about one current member. */
export function useMemberMenu(
  community: Community,
  remove: (members: Member[]) => unknown,
): (member: Member) => void {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { api, session } = useServices();
  const { confirm, showMenu } = useSheets();
  const { run } = useAdminAction(community.id);
  const me = useMe();
  const communityId = community.id;

  return member => {
    const { userId, displayName: name } = member;
    const isMe = userId === me.id;
    const change =
      member.role === 'member' ? 'promote' : isMe ? 'stepDown' : 'demote';
    const role: Role = change === 'promote' ? 'referent' : 'member';
    const isLast = isMe && community.referentCount === 1;

    async function changeRole(): Promise<void> {
      const isSure = await confirm({
        title: t(`members.${change}Question`, { name }),
        message: isLast
          ? t('members.stepDownLast')
          : t(`members.${change}Message`),
        confirmLabel: t(`members.${change}`),
        danger: role === 'member',
      });
      if (!isSure) return;
      run(async () => {
        await api.call('setMemberRole', {
          params: { communityId, userId },
          body: { role },
        });
        await session.refresh();
      });
    }

    showMenu({
      title: name,
      message: member.unitLabel ?? undefined,
      actions: [
        !isMe && {
          icon: 'chat-bubble-outline',
          label: t('members.message'),
          onPress: () =>
            navigation.navigate('Thread', { communityId, userId, name }),
        },
        {
          icon: role === 'referent' ? 'add-moderator' : 'remove-moderator',
          label: t(`members.${change}`),
          onPress: changeRole,
        },
        !isMe && {
          icon: 'person-remove',
          label: t('members.remove'),
          danger: true,
          onPress: () => remove([member]),
        },
      ],
    });
  };
}
