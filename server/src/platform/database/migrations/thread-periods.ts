import { sql } from 'kysely';
import type { Migration } from '../columns';

export const indexThreadsByPeriod: Migration = async db => {
  await db.schema.dropIndex('threadsByRecency').execute();
  await db.schema
    .alterTable('threads')
    .addColumn('period', 'integer', column => column.notNull().defaultTo(0))
    .execute();
  await sql`update "threads" set "period" = ("lastMessageAt" + 599999) / 600000`.execute(
    db,
  );
  await db.schema
    .createIndex('threadsByPeriod')
    .on('threads')
    .columns(['userId', 'period'])
    .execute();
};
