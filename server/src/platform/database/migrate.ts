import { type Kysely, sql } from 'kysely';
import { HostError } from '../host-error';
import { type Migration, primary } from './columns';
import type { Db } from './database';
import { migrations } from './migrations';

export type Migrations = Record<string, Migration>;

export function refuseNewerData(applied: string[], known: Migrations): void {
  const unknown = applied.find(name => !Object.hasOwn(known, name));
  if (unknown !== undefined) {
    throw new HostError(
      `This data was written by a newer release of Doorstep (it has "${unknown}"). It is untouched: upgrade Doorstep to open it.`,
    );
  }
}

/** Makes other servers that are migrating wait for this transaction. */
export async function lockSchema(trx: Db, isPostgres: boolean): Promise<void> {
  if (!isPostgres) return;
  await sql`select pg_advisory_xact_lock(hashtext('doorstep migrations ' || current_schema()))`.execute(
    trx,
  );
}

/** Applies what is missing of `wanted`, inside the caller's transaction. */
export async function applyMigrations(
  trx: Db,
  wanted: Migrations,
): Promise<void> {
  await trx.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', primary)
    .execute();
  const rows = await trx.selectFrom('migrations').select('name').execute();
  const applied = rows.map(row => row.name);
  refuseNewerData(applied, wanted);
  for (const [name, migration] of Object.entries(wanted)) {
    if (applied.includes(name)) continue;
    await migration(trx as Kysely<unknown>);
    await trx.insertInto('migrations').values({ name }).execute();
  }
}

async function refuseNarrowEncoding(db: Db): Promise<void> {
  const { rows } = await sql<{
    name: string;
  }>`select current_setting('server_encoding') as name`.execute(db);
  const name = rows[0]?.name;
  if (name !== 'UTF8' && name !== 'SQL_ASCII') {
    throw new HostError(
      `The database's encoding is ${name}, which cannot hold every message. Create it with "createdb --encoding UTF8 --template template0".`,
    );
  }
}

/** All pending migrations are applied, or none. */
export async function migrate(
  db: Db,
  isPostgres: boolean,
  wanted: Migrations = migrations,
): Promise<void> {
  if (isPostgres) await refuseNarrowEncoding(db);
  await db.transaction().execute(async trx => {
    await lockSchema(trx, isPostgres);
    await applyMigrations(trx, wanted);
  });
}
