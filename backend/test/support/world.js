import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, beforeEach } from 'node:test';
import { io } from 'socket.io-client';
import { readConfig } from '../../src/platform/config.js';
import { openContext } from '../../src/platform/context.js';
import { JOBS, startServer } from '../../src/server.js';
import { createClient } from './client.js';
import { scratchDatabase } from './database.js';
import { addCenter, addParent, addStaff } from './fixtures.js';

/** Monday 2027-03-08, 08:00 in New York. */
export const WORLD_BEGINS = '2027-03-08T13:00:00Z';

/** A clock that moves only when told to or, if `ticking`, also with real time. */
function createTestClock(ticking) {
  const elapsed = () => (ticking ? Math.round(performance.now()) : 0);
  let offset;
  const clock = {
    now: () => offset + elapsed(),
    set: (instant) => (offset = new Date(instant).getTime() - elapsed()),
    advance: (ms) => (offset += ms),
  };
  clock.set(WORLD_BEGINS);
  return clock;
}

/**
 * The real server on an empty database of the run's engine, with a test clock. Background jobs
 * run only on `runJobs()`, unless the world is `live`: then they repeat and the clock ticks.
 *
 * @param options.env settings, as environment variables
 * @param options.config fields of the parsed config to override
 */
export async function startWorld({ env, config, log, live = false } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'dropcare-test-'));
  const database = await scratchDatabase();
  const settings = {
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: database.url,
    RATE_LIMIT: 'off',
    LOG_LEVEL: 'error',
    ...env,
  };
  const clock = createTestClock(live);
  const ctx = await openContext({ ...readConfig(settings), ...config }, { clock, log });
  const serve = () => startServer(ctx, { jobs: live ? JOBS : [] });
  async function removeData() {
    await ctx.db.close();
    await database.drop();
    await rm(dataDir, { recursive: true, force: true });
  }
  let server = await serve().catch(async (error) => {
    await removeData();
    throw error;
  });
  const { url } = server;
  const sockets = [];

  return {
    ctx,
    clock,
    url,
    settings,
    app: server.app,
    nobody: createClient(url),
    addCenter: (fields) => addCenter(ctx, fields),
    addParent: (fields) => addParent(url, fields),
    addStaff: (center, fields) => addStaff(ctx, url, center, fields),

    /** A parent with one child, enrolled at the given centers. */
    async addFamily(centers = [], child = {}) {
      const parent = await addParent(url);
      await parent.addChild(child);
      for (const center of [centers].flat()) await parent.enroll(center);
      return parent;
    },

    /** A connected socket whose `received` lists every `{event, payload}` so far. */
    async connect({ token }) {
      const socket = io(url, {
        auth: { token },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
      });
      sockets.push(socket);
      socket.received = [];
      socket.onAny((event, payload) => socket.received.push({ event, payload }));
      await new Promise((resolve, reject) =>
        socket.on('connect', resolve).on('connect_error', reject),
      );
      return socket;
    },

    async runJobs() {
      for (const { run } of JOBS) await run(ctx);
    },

    /** Takes the server down, and gives the function that brings it back at the same address. */
    async pause() {
      await server.close();
      ctx.config.port = Number(new URL(url).port);
      return async () => (server = await serve());
    },

    async stop() {
      for (const socket of sockets) socket.close();
      await server.close();
      await removeData();
    },
  };
}

/** One world for a file's tests, each of which starts at WORLD_BEGINS with people of its own. */
export async function sharedWorld(options) {
  const world = await startWorld(options);
  beforeEach(() => void world.clock.set(WORLD_BEGINS));
  after(() => world.stop());
  return world;
}

/** A world that stops when the test ends. */
export async function worldFor(test, options) {
  const world = await startWorld(options);
  test.after(() => world.stop());
  return world;
}
