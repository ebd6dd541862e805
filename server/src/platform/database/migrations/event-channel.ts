import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { type Migration, primary } from '../columns';

export const createEventChannel: Migration = async db => {
  await db.schema
    .createTable('eventChannel')
    .addColumn('name', 'text', primary)
    .execute();
  const name = `doorstep_${randomBytes(24).toString('hex')}`;
  await sql`insert into "eventChannel" values (${name})`.execute(db);
};
