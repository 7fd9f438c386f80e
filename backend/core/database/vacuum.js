import { forEachInTurn } from '../jobs.js';

/** The embedded database has no autovacuum, and keeps no counts that would say where it is due. */
export async function vacuumEmbedded(context) {
  const { db } = context;
  if (!db.isEmbedded) return;
  const tables = await db.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  await forEachInTurn(context, tables, ({ tablename }) => db.run(`VACUUM ANALYZE ${tablename}`));
  await db.run('CHECKPOINT');
}
