// What the database holds, asked of the database itself, so that a new table needs no change here.
// Every name comes back quoted for use in SQL.

/** Tables as `{name, columns: [{name, type}]}`, without the columns that compute themselves. */
export const listTables = (tx) =>
  tx.run(
    `SELECT attrelid::regclass::text AS name,
       json_agg(json_build_object('name', quote_ident(attname),
         'type', format_type(atttypid, atttypmod)) ORDER BY attnum) AS columns
     FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
     WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r'
       AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
     GROUP BY attrelid ORDER BY name`,
  );

export const listSequences = (tx) =>
  tx.run(
    `SELECT quote_ident(sequencename) AS name, last_value::text AS value FROM pg_sequences
     WHERE schemaname = current_schema() AND last_value IS NOT NULL`,
  );

export const listForeignKeys = (tx) =>
  tx.run(
    `SELECT conrelid::regclass::text AS table_name, quote_ident(conname) AS name,
       pg_get_constraintdef(oid) AS definition
     FROM pg_constraint WHERE contype = 'f' AND connamespace = current_schema()::regnamespace`,
  );
