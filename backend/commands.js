// What an operator can do with the database besides serving it.
import { existsSync } from 'node:fs';
import { backUp } from './backup/backUp.js';
import { restore } from './backup/restore.js';
import { readDatabaseConfig } from './core/config.js';
import { openDatabase } from './core/database/index.js';
import { versionOfData } from './core/database/migrate.js';
import { createLog } from './core/log.js';
import { demand } from './core/settings.js';

async function withDatabase(config, work) {
  const db = await openDatabase(config, createLog('warn', process.stderr));
  await work(db).finally(() => db.close());
}

/** Opening a folder would create it, and so hide a mistyped DATA_DIR. */
function existingDatabase(env) {
  const config = readDatabaseConfig(env);
  const { databaseUrl, dataDir } = config;
  demand(databaseUrl || existsSync(dataDir), `There is no data in ${dataDir}. Check DATA_DIR.`);
  return config;
}

export async function runBackup(env, file) {
  await withDatabase(existingDatabase(env), (db) => backUp(db, file));
  console.log(`Backed up to ${file}`);
}

export async function runRestore(env, file) {
  await withDatabase(readDatabaseConfig(env), (db) => restore(db, file));
  console.log(`Restored from ${file}`);
}

/** One action a line, oldest first, with tabs between when, who, what and its target's id. */
export const printAdminActions = (env) =>
  withDatabase(existingDatabase(env), async (db) => {
    await versionOfData(db);
    const actions = await db.query(
      `SELECT a.created_at, coalesce(email, '(deleted account)') AS admin, action, target_id
       FROM admin_actions a LEFT JOIN users ON users.id = admin_id ORDER BY seq`,
    );
    for (const { createdAt, admin, action, targetId } of actions) {
      console.log([createdAt.toISOString(), admin, action, targetId].join('\t'));
    }
  });
