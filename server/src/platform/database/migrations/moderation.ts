import { type Migration, primary, references, required } from '../columns';

export const createModeration: Migration = async ({ schema }) => {
  await schema
    .createTable('reports')
    .addColumn('id', 'text', primary)
    .addColumn('clientId', 'text', required)
    .addColumn('reporterId', 'text', references('users'))
    .addColumn('reason', 'text', required)
    .addColumn('targetType', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('communityId', 'text')
    .addColumn('authorId', 'text')
    .addColumn('title', 'text')
    .addColumn('text', 'text', required)
    .addColumn('photoUrl', 'text')
    .addColumn('handled', 'integer', required)
    .addColumn('outcome', 'text')
    .addColumn('handledBy', 'text')
    .addColumn('handledAt', 'integer')
    .addColumn('createdAt', 'integer', required)
    .execute();
  await schema
    .createIndex('reportsByClientId')
    .unique()
    .on('reports')
    .columns(['reporterId', 'clientId'])
    .execute();
  await schema
    .createIndex('reportsByCommunity')
    .on('reports')
    .columns(['communityId', 'handled', 'createdAt', 'id'])
    .execute();
  await schema
    .createIndex('reportsByState')
    .on('reports')
    .columns(['handled', 'createdAt', 'id'])
    .execute();
  await schema
    .createIndex('reportsByTarget')
    .on('reports')
    .columns(['targetId', 'targetType'])
    .execute();
  await schema
    .createIndex('reportsByAuthor')
    .on('reports')
    .columns(['authorId'])
    .execute();
};
