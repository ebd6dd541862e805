import { type Migration, primary, required } from '../columns';

export const createServices: Migration = async ({ schema }) => {
  await schema
    .createTable('services')
    .addColumn('id', 'text', primary)
    .addColumn('country', 'text', required)
    .addColumn('city', 'text', required)
    .addColumn('cityKey', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('isPaid', 'integer', required)
    .addColumn('isDeal', 'integer', required)
    .addColumn('url', 'text', required)
    .addColumn('hidden', 'integer', required)
    .addColumn('sortKey', 'text', required)
    .addColumn('words', 'text', required)
    .execute();
  await schema
    .createIndex('servicesByCity')
    .on('services')
    .columns(['cityKey', 'sortKey', 'id'])
    .execute();
};
