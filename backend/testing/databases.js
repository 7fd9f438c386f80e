import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** A server on which tests may create databases. `npm run test:postgres` sets it. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** The options of a test that needs concurrent connections or several processes. */
export const ONLY_ON_POSTGRES = { skip: !POSTGRES_URL && 'needs PostgreSQL' };

async function administer(sql) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** An empty database on the test server, as `{databaseUrl, drop}`. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { databaseUrl: url.href, drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
}
