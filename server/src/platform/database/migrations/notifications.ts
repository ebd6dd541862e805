import { type Migration, primary, references, required } from '../columns';

export const createNotifications: Migration = async ({ schema }) => {
  await schema
    .createTable('notifications')
    .addColumn('id', 'text', primary)
    .addColumn('communityId', 'text', references('communities'))
    .addColumn('createdAt', 'integer', required)
    .execute();

  await schema
    .createTable('unsubscribeLinks')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', references('users'))
    .addColumn('communityId', 'text', references('communities'))
    .addColumn('toggle', 'text', required)
    .addColumn('expiresAt', 'integer', required)
    .execute();
  await schema
    .createIndex('unsubscribeLinksByUser')
    .on('unsubscribeLinks')
    .column('userId')
    .execute();
  await schema
    .createIndex('unsubscribeLinksByExpiry')
    .on('unsubscribeLinks')
    .column('expiresAt')
    .execute();
};
