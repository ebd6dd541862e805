import type { Alert, Page } from '@doorstep/contract';
import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import { communityKey, placeInPages, refreshQueries } from '~/services';

export type AlertGroup = 'unresolved' | 'resolved';
type AlertPages = InfiniteData<Page<Alert>>;

export const alertKeys = {
  lists: (communityId: string): QueryKey => communityKey(communityId, 'alerts'),
  list: (communityId: string, group: AlertGroup): QueryKey =>
    communityKey(communityId, 'alerts', group),
  counts: (): QueryKey => ['activeAlerts'],
  details: (): QueryKey => ['alert'],
  detail: (alertId: string): QueryKey => ['alert', alertId],
};

const groups = ['unresolved', 'resolved'] as const;

/** The latest copy on this device, so that an alert seen in a list opens offline. */
export function findAlert(
  queryClient: QueryClient,
  communityId: string,
  alertId: string,
): Alert | undefined {
  const listed = groups.flatMap(
    group =>
      queryClient
        .getQueryData<AlertPages>(alertKeys.list(communityId, group))
        ?.pages.flatMap(page => page.items) ?? [],
  );
  return [queryClient.getQueryData<Alert>(alertKeys.detail(alertId)), ...listed]
    .filter((alert): alert is Alert => alert?.id === alertId)
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))[0];
}

/** Applies an answer or a frame. They can arrive in either order, so the later change wins. */
export function storeAlert(queryClient: QueryClient, alert: Alert): void {
  const known = findAlert(queryClient, alert.communityId, alert.id);
  if (known && known.updatedAt > alert.updatedAt) return;

  const home: AlertGroup =
    alert.status === 'resolved' ? 'resolved' : 'unresolved';
  queryClient.setQueryData(alertKeys.detail(alert.id), alert);
  for (const group of groups) {
    const key = alertKeys.list(alert.communityId, group);
    const data = queryClient.setQueryData<AlertPages>(
      key,
      old =>
        old && {
          ...old,
          pages: placeInPages(old.pages, alert, group === home),
        },
    );
    const isListed = data?.pages.some(page =>
      page.items.some(item => item.id === alert.id),
    );
    if (isListed !== (group === home)) void refreshQueries(queryClient, key);
  }
}
