import pg from 'pg';
import { inBatches } from './batches.js';
import { knex } from './knex.js';
import { createBatchRunner } from './queryBatch.js';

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

const isOutage = ({ couldNotConnect, code, message }) =>
  couldNotConnect || OUTAGE_CODES.test(code) || OUTAGE_MESSAGES.test(message);

const fulfilled = (value) => ({ status: 'fulfilled', value });

function createPool(url, queryTimeoutMs, log) {
  const pool = new pg.Pool({
    connectionString: url,
    // A batch need not wait for the answer to the one before it.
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
  const runBatch = createBatchRunner();

  /**
   * Lends `use` a connection's `run(statements)`. Once a batch has failed, nothing more runs on the
   * connection, and it is closed.
   */
  async function withConnection(use) {
    const client = await pool.connect().catch((error) => {
      throw Object.assign(error, { couldNotConnect: true });
    });
    let fault;
    async function run(statements) {
      if (fault) throw fault;
      return runBatch(client, statements).catch((error) => Promise.reject((fault = error)));
    }
    try {
      return await use(run);
    } finally {
      client.release(fault);
    }
  }

  const runAlone = (statement) => withConnection(async (run) => (await run([statement]))[0]);

  const read = inBatches(READS_PER_BATCH, async (statements) => {
    try {
      return (await withConnection((run) => run(statements))).map(fulfilled);
    } catch (error) {
      if (statements.length === 1 || isOutage(error)) throw error;
      // One caller's bad statement must not fail the others.
      return Promise.allSettled(statements.map(runAlone));
    }
  });

  return {
    name: 'postgres',
    lockClause: 'FOR NO KEY UPDATE',
    // A write can wait for a lock, so nothing queues behind it.
    execute: (statement) => (statement.writes ? runAlone(statement) : read(statement)),

    transaction: (work) =>
      withConnection(async (run) => {
        // Statements that are started together share one round trip, and still run in order.
        const execute = inBatches(Infinity, async (batch) => (await run(batch)).map(fulfilled));
        try {
          const [, { result, lastWrites }] = await Promise.all([execute(BEGIN), work(execute)]);
          const answers = await Promise.all([...lastWrites, COMMIT].map(execute));
          // After any failed statement PostgreSQL answers COMMIT with a rollback, not an error.
          if (answers.at(-1).command !== 'COMMIT')
            throw new Error('The transaction was rolled back.');
          return result;
        } catch (error) {
          await execute(ROLLBACK).catch(() => {});
          throw error;
        }
      }),

    migrate: (runMigrations) =>
      runMigrations(
        // Knex would repeat a failure to connect on standard output.
        knex({ client: 'pg', connection: url, log: { warn() {} } }),
        `SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`,
      ),

    isOutage,
    forgetDeleted: async () => {},
    close: () => pool.end(),
  };
}
