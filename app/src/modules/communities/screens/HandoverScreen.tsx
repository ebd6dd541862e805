import type { Member } from '@doorstep/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import {
  Avatar,
  EmptyState,
  List,
  ListRow,
  Screen,
  SearchField,
  usePageItems,
  useSettled,
  useSheets,
  useToast,
} from '~/common/ui';
import { useAttempt } from '~/common/useAttempt';
import { useServices } from '~/services';
import { useSuccessors } from '../hooks/useSuccessors';

function SuccessorRow({
  member,
  onAppointed,
}: {
  member: Member;
  onAppointed: () => void;
}): ReactElement {
  const { t } = useTranslation('communities');
  const { api, session } = useServices();
  const { confirm } = useSheets();
  const toast = useToast();
  const { communityId, userId, displayName: name } = member;
  const appoint = useAttempt(async () => {
    const agreed = await confirm({
      title: t('handover.question', { name }),
      message: t('handover.message'),
      confirmLabel: t('handover.confirm'),
    });
    if (!agreed) return;
    await api.call('setMemberRole', {
      params: { communityId, userId },
      body: { role: 'referent' },
    });
    await session.refresh();
    toast(t('handover.done', { name }));
    onAppointed();
  });
  return (
    <ListRow
      leading={<Avatar name={name} photoUrl={member.photoUrl} />}
      title={name}
      subtitle={member.unitLabel}
      onPress={appoint.run}
    />
  );
}

export function HandoverScreen({
  navigation,
  route,
}: ScreenProps<'Handover'>): ReactElement {
  const { t } = useTranslation('communities');
  const [search, setSearch] = useState('');
  const query = useSuccessors(route.params.communityId, useSettled(search));
  return (
    <Screen title={t('handover.title')}>
      <SearchField
        label={t('handover.search')}
        value={search}
        onChangeText={setSearch}
      />
      <List
        query={query}
        items={usePageItems(query)}
        keyExtractor={member => member.userId}
        renderItem={member => (
          <SuccessorRow member={member} onAppointed={navigation.goBack} />
        )}
        empty={<EmptyState icon="person-search" title={t('handover.empty')} />}
      />
    </Screen>
  );
}
