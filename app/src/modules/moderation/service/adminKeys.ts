import type { QueryKey } from '@tanstack/react-query';
import { communityKey } from '~/services';

/** Admin's queries are never stored: they must not outlive the role on a device. */
export const adminKeys = {
  all: (communityId: string): QueryKey => communityKey(communityId, 'admin'),
  codes: (communityId: string): QueryKey =>
    communityKey(communityId, 'admin', 'codes'),
  members: (communityId: string): QueryKey =>
    communityKey(communityId, 'admin', 'members'),
  reports: (communityId: string): QueryKey =>
    communityKey(communityId, 'admin', 'reports'),
};
