import knex from 'knex';
import pg from 'pg';

const MIGRATION_LOCK = 2027_0106;

// Instants and counts are bigint columns, and all fit a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

function numberParameters(text) {
  let count = 0;
  return text.replaceAll('?', () => `$${++count}`);
}

const prepared = new Map();

function toQuery({ text, values, reusable }) {
  if (!reusable) return { text: numberParameters(text), values };
  if (!prepared.has(text)) {
    prepared.set(text, { name: `q${prepared.size}`, text: numberParameters(text) });
  }
  return { ...prepared.get(text), values };
}

async function executeOn(client, statement) {
  const { rows, rowCount } = await client.query(toQuery(statement));
  return { rows, changes: rowCount };
}

export function createPool(url, log, options) {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000, ...options });
  // A lost connection fails its queries. Unheard, the same error would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  return pool;
}

export function openPostgres(url, log) {
  // Pipelined: statements that are started together share one round trip, and still run in order.
  const pool = createPool(url, log, { types, pipeline: true });

  return {
    name: 'postgres',
    lockClause: 'FOR NO KEY UPDATE',
    execute: (statement) => executeOn(pool, statement),

    async transaction(work) {
      const client = await pool.connect();
      let lostConnection;
      try {
        const [, result] = await Promise.all([
          client.query('BEGIN'),
          work((statement) => executeOn(client, statement)),
        ]);
        await client.query('COMMIT');
        return result;
      } catch (error) {
        await client.query('ROLLBACK').catch((failure) => (lostConnection = failure));
        throw error;
      } finally {
        client.release(lostConnection);
      }
    },

    migrate: (runMigrations) =>
      runMigrations(
        knex({ client: 'pg', connection: url }),
        `SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`,
      ),

    // Classes 08, 53 and 57: connection, resources, shutdown. The driver's own have no code.
    isOutage: ({ code, message }) =>
      /^(08|53|57)...$|^E(CONN|PIPE|TIMEDOUT)/.test(code) ||
      /Connection terminated|not queryable|timeout exceeded/.test(message),
    close: () => pool.end(),
  };
}
