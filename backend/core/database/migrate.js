import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { StartupError } from '../errors.js';

const MIGRATIONS = fileURLToPath(new URL('../../migrations/*.sql', import.meta.url));
const MIGRATION_LOCK = 1;

const WRONG_KIND = {
  production: 'This database belongs to the real server, so the stand-in will not open it.',
  'stand-in': 'This database was made by the demo or the stand-in, where anyone can sign in.',
};

// Postgrator reads the one snake_case column that it asks for by its own name.
const asPostgratorResult = (rows) => ({
  rows: rows.map((row) => ({ ...row, column_name: row.columnName })),
});

async function claimInstallation(tx, kind) {
  const installation = await tx.one('SELECT kind FROM installation');
  if (!installation) await tx.insert('installation', { kind });
  else if (installation.kind !== kind) {
    throw new StartupError(`${WRONG_KIND[installation.kind]} Check DATABASE_URL or DATA_DIR.`);
  }
}

/** Brings the schema up to date in one transaction, which processes starting together queue for. */
export const migrate = (db, kind) =>
  db.transaction(async (tx) => {
    await tx.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    const postgrator = new Postgrator({
      driver: 'pg',
      migrationPattern: MIGRATIONS.replaceAll('\\', '/'),
      newline: 'LF',
      execQuery: async (sql) => asPostgratorResult(await tx.run(sql)),
      execSqlScript: tx.run,
    });
    if ((await postgrator.getDatabaseVersion()) > (await postgrator.getMaxVersion())) {
      throw new StartupError('The database is from a newer release than this one. Upgrade first.');
    }
    await postgrator.migrate();
    await claimInstallation(tx, kind);
  });
