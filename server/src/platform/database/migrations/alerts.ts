import { type Migration, primary, references, required } from '../columns';

export const createAlerts: Migration = async ({ schema }) => {
  await schema
    .createTable('alerts')
    .addColumn('id', 'text', primary)
    .addColumn('clientId', 'text', required)
    .addColumn('communityId', 'text', references('communities'))
    .addColumn('authorId', 'text', references('users'))
    .addColumn('category', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('photoUrl', 'text')
    .addColumn('audience', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('resolved', 'integer', required)
    .addColumn('note', 'text')
    .addColumn('raisedAt', 'integer')
    .addColumn('createdAt', 'integer', required)
    .addColumn('updatedAt', 'integer', required)
    .execute();
  await schema
    .createIndex('alertsByClientId')
    .unique()
    .on('alerts')
    .columns(['authorId', 'clientId'])
    .execute();
  await schema
    .createIndex('alertsByAuthor')
    .on('alerts')
    .columns(['authorId', 'communityId', 'createdAt'])
    .execute();
  await schema
    .createIndex('alertsByAge')
    .on('alerts')
    .columns(['communityId', 'createdAt', 'id'])
    .execute();
  await schema
    .createIndex('alertsByState')
    .on('alerts')
    .columns(['communityId', 'resolved', 'createdAt', 'id'])
    .execute();
};
