import { sql } from 'kysely';
import type { Migration } from '../columns';

/** SQLite keeps no statistics here, and picks the index with the most equal columns. */
export const indexLookups: Migration = async ({ schema }) => {
  await schema
    .createIndex('membershipsByCommunity')
    .on('memberships')
    .columns(['communityId', 'status', 'userId', 'role'])
    .execute();
  await schema
    .createIndex('helpRequestsByAuthorAndStatus')
    .on('helpRequests')
    .columns(['authorId', 'communityId', 'status', 'createdAt'])
    .execute();
  await schema
    .createIndex('feedItemsOfEditor')
    .on('feedItems')
    .column('id')
    .where(sql<boolean>`"scope" <> 'community'`)
    .execute();
};
