// Carries socket events between server processes, through PostgreSQL.
//
// Given a real pool, the adapter leaks a connection at each outage, sends events out of order,
// and says nothing of those that it missed. So it is given a stand-in over one connection of ours.
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';

const CHANNEL_PREFIX = 'events';
const GAP_CHANNEL = 'event_gaps';
const MAX_NOTIFY_BYTES = 7999;
const REPAIR_EVERY_MS = 500;
// The adapter sends a heartbeat every five seconds, so this also finds a silent connection.
const TIMEOUT_MS = 5000;

/** @param onGap called in every process once events flow again, if any may have been lost */
export async function openRelay({ config, log }, onGap) {
  const stopping = new AbortController();
  const subscriber = Object.assign(new EventEmitter(), { query: async () => {}, release() {} });
  let connection = null;
  let hasGap = false;

  async function connect() {
    const client = new pg.Client({
      connectionString: config.databaseUrl,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
      pipeline: true,
    });
    client.on('error', (err) => {
      if (connection !== client) return;
      log.warn({ err }, 'event relay lost');
      connection = null;
      hasGap = true;
      client.end();
    });
    client.on('notification', (notice) =>
      notice.channel === GAP_CHANNEL ? onGap() : subscriber.emit('notification', notice),
    );
    try {
      await client.connect();
      await client.query(`LISTEN "${CHANNEL_PREFIX}#/"; LISTEN ${GAP_CHANNEL}`);
    } catch (error) {
      client.end();
      throw error;
    }
    connection = client;
  }

  async function query(text, values) {
    try {
      if (!connection) throw new Error('The event relay is down.');
      return await connection.query(text, values);
    } catch (error) {
      hasGap = true;
      throw error;
    }
  }

  async function repair() {
    if (!connection) await connect();
    if (!hasGap) return;
    hasGap = false;
    await query(`NOTIFY ${GAP_CHANNEL}`);
    log.info('event relay restored');
  }

  async function keepRepairing({ signal }) {
    while (await sleep(REPAIR_EVERY_MS, true, { signal }).catch(() => false)) {
      await repair().catch((err) => log.debug({ err }, 'event relay still down'));
    }
  }

  await connect();
  const repairing = keepRepairing(stopping);

  return {
    adapter: createAdapter(
      { connect: async () => subscriber, query },
      {
        channelPrefix: CHANNEL_PREFIX,
        payloadThreshold: MAX_NOTIFY_BYTES,
        errorHandler: (err) => log.warn({ err }, 'event not relayed'),
      },
    ),

    async close() {
      stopping.abort();
      await repairing;
      // A large event takes two statements. By this answer, the second is on its way too.
      await query('SELECT 1').catch(() => {});
      await connection?.end();
    },
  };
}
