import type { HelpDetail } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import {
  EmptyState,
  errorCode,
  ErrorState,
  isGone,
  Loading,
  ScrollScreen,
  useFailure,
} from '~/common/ui';
import { useQuietAbout } from '~/modules/notifications';
import { useActiveCommunity, useServices } from '~/services';
import { KeptDraft } from '../components/KeptDraft';
import { RequestThread } from '../components/RequestThread';
import { UnsentChanges, UnsentReplies } from '../components/UnsentItems';
import { useQueuedChanges } from '../hooks/useQueuedChanges';
import { useReplies } from '../hooks/useReplies';
import { useRequest } from '../hooks/useRequest';
import { findListed } from '../service/cache';
import { requestAfter } from '../utils/queuedChanges';

export function RequestScreen({
  route,
}: ScreenProps<'HelpRequest'>): ReactElement {
  const { t } = useTranslation('help');
  const { queryClient } = useServices();
  const { community } = useActiveCommunity();
  const { requestId } = route.params;
  const query = useRequest(requestId);
  const { error, retry } = useFailure(query);
  const replies = useReplies(requestId);
  const changes = useQueuedChanges();
  useQuietAbout(requestId);

  // The list's copy opens at once, and offline too.
  const listed = query.data
    ? undefined
    : findListed(queryClient, community.id, requestId);
  const known: HelpDetail | undefined =
    query.data ??
    (listed && { ...listed, muted: false, authorUnavailable: false });
  const request = known && requestAfter(known, changes);
  const deleted =
    request?.status === 'deleted' || errorCode(error) === 'request_deleted';

  if (request && !deleted && !isGone(error))
    return <RequestThread key={requestId} request={request} query={replies} />;

  return (
    <ScrollScreen title={t('request.title')}>
      {deleted ? (
        <EmptyState icon="delete-outline" title={t('request.deleted')} />
      ) : error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <Loading />
      )}
      <UnsentChanges requestId={requestId} />
      <UnsentReplies requestId={requestId} />
      <KeptDraft requestId={requestId} />
    </ScrollScreen>
  );
}
