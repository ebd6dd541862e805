import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import { EmptyState, QueryView, Screen } from '~/common/ui';
import { communityKey, useMe, useServices } from '~/services';
import { RequestForm } from '../components/RequestForm';
import { useQueuedChanges } from '../hooks/useQueuedChanges';
import { useRequest } from '../hooks/useRequest';
import { changeRequest } from '../service/outboxKinds';
import { requestAfter } from '../utils/queuedChanges';

export function EditRequestScreen({
  navigation,
  route,
}: ScreenProps<'HelpEdit'>): ReactElement {
  const { t } = useTranslation(['help', 'common']);
  const { outbox } = useServices();
  const me = useMe();
  const { requestId } = route.params;
  const query = useRequest(requestId);
  const changes = useQueuedChanges();

  if (query.data?.authorId !== me.id) {
    return (
      <Screen title={t('edit.title')}>
        <QueryView query={query}>
          {() => (
            <EmptyState icon="lock-outline" title={t('edit.authorOnly')} />
          )}
        </QueryView>
      </Screen>
    );
  }

  const { communityId, type, title, body, photoUrl } = requestAfter(
    query.data,
    changes,
  );
  return (
    <RequestForm
      title={t('edit.title')}
      submitLabel={t('common:save')}
      draftKey={communityKey(communityId, 'help', 'edit', requestId)}
      initial={{ type, title, body }}
      initialPhoto={{ file: null, storedUrl: photoUrl }}
      onSubmit={async (text, { file, storedUrl }) => {
        const keepPhoto = file === null && storedUrl === photoUrl;
        await outbox.add(
          changeRequest,
          { ...text, communityId, requestId, action: 'edit', keepPhoto },
          { attachment: file },
        );
      }}
      onDone={() => navigation.popTo('HelpRequest', { requestId })}
    />
  );
}
