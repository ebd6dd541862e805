import { type Migration, primary, required } from '../columns';

export const createFeed: Migration = async ({ schema }) => {
  await schema
    .createTable('feedItems')
    .addColumn('id', 'text', primary)
    .addColumn('scope', 'text', required)
    .addColumn('scopeKey', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('imageUrl', 'text')
    .addColumn('category', 'text')
    .addColumn('eventStart', 'integer')
    .addColumn('place', 'text')
    .addColumn('createdAt', 'integer', required)
    .addColumn('hidden', 'integer', required)
    .addColumn('authorId', 'text', column => column.references('users.id'))
    .addColumn('clientId', 'text')
    .addColumn('editedAt', 'integer')
    .addColumn('updatedBy', 'text')
    .addColumn('imageBy', 'text')
    .addColumn('country', 'text')
    .addColumn('city', 'text')
    .addColumn('neighbourhood', 'text')
    .addColumn('body', 'text', required)
    .addUniqueConstraint('feedItemsByClientId', ['authorId', 'clientId'])
    .execute();
  await schema
    .createIndex('feedItemsByAge')
    .on('feedItems')
    .columns(['scopeKey', 'hidden', 'createdAt', 'id'])
    .execute();
  await schema
    .createIndex('feedItemsByKind')
    .on('feedItems')
    .columns(['scopeKey', 'hidden', 'kind', 'createdAt', 'id'])
    .execute();
};
