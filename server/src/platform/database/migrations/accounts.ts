import { type Migration, primary, references, required } from '../columns';

export const createAccounts: Migration = async ({ schema }) => {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', column => column.unique())
    .addColumn('emailConfirmed', 'integer', required)
    .addColumn('passwordHash', 'text')
    .addColumn('displayName', 'text', required)
    .addColumn('photoUrl', 'text')
    .addColumn('language', 'text', required)
    .addColumn('createdAt', 'integer', required)
    .addColumn('deletedAt', 'integer')
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', references('users'))
    .addColumn('pushToken', 'text')
    .addColumn('createdAt', 'integer', required)
    .addColumn('expiresAt', 'integer', required)
    .execute();
  await schema
    .createIndex('sessionsByUser')
    .on('sessions')
    .column('userId')
    .execute();
  await schema
    .createIndex('sessionsByExpiry')
    .on('sessions')
    .column('expiresAt')
    .execute();
  await schema
    .createIndex('sessionsByPushToken')
    .on('sessions')
    .column('pushToken')
    .execute();

  await schema
    .createTable('mailedLinks')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', required)
    .addColumn('purpose', 'text', required)
    .addColumn('codeHash', 'text')
    .addColumn('guesses', 'integer', required)
    .addColumn('expiresAt', 'integer', required)
    .execute();
  await schema
    .createIndex('mailedLinksByEmail')
    .on('mailedLinks')
    .column('email')
    .execute();

  await schema
    .createTable('attempts')
    .addColumn('key', 'text', primary)
    .addColumn('times', 'text', required)
    .addColumn('expiresAt', 'integer', required)
    .execute();
};
