// Plain SQL in, rows with camelCase keys out.
const statements = new Map();

const camelCase = (name) => name.replace(/_(.)/g, (_all, letter) => letter.toUpperCase());
const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Gives a function from a result's rows to records. */
function readerOf({ fields }) {
  const keys = fields.map((field) => camelCase(field.name));
  // Copying a template keeps a wide record in V8's fast form; adding keys one by one does not.
  const template = Object.fromEntries(keys.map((key) => [key, null]));
  return (rows) =>
    rows.map((row) => {
      const record = { ...template };
      for (let index = 0; index < keys.length; index++) record[keys[index]] = row[index];
      return record;
    });
}

/** The query methods of the database and of a transaction, over `send`, a client's `query`. */
export function queriesOver(send) {
  /** `text` is prepared once for each connection, so it must be one of a fixed set. */
  async function query(text, values) {
    let statement = statements.get(text);
    if (!statement) statements.set(text, (statement = { name: `s${statements.size}` }));
    const result = await send({ name: statement.name, text, values, rowMode: 'array' });
    return (statement.read ??= readerOf(result))(result.rows);
  }

  /** For text made at run time, and for scripts, of which it gives the last statement's rows. */
  async function run(text, values) {
    const result = [await send({ text, values, rowMode: 'array' })].flat().at(-1);
    return readerOf(result)(result.rows);
  }

  const columnsOf = (record) => Object.keys(record).filter((key) => record[key] !== undefined);

  return {
    query,
    run,
    one: async (text, values) => (await query(text, values))[0],

    /** The keys of `record` name columns, so they must come from code or from a schema. */
    async insert(table, record) {
      const keys = columnsOf(record);
      const [row] = await run(
        `INSERT INTO ${table} (${keys.map(snakeCase)})
         VALUES (${keys.map((_key, index) => `$${index + 1}`)}) RETURNING *`,
        keys.map((key) => record[key]),
      );
      return row;
    },

    async update(table, id, changes) {
      const keys = columnsOf(changes);
      const assignments = keys.map((key, index) => `${snakeCase(key)} = $${index + 2}`);
      const [row] = await run(
        `UPDATE ${table} SET ${assignments.join() || 'id = id'} WHERE id = $1 RETURNING *`,
        [id, ...keys.map((key) => changes[key])],
      );
      return row;
    },
  };
}
