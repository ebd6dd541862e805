import { type Migration, primary, required } from '../columns';

export const createPlatform: Migration = async ({ schema }) => {
  await schema
    .createTable('jobs')
    .addColumn('name', 'text', primary)
    .addColumn('dueAt', 'integer', required)
    .execute();

  await schema
    .createTable('mailQueue')
    .addColumn('id', 'text', primary)
    .addColumn('recipient', 'text', required)
    .addColumn('content', 'text', required)
    .addColumn('lane', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('dueAt', 'integer', required)
    .addColumn('expiresAt', 'integer', required)
    .execute();
  await schema
    .createIndex('mailQueueByTurn')
    .on('mailQueue')
    .columns(['lane', 'dueAt'])
    .execute();

  await schema
    .createTable('relayedEvents')
    .addColumn('id', 'text', primary)
    .addColumn('event', 'text', required)
    .execute();
};
