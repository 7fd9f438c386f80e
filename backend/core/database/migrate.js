import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { StartupError } from '../errors.js';

const MIGRATIONS = fileURLToPath(new URL('../../migrations/*.sql', import.meta.url));
const SCHEMA_LOCK = 1;

const WRONG_KIND = {
  production: 'This database belongs to the real server, so the stand-in will not open it.',
  'stand-in': 'This database was made by the demo or the stand-in, where anyone can sign in.',
};

// Postgrator reads the one snake_case column that it asks for by its own name.
const asPostgratorResult = (rows) => ({
  rows: rows.map((row) => ({ ...row, column_name: row.columnName })),
});

const postgratorOver = (tx) =>
  new Postgrator({
    driver: 'pg',
    migrationPattern: MIGRATIONS.replaceAll('\\', '/'),
    newline: 'LF',
    execQuery: async (sql) => asPostgratorResult(await tx.run(sql)),
    execSqlScript: tx.run,
  });

async function requireKnown(postgrator, version, subject) {
  if (version <= (await postgrator.getMaxVersion())) return version;
  throw new StartupError(`${subject} is from a newer release than this one. Upgrade first.`);
}

/** The database's schema version, which is 0 while it is empty. */
async function schemaVersion(tx) {
  const postgrator = postgratorOver(tx);
  return requireKnown(postgrator, await postgrator.getDatabaseVersion(), 'The database');
}

/** The same, for a command that has no use for an empty database. */
export async function versionOfData(tx) {
  const version = await schemaVersion(tx);
  if (version > 0) return version;
  throw new StartupError('The database is empty. Check DATABASE_URL or DATA_DIR.');
}

/** Runs the migrations up to `version`, a backup's, or else all of them. */
export async function applyMigrations(tx, version) {
  const postgrator = postgratorOver(tx);
  const target = version && String(await requireKnown(postgrator, version, 'The backup'));
  await postgrator.migrate(target).catch((error) => {
    if (!error.message.startsWith('MD5 checksum failed')) throw error;
    throw new StartupError(`This data was made by other migrations than ours: ${error.message}.`);
  });
}

/** One transaction that may change the schema. Processes starting together queue for it. */
export const changeSchema = (db, work) =>
  db.transaction(
    async (tx) => {
      await tx.query('SELECT pg_advisory_xact_lock($1)', [SCHEMA_LOCK]);
      return work(tx);
    },
    { unhurried: true },
  );

async function claimInstallation(tx, kind) {
  const installation = await tx.one('SELECT kind FROM installation');
  if (!installation) await tx.insert('installation', { kind });
  else if (installation.kind !== kind) {
    throw new StartupError(`${WRONG_KIND[installation.kind]} Check DATABASE_URL or DATA_DIR.`);
  }
}

export const migrate = (db, kind) =>
  changeSchema(db, async (tx) => {
    await schemaVersion(tx);
    await applyMigrations(tx);
    await claimInstallation(tx, kind);
  });
