import { SqliteAdapter, sql } from 'kysely';
import { type Migration, primary, references, required } from '../columns';

const createRequests: Migration = async ({ schema }) => {
  await schema
    .createTable('helpRequests')
    .addColumn('id', 'text', primary)
    .addColumn('clientId', 'text', required)
    .addColumn('communityId', 'text', references('communities'))
    .addColumn('authorId', 'text', references('users'))
    .addColumn('type', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('replyCount', 'integer', required)
    .addColumn('helpfulReplyId', 'text')
    .addColumn('createdAt', 'integer', required)
    .addColumn('editedAt', 'integer')
    .addColumn('resolvedAt', 'integer')
    .addColumn('changedAt', 'integer', required)
    .addColumn('remindAt', 'integer')
    .addColumn('photoUrl', 'text')
    .addColumn('title', 'text', required)
    .addColumn('body', 'text')
    .addColumn('words', 'text', required)
    .addUniqueConstraint('helpRequestsByClientId', ['authorId', 'clientId'])
    .addUniqueConstraint('helpRequestsByTime', ['communityId', 'createdAt'])
    .execute();
  const index = (name: string) => schema.createIndex(name).on('helpRequests');
  await index('helpRequestsByStatus')
    .columns(['communityId', 'status', 'createdAt'])
    .execute();
  await index('helpRequestsByAuthor')
    .columns(['authorId', 'createdAt'])
    .execute();
  await index('helpRequestsUnanswered')
    .columns(['communityId', 'status', 'createdAt'])
    .where(sql<boolean>`"replyCount" = 0`)
    .execute();
  await index('helpRequestsToRemind')
    .column('remindAt')
    .where('remindAt', 'is not', null)
    .execute();
};

const createReplies: Migration = async ({ schema }) => {
  await schema
    .createTable('helpReplies')
    .addColumn('id', 'text', primary)
    .addColumn('clientId', 'text', required)
    .addColumn('requestId', 'text', references('helpRequests'))
    .addColumn('authorId', 'text', references('users'))
    .addColumn('deleted', 'integer', required)
    .addColumn('createdAt', 'integer', required)
    .addColumn('editedAt', 'integer')
    .addColumn('unreadBy', 'text')
    .addColumn('mailAt', 'integer')
    .addColumn('body', 'text', required)
    .addUniqueConstraint('helpRepliesByClientId', ['authorId', 'clientId'])
    .addUniqueConstraint('helpRepliesByTime', ['requestId', 'createdAt'])
    .execute();
  const index = (name: string) => schema.createIndex(name).on('helpReplies');
  await index('helpRepliesByAuthor')
    .columns(['authorId', 'createdAt'])
    .execute();
  await index('helpRepliesUnread')
    .column('unreadBy')
    .where('unreadBy', 'is not', null)
    .execute();
  await index('helpRepliesToMail')
    .column('mailAt')
    .where('mailAt', 'is not', null)
    .execute();
};

export const createHelp: Migration = async db => {
  await createRequests(db);
  await createReplies(db);

  await db.schema
    .createTable('helpWords')
    .addColumn('communityId', 'text', required)
    .addColumn('word', 'text', required)
    .addColumn('askedAt', 'integer', required)
    .addPrimaryKeyConstraint('helpWordsKey', ['communityId', 'word', 'askedAt'])
    // SQLite would otherwise store each row twice: in the table and in its key.
    .modifyEnd(
      db.getExecutor().adapter instanceof SqliteAdapter
        ? sql`without rowid`
        : sql``,
    )
    .execute();

  await db.schema
    .createTable('helpMarks')
    .addColumn('requestId', 'text', references('helpRequests'))
    .addColumn('userId', 'text', references('users'))
    .addColumn('muted', 'integer', required)
    .addPrimaryKeyConstraint('helpMarksKey', ['userId', 'requestId'])
    .execute();

  await db.schema
    .createTable('helpVisits')
    .addColumn('communityId', 'text', references('communities'))
    .addColumn('userId', 'text', references('users'))
    .addColumn('seenUpTo', 'integer', required)
    .addColumn('mailedUpTo', 'integer', required)
    .addColumn('mailedAt', 'integer', required)
    .addPrimaryKeyConstraint('helpVisitsKey', ['userId', 'communityId'])
    .execute();
};
