import { type Migration, primary, required } from '../columns';

export const createEditor: Migration = async ({ schema }) => {
  await schema
    .createTable('editorTokens')
    .addColumn('id', 'text', primary)
    .addColumn('createdAt', 'integer', required)
    .execute();
};
