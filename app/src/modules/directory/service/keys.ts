import type { QueryKey } from '@tanstack/react-query';
import { communityKey } from '~/services';

export const blocksKey: QueryKey = ['blocks'];

export function directoryKey(
  communityId: string,
  ...parts: unknown[]
): QueryKey {
  return communityKey(communityId, 'directory', ...parts);
}
