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
 * pg's own query has the server describe its columns each time it runs, which for a few rows costs
 * more than the rows do. This one asks once, and keeps the answer on its `{name, text}`.
 * It overrides pg's inner methods, which is why package.json names one exact version of pg.
 */
export class PreparedQuery extends pg.Query {
  found = [];

  constructor(statement, values, callback) {
    const texts = values.map((value) => utils.prepareValue(value));
    super(statement.text, texts, callback);
    this.name = statement.name;
    this.statement = statement;
  }

  prepare(connection) {
    if (!this.statement.hasRun || !this.hasBeenParsed(connection)) return super.prepare(connection);
    connection.bind({ statement: this.name, values: this.values });
    connection.execute();
    connection.sync();
  }

  handleRowDescription({ fields }) {
    this.statement.readRow = rowReader(fields);
  }

  handleDataRow({ fields }) {
    this.found.push(this.statement.readRow(fields));
  }

  handleCommandComplete(message, connection) {
    this.statement.hasRun = true;
    super.handleCommandComplete(message, connection);
  }
}
