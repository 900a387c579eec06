import { knex } from './knex.js';

// Never connected: it only writes SQL, in a dialect that both engines run.
let builder;

/** Starts a Knex query, to be run by `db.all`, `db.get` or `db.run`. */
export const table = (name) => (builder ??= knex({ client: 'pg', useNullAsDefault: true }))(name);

const WRITES = /^\s*(INSERT|UPDATE|DELETE)\b/i;

// Knex writes new SQL for each length of a list, so only so much of its SQL is kept prepared.
const KEPT_BUILT = { count: 300, length: 1000 };
const built = new Set();

function fromBuilder(query) {
  const { sql: text, bindings: values } = query.toSQL();
  if (built.size < KEPT_BUILT.count && text.length < KEPT_BUILT.length) built.add(text);
  return { text, values, reusable: built.has(text), writes: WRITES.test(text) };
}

const parsed = new Map();

function parse(sql) {
  if (!parsed.has(sql)) {
    const names = [];
    const text = sql.replace(/(?<![\w:']):([a-z_]\w*)/gi, (_, name) => names.push(name) && '?');
    parsed.set(sql, { text, names, writes: WRITES.test(text) });
  }
  return parsed.get(sql);
}

/**
 * Turns a query into `{text, values, reusable, writes}`. A query is a Knex builder, or constant SQL
 * with `:named` parameters, which is prepared once. In SQL, `= ANY(:list)` takes an array.
 */
export function toStatement(query, params) {
  if (typeof query !== 'string') return fromBuilder(query);
  const { text, names, writes } = parse(query);
  const values = names.map((name) => {
    if (params[name] === undefined) throw new Error(`No value for :${name} in: ${query}`);
    return params[name];
  });
  return { text, values, reusable: true, writes };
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
