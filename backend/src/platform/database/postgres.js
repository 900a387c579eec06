import knex from 'knex';
import pg from 'pg';
import { inBatches } from './batches.js';
import { PreparedQuery } from './preparedQuery.js';

const MIGRATION_LOCK = 2027_0106;
const CONNECT_TIMEOUT_MS = 5000;
// More would save little, and would leave the database's other cores idle.
const READS_PER_BATCH = 12;

// Connection, resources, shutdown and I/O; a standby, a time-out or a conflict; the network.
const OUTAGE_CODES =
  /^(08|53|57|58)...$|^(25006|25P03|40001|40P01|55P03)$|^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH)/;
// The driver's own errors have no code.
const OUTAGE_MESSAGES = /Connection terminated|not queryable|Query read timeout/;

const [BEGIN, COMMIT, ROLLBACK] = ['BEGIN', 'COMMIT', 'ROLLBACK'].map((text) => ({
  text,
  values: [],
  reusable: true,
}));

function numberParameters(text) {
  let count = 0;
  return text.replaceAll('?', () => `$${++count}`);
}

/** Holds a connection's output back until the end of this tick, so that it leaves as one packet. */
function cork({ connection: { stream } }) {
  if (stream.writableCorked) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

function createExecutor() {
  const prepared = new Map();

  function prepare({ text, reusable }) {
    if (!reusable) return { text: numberParameters(text) };
    if (!prepared.has(text)) {
      prepared.set(text, { name: `q${prepared.size}`, text: numberParameters(text) });
    }
    return prepared.get(text);
  }

  return (client, statement) =>
    new Promise((resolve, reject) => {
      const query = new PreparedQuery(prepare(statement), statement.values, (error, result) => {
        if (error) reject(error);
        else resolve({ rows: query.found, changes: result.rowCount, command: result.command });
      });
      cork(client);
      client.query(query);
    });
}

function createPool(url, queryTimeoutMs, log) {
  const pool = new pg.Pool({
    connectionString: url,
    // Statements that are started together share one round trip, and still run in order.
    pipeline: true,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    statement_timeout: queryTimeoutMs,
    idle_in_transaction_session_timeout: queryTimeoutMs,
  });
  // A lost connection fails its queries. Unheard, the same error would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  return pool;
}

export function openPostgres(url, queryTimeoutMs, log) {
  const pool = createPool(url, queryTimeoutMs, log);
  const executeOn = createExecutor();
  const connect = () =>
    pool.connect().catch((error) => {
      throw Object.assign(error, { couldNotConnect: true });
    });

  /** Each statement commits by itself. A connection on which one failed is not used again. */
  async function executeEach(statements) {
    const client = await connect();
    const outcomes = await Promise.allSettled(statements.map((each) => executeOn(client, each)));
    client.release(outcomes.find((outcome) => outcome.reason)?.reason);
    return outcomes;
  }

  const read = inBatches(READS_PER_BATCH, executeEach);
  // A write can wait for a lock, so nothing queues behind it.
  const write = inBatches(1, executeEach);

  return {
    name: 'postgres',
    lockClause: 'FOR NO KEY UPDATE',
    execute: (statement) => (statement.writes ? write(statement) : read(statement)),

    async transaction(work) {
      const client = await connect();
      const execute = (statement) => executeOn(client, statement);
      let fault;
      try {
        const [, { result, lastWrites }] = await Promise.all([execute(BEGIN), work(execute)]);
        const answers = await Promise.all([...lastWrites, COMMIT].map(execute));
        // After any failed statement PostgreSQL answers COMMIT with a rollback, not an error.
        if (answers.at(-1).command !== 'COMMIT')
          throw new Error('The transaction was rolled back.');
        return result;
      } catch (error) {
        if (error instanceof pg.DatabaseError) fault = error;
        await execute(ROLLBACK).catch((failure) => (fault = failure));
        throw error;
      } finally {
        client.release(fault);
      }
    },

    migrate: (runMigrations) =>
      runMigrations(
        // Knex would repeat a failure to connect on standard output.
        knex({ client: 'pg', connection: url, log: { warn() {} } }),
        `SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`,
      ),

    isOutage: ({ couldNotConnect, code, message }) =>
      couldNotConnect || OUTAGE_CODES.test(code) || OUTAGE_MESSAGES.test(message),
    forgetDeleted: async () => {},
    close: () => pool.end(),
  };
}
