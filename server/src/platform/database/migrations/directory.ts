import { type Migration, references, required } from '../columns';

export const createDirectory: Migration = async ({ schema }) => {
  await schema
    .createTable('blocks')
    .addColumn('userId', 'text', references('users'))
    .addColumn('blockedId', 'text', references('users'))
    .addColumn('createdAt', 'integer', required)
    .addPrimaryKeyConstraint('blocksKey', ['userId', 'blockedId'])
    .execute();
  await schema
    .createIndex('blocksByBlocked')
    .on('blocks')
    .column('blockedId')
    .execute();
};
