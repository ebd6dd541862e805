import { type Migration, primary, references, required } from '../columns';

export const createInfo: Migration = async ({ schema }) => {
  await schema
    .createTable('infoEntries')
    .addColumn('id', 'text', primary)
    .addColumn('communityId', 'text', references('communities'))
    .addColumn('createdBy', 'text', references('users'))
    .addColumn('clientId', 'text', required)
    .addColumn('section', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text')
    .addColumn('fileUrl', 'text')
    .addColumn('fileName', 'text')
    .addColumn('phone', 'text')
    .addColumn('weekday', 'integer')
    .addColumn('sortKey', 'text', required)
    .addColumn('updatedBy', 'text', references('users'))
    .addColumn('updatedAt', 'integer', required)
    .addColumn('deleted', 'integer', required)
    .addUniqueConstraint('infoEntriesByClientId', ['createdBy', 'clientId'])
    .execute();
  await schema
    .createIndex('infoEntriesInOrder')
    .on('infoEntries')
    .columns(['communityId', 'deleted', 'sortKey'])
    .execute();
};
