import type { QueryKey } from '@tanstack/react-query';
import { communityKey } from '~/services';
import type { HelpFilter } from '../types';

/** What a list's key ends with: all that is needed to tell which requests belong in it. */
export interface ListScope extends HelpFilter {
  userId: string;
}

export const helpKeys = {
  lists: (communityId: string): QueryKey =>
    communityKey(communityId, 'help', 'list'),
  list: (communityId: string, scope: ListScope): QueryKey => [
    ...helpKeys.lists(communityId),
    scope,
  ],
  searches: (communityId: string): QueryKey =>
    communityKey(communityId, 'help', 'search'),
  activity: (communityId: string): QueryKey =>
    communityKey(communityId, 'help', 'activity'),
  // A link names a request without its community.
  request: (requestId: string): QueryKey => ['help', 'request', requestId],
  replies: (requestId: string): QueryKey => ['help', 'replies', requestId],
};
