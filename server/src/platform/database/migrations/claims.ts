import { type Migration, required } from '../columns';

export const createClaims: Migration = async ({ schema }) => {
  await schema
    .createTable('claims')
    .addColumn('userId', 'text', required)
    .addColumn('clientId', 'text', required)
    .addColumn('withdrawn', 'integer', required)
    .addPrimaryKeyConstraint('claimsKey', ['userId', 'clientId'])
    .execute();
};
