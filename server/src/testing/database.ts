import { randomBytes } from 'node:crypto';
import pg from 'pg';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** The PostgreSQL that tests run on. Without one, they run on SQLite. */
export const postgresUrl = process.env.TEST_DATABASE_URL || null;

async function execute(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty schema, and a DATABASE_URL that leads into it. */
export async function createTestDatabase(
  serverUrl: string,
): Promise<TestDatabase> {
  const schema = `test_${randomBytes(8).toString('hex')}`;
  await execute(serverUrl, `create schema ${schema}`);
  const url = new URL(serverUrl);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return {
    url: url.href,
    drop: () => execute(serverUrl, `drop schema ${schema} cascade`),
  };
}
