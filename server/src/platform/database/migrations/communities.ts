import { type Migration, primary, references, required } from '../columns';

export const createCommunities: Migration = async ({ schema }) => {
  await schema
    .createTable('communities')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('city', 'text', required)
    .addColumn('neighbourhood', 'text', required)
    .addColumn('country', 'text', required)
    .addColumn('cityKey', 'text', required)
    .addColumn('neighbourhoodKey', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('emergencyNumber', 'text', required)
    .addColumn('memberCount', 'integer', required)
    .addColumn('referentCount', 'integer', required)
    .addColumn('createdAt', 'integer', required)
    .execute();
  await schema
    .createIndex('communitiesByPlace')
    .on('communities')
    .columns(['cityKey', 'neighbourhoodKey'])
    .execute();

  await schema
    .createTable('memberships')
    .addColumn('communityId', 'text', references('communities'))
    .addColumn('userId', 'text', references('users'))
    .addColumn('role', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('unitLabel', 'text')
    .addColumn('skills', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('searchWords', 'text', required)
    .addColumn('directoryVisible', 'integer', required)
    .addColumn('notifyHelp', 'integer', required)
    .addColumn('notifyNews', 'integer', required)
    .addColumn('notifyMessages', 'integer', required)
    .addColumn('joinedAt', 'integer', required)
    .addColumn('removedAt', 'integer')
    .addColumn('removedBy', 'text')
    .addPrimaryKeyConstraint('membershipsKey', ['userId', 'communityId'])
    .execute();
  await schema
    .createIndex('membershipsByName')
    .on('memberships')
    .columns(['communityId', 'status', 'sortName', 'userId'])
    .execute();

  await schema
    .createTable('inviteCodes')
    .addColumn('code', 'text', primary)
    .addColumn('communityId', 'text', references('communities'))
    .addColumn('createdBy', 'text')
    .addColumn('maxUses', 'integer', required)
    .addColumn('uses', 'integer', required)
    .addColumn('revoked', 'integer', required)
    .addColumn('expiresAt', 'integer', required)
    .addColumn('createdAt', 'integer', required)
    .execute();
  await schema
    .createIndex('inviteCodesByAge')
    .on('inviteCodes')
    .columns(['communityId', 'createdAt', 'code'])
    .execute();
};
