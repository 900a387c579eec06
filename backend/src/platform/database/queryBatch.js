import pg from 'pg';
import utils from 'pg/lib/utils.js';

// Instants and counts are bigint columns, and all fit a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

function rowReader(columns) {
  const names = columns.map((column) => column.name);
  const parsers = columns.map((column) => types.getTypeParser(column.dataTypeID));
  const blank = { ...Object.fromEntries(names.map((name) => [name, null])) };
  return (texts) => {
    const row = { ...blank };
    for (let at = 0; at < names.length; at++) {
      if (texts[at] !== null) row[names[at]] = parsers[at](texts[at]);
    }
    return row;
  };
}

/**
 * Runs several `{prepared, values}` in order, with one packet each way. pg's own query is answered
 * by a packet of its own, and has its columns described on every run, which for a few rows costs
 * more than the rows do. This asks once, and keeps the answer on the `prepared`, a `{name, text}`.
 *
 * The statements succeed or fail together. After a failure the connection must not be used again,
 * because those that were skipped are noted as parsed. The class overrides pg's inner methods,
 * which is why package.json names one exact version of pg.
 */
class QueryBatch extends pg.Query {
  answers = [];
  #rows = [];

  constructor(statements, callback) {
    super('', callback);
    this.statements = statements;
  }

  submit(connection) {
    connection.stream.cork();
    for (const { prepared, values } of this.statements) {
      const { name, text } = prepared;
      const isParsed = name && connection.parsedStatements[name];
      if (!isParsed) connection.parse({ name, text });
      if (name) connection.parsedStatements[name] = text;
      connection.bind({ statement: name, values });
      if (!isParsed) connection.describe({ type: 'P' });
      connection.execute();
    }
    connection.sync();
    connection.stream.uncork();
  }

  get #running() {
    return this.statements[this.answers.length].prepared;
  }

  handleRowDescription({ fields }) {
    this.#running.readRow = rowReader(fields);
  }

  handleDataRow({ fields }) {
    this.#rows.push(this.#running.readRow(fields));
  }

  /** The text is such as "COMMIT", "UPDATE 3" or "INSERT 0 1". */
  handleCommandComplete({ text }) {
    const changes = Number(text.slice(text.lastIndexOf(' ') + 1));
    this.answers.push({ rows: this.#rows, changes, command: text });
    this.#rows = [];
  }
}

function numberParameters(text) {
  let count = 0;
  return text.replaceAll('?', () => `$${++count}`);
}

/** Gives `runBatch(client, statements)`, which resolves to a `{rows, changes, command}` for each. */
export function createBatchRunner() {
  const kept = new Map();

  function prepare({ text, reusable }) {
    if (!reusable) return { text: numberParameters(text) };
    if (!kept.has(text)) kept.set(text, { name: `q${kept.size}`, text: numberParameters(text) });
    return kept.get(text);
  }

  return (client, statements) =>
    new Promise((resolve, reject) => {
      const batch = new QueryBatch(
        statements.map((statement) => ({
          prepared: prepare(statement),
          values: statement.values.map((value) => utils.prepareValue(value)),
        })),
        (error) => (error ? reject(error) : resolve(batch.answers)),
      );
      client.query(batch);
    });
}
