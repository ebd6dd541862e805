import { type Migration, primary, references, required } from '../columns';

export const createMessages: Migration = async ({ schema }) => {
  await schema
    .createTable('threads')
    .addColumn('id', 'text', required)
    .addColumn('userId', 'text', references('users'))
    .addColumn('otherId', 'text', references('users'))
    .addColumn('communityId', 'text', references('communities'))
    .addColumn('openedAt', 'integer')
    .addColumn('stamp', 'integer', required)
    .addColumn('lastMessageAt', 'integer', required)
    .addColumn('unread', 'integer', required)
    .addColumn('readUpTo', 'integer')
    .addColumn('muted', 'integer', required)
    .addColumn('mailAt', 'integer')
    .addColumn('revision', 'integer', required)
    .addPrimaryKeyConstraint('threadsKey', ['id', 'userId'])
    .execute();
  await schema
    .createIndex('threadsByPair')
    .unique()
    .on('threads')
    .columns(['userId', 'otherId', 'communityId'])
    .execute();
  await schema
    .createIndex('threadsByRecency')
    .on('threads')
    .columns(['userId', 'lastMessageAt', 'id'])
    .execute();
  await schema
    .createIndex('threadsToMail')
    .on('threads')
    .column('mailAt')
    .where('mailAt', 'is not', null)
    .execute();

  // No foreign keys: each costs a look-up for every message, and the send rule
  // has just locked the rows that they would check.
  await schema
    .createTable('messages')
    .addColumn('id', 'text', primary)
    .addColumn('conversationId', 'text', required)
    .addColumn('senderId', 'text', required)
    .addColumn('clientId', 'text', required)
    .addColumn('text', 'text')
    .addColumn('imageUrl', 'text')
    .addColumn('about', 'text')
    .addColumn('removed', 'text')
    .addColumn('sentAt', 'integer', required)
    .addColumn('changedAt', 'integer')
    .execute();
  await schema
    .createIndex('messagesByClientId')
    .unique()
    .on('messages')
    .columns(['clientId', 'senderId'])
    .execute();
  await schema
    .createIndex('messagesInOrder')
    .unique()
    .on('messages')
    .columns(['conversationId', 'sentAt'])
    .execute();
  await schema
    .createIndex('messagesByChange')
    .on('messages')
    .columns(['conversationId', 'changedAt'])
    .where('changedAt', 'is not', null)
    .execute();
};
