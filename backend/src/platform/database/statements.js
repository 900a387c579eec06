import knex from 'knex';

// Never connected: it only writes SQL, in a dialect that both engines run.
const builder = knex({ client: 'pg', useNullAsDefault: true });

/** Starts a Knex query, to be run by `db.all`, `db.get` or `db.run`. */
export const table = (name) => builder(name);

const parsed = new Map();

function parse(sql) {
  if (!parsed.has(sql)) {
    const names = [];
    const text = sql.replace(/(?<![\w:']):([a-z_]+)/gi, (_, name) => names.push(name) && '?');
    parsed.set(sql, { text, names });
  }
  return parsed.get(sql);
}

/**
 * Turns a query into `{text, values, reusable}`. A query is a Knex builder, or constant SQL with
 * `:named` parameters, which is prepared once. In SQL, `= ANY(:list)` takes an array.
 */
function toStatement(query, params) {
  if (typeof query !== 'string') {
    const { sql, bindings } = query.toSQL();
    return { text: sql, values: bindings, reusable: false };
  }
  const { text, names } = parse(query);
  const values = names.map((name) => {
    if (params[name] === undefined) throw new Error(`No value for :${name} in: ${query}`);
    return params[name];
  });
  return { text, values, reusable: true };
}

/** The query methods over an engine's `execute(statement)`, which gives `{rows, changes}`. */
export const queryMethods = (execute) => ({
  all: async (query, params) => (await execute(toStatement(query, params))).rows,
  get: async (query, params) => (await execute(toStatement(query, params))).rows[0],
  /** Resolves to the number of rows changed. */
  run: async (query, params) => (await execute(toStatement(query, params))).changes,
});

/** Constant SQL that inserts one row, from an object with these keys. */
export const insertSql = (tableName, columns) =>
  `INSERT INTO ${tableName} (${columns.join(', ')})
   VALUES (${columns.map((column) => `:${column}`).join(', ')})`;
