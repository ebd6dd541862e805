import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Divider,
  EmptyState,
  List,
  Screen,
  SectionTitle,
  usePageItems,
} from '~/common/ui';
import { useActiveCommunity } from '~/services';
import { CodeRow } from '../components/CodeRow';
import { NewCodeForm } from '../components/NewCodeForm';
import { useInvites } from '../hooks/useInvites';

export function CodesScreen(): ReactElement {
  const { community } = useActiveCommunity();
  const { t } = useTranslation('moderation');
  const query = useInvites(community.id);
  const invites = usePageItems(query);
  return (
    <Screen title={t('codes.title')} subtitle={community.name}>
      <List
        query={query}
        items={invites}
        keyExtractor={invite => invite.code}
        renderItem={invite => <CodeRow invite={invite} community={community} />}
        header={
          <>
            <NewCodeForm communityId={community.id} />
            <Divider band />
            {invites.length > 0 && <SectionTitle title={t('codes.issued')} />}
          </>
        }
        empty={
          <EmptyState
            icon="vpn-key"
            title={t('codes.empty')}
            message={t('codes.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
