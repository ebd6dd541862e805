import type { DirectoryEntry } from '@doorstep/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';

/** Every directory answer starts here, so that none holds a hidden member. */
export function visibleMembers(
  db: Db,
  communityId: string,
  userIds?: string[],
): SelectQueryBuilder<Tables, 'memberships' | 'users', object> {
  const query = db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .where('communityId', '=', communityId)
    .where('status', '=', 'active')
    .where('directoryVisible', '=', 1);
  return userIds ? query.where('userId', 'in', userIds) : query;
}

/** In the order of `userIds`. */
export async function readEntries(
  db: Db,
  communityId: string,
  userIds: string[],
): Promise<DirectoryEntry[]> {
  const rows = await visibleMembers(db, communityId, userIds)
    .select([
      'userId',
      'displayName',
      'photoUrl',
      'unitLabel',
      'role',
      'skills',
    ])
    .execute();
  const byId = new Map(rows.map(row => [row.userId, row]));
  return userIds.flatMap(userId => {
    const row = byId.get(userId);
    return row ? { ...row, skills: JSON.parse(row.skills) as string[] } : [];
  });
}
