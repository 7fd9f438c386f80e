import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** A server on which tests may create databases. `npm run test:postgres` sets it. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** The options of a test that needs concurrent connections or several processes. */
export const ONLY_ON_POSTGRES = { skip: !POSTGRES_URL && 'needs PostgreSQL' };

async function administer(serverUrl, sql) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** An empty database on the test server, as `{databaseUrl, drop}`. */
export async function createPostgresDatabase(serverUrl = POSTGRES_URL) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `CREATE DATABASE ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    databaseUrl: url.href,
    drop: () => administer(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
