import type {
  HelpDetail,
  HelpReply,
  HelpRequest,
  Page,
} from '@doorstep/contract';
import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import { placeInPages, refreshQueries } from '~/services';
import { passesFilter } from '../utils/filters';
import { helpKeys, type ListScope } from './keys';

type ListData = InfiniteData<Page<HelpRequest>>;

// Frames and answers can overtake each other, and a row that has left a list
// no longer shows how recent it was.
const latestChanges = new WeakMap<QueryClient, Map<string, string>>();

function latestChangesOf(client: QueryClient): Map<string, string> {
  const changes = latestChanges.get(client) ?? new Map<string, string>();
  latestChanges.set(client, changes);
  return changes;
}

/** Changes cached data, without making it look any more recent than it is. */
function amend<Data>(
  client: QueryClient,
  queryKey: QueryKey,
  change: (data: Data) => Data,
): void {
  const state = client.getQueryState<Data>(queryKey);
  if (state?.data === undefined) return void refreshQueries(client, queryKey);
  client.setQueryData(queryKey, change(state.data), {
    updatedAt: state.dataUpdatedAt,
  });
  if (state.isInvalidated)
    void client.invalidateQueries({ queryKey, refetchType: 'none' });
}

function updateLists(client: QueryClient, request: HelpRequest): void {
  latestChangesOf(client).set(request.id, request.changedAt);
  const lists = client
    .getQueryCache()
    .findAll({ queryKey: helpKeys.lists(request.communityId) });
  for (const { queryKey } of lists) {
    const scope = queryKey[queryKey.length - 1] as ListScope;
    const belongs = passesFilter(request, scope, scope.userId);
    amend<ListData>(client, queryKey, data => ({
      ...data,
      pages: placeInPages(data.pages, request, belongs),
    }));
  }
  void refreshQueries(client, helpKeys.searches(request.communityId));
}

/** The copy of a request that some list holds, to show until the request itself has loaded. */
export function findListed(
  client: QueryClient,
  communityId: string,
  requestId: string,
): HelpRequest | undefined {
  return client
    .getQueriesData<ListData>({ queryKey: helpKeys.lists(communityId) })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(request => request.id === requestId);
}

/** Takes in a `help` frame. Only those who have the request open fetch anything of it. */
export function receiveRequest(
  client: QueryClient,
  request: HelpRequest,
  userId: string | undefined,
): void {
  const { id, communityId } = request;
  if (request.changedAt < (latestChangesOf(client).get(id) ?? '')) return;
  const staysOpen =
    request.status === 'open' &&
    findListed(client, communityId, id)?.status === 'open';
  updateLists(client, request);
  if (request.status === 'deleted') {
    // Or its text would stay on the device, since a failed fetch keeps what is cached.
    amend<HelpDetail>(client, helpKeys.request(id), detail => ({
      ...detail,
      ...request,
    }));
    amend<HelpReply[]>(client, helpKeys.replies(id), () => []);
  } else {
    void refreshQueries(client, helpKeys.request(id));
    void refreshQueries(client, helpKeys.replies(id));
  }
  if (!staysOpen || request.authorId === userId)
    void refreshQueries(client, helpKeys.activity(communityId));
}

/** Takes in the answer to one of this device's writes. */
export function storeRequest(client: QueryClient, detail: HelpDetail): void {
  const { muted, authorUnavailable, ...request } = detail;
  const latest = latestChangesOf(client).get(detail.id) ?? '';
  if (detail.changedAt > latest) updateLists(client, request);
  client.setQueryData(helpKeys.request(detail.id), detail);
  if (detail.changedAt < latest)
    void refreshQueries(client, helpKeys.request(detail.id));
}

export function storeReply(client: QueryClient, reply: HelpReply): void {
  amend<HelpReply[]>(client, helpKeys.replies(reply.requestId), replies =>
    [...replies.filter(({ id }) => id !== reply.id), reply].sort((a, b) =>
      a.createdAt < b.createdAt ? -1 : 1,
    ),
  );
}

export function dropReply(
  client: QueryClient,
  requestId: string,
  replyId: string,
): void {
  amend<HelpReply[]>(client, helpKeys.replies(requestId), replies =>
    replies.filter(({ id }) => id !== replyId),
  );
}
