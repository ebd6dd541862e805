import type { HelpRequest, RouteQuery } from '@doorstep/contract';
import type { HelpFilter, HelpView } from '../types';

type ListQuery = RouteQuery<'listHelp'>;

export const noFilter: HelpFilter = { view: 'open', type: null };

const viewQueries: Record<HelpView, ListQuery> = {
  // Left to the server: open requests, and in a search resolved ones too.
  open: {},
  unanswered: { status: 'open', only: 'unanswered' },
  mine: { status: 'all', only: 'mine' },
  resolved: { status: 'resolved' },
};

export function filterQuery({ view, type }: HelpFilter): ListQuery {
  return { ...viewQueries[view], type: type ?? undefined };
}

/** Whether the server would list the request under this filter. */
export function passesFilter(
  request: HelpRequest,
  filter: HelpFilter,
  userId: string,
): boolean {
  const { status = 'open', only, type } = filterQuery(filter);
  if (request.status === 'deleted') return false;
  if (status !== 'all' && request.status !== status) return false;
  if (type && request.type !== type) return false;
  if (only === 'mine') return request.authorId === userId;
  return only !== 'unanswered' || request.replyCount === 0;
}
