import type { Member } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, ListRow, useSheets, useToast } from '~/common/ui';
import { useDates } from '~/i18n';
import { useServices } from '~/services';
import { useAdminAction } from '../hooks/useAdminAction';

export function FormerMemberRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation('moderation');
  const { api } = useServices();
  const { confirm } = useSheets();
  const toast = useToast();
  const dates = useDates();
  const { communityId, userId, displayName: name, removedAt, left } = member;
  const { run, isRunning } = useAdminAction(communityId);

  async function readmit(): Promise<void> {
    const question = {
      title: t('members.readmitQuestion', { name }),
      message: t('members.readmitMessage'),
      confirmLabel: t('members.readmit'),
    };
    if (!(await confirm(question))) return;
    run(async () => {
      await api.call('readmitMember', { params: { communityId, userId } });
      toast(t('members.readmitted', { name }), { icon: 'check' });
    });
  }

  const since =
    removedAt &&
    t(left ? 'members.leftOn' : 'members.removedOn', {
      date: dates.date(removedAt),
    });
  return (
    <ListRow
      title={name}
      subtitle={[member.unitLabel, since, left && t('members.rejoins')]
        .filter(Boolean)
        .join(' · ')}
      leading={<Avatar name={name} />}
      action={
        !left && (
          <Button
            compact
            variant="outlined"
            label={t('members.readmit')}
            aria-label={t('members.readmitName', { name })}
            busy={isRunning}
            onPress={() => void readmit()}
          />
        )
      }
    />
  );
}
