import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../backend/src/platform/config.js';
import { openContext } from '../backend/src/platform/context.js';
import { createClient } from '../backend/test/support/client.js';
import { addCenter, addParent } from '../backend/test/support/fixtures.js';
import { startServerProcess } from '../backend/test/support/serverProcess.js';
import { inDays, TODDLER_TODAY } from '../backend/test/support/today.js';
import { seeded } from '../bench/data/random.js';
import { startPostgres } from '../scripts/postgres.js';
import { createAnswers } from './answers.js';
import { createPromises } from './steps.js';

const HOURS = ['07:00', '09:00', '11:00', '13:00', '15:00', '17:00'];

/** Times that do not overlap, all far enough ahead to be cancelled. */
export const SLOTS = Array.from({ length: 85 }, (_, day) =>
  HOURS.slice(1).map((end_time, index) => ({
    date: inDays(day + 3),
    start_time: HOURS[index],
    end_time,
  })),
).flat();

export const range = (length) => [...Array(length).keys()];

/** A database, server processes, centers and families, with a record of what callers were told. */
export function createRig({ engine, seed, short }) {
  const cleanUps = [];
  const everyServer = [];

  const rig = {
    engine,
    answers: createAnswers(),
    promises: createPromises(),
    servers: [],
    everyServer,
    randomFor: (stream) => seeded(seed * 1000 + stream),

    /** `cleanUp` runs as the process exits, latest first, so it must not wait. */
    defer: (cleanUp) => cleanUps.unshift(cleanUp),
    dismantle: () => cleanUps.forEach((cleanUp) => cleanUp()),

    async openStorage() {
      const folder = mkdtempSync(join(tmpdir(), 'dropcare-stress-'));
      rig.defer(() => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
      if (engine === 'postgres') {
        rig.postgres = await startPostgres();
        rig.defer(rig.postgres.remove);
      }
      rig.settings = { DATA_DIR: folder, DATABASE_URL: rig.postgres?.url, RATE_LIMIT: 'off' };
    },

    /** Holds the database open only briefly, so that a crashed server has to recover it alone. */
    async withContext(work) {
      const ctx = await openContext(readConfig(rig.settings));
      return work(ctx).finally(() => ctx.db.close());
    },

    async launch(faults = { gateway: 'slow' }) {
      const server = await startServerProcess(rig.settings);
      everyServer.push(server);
      rig.defer(() => server.stop());
      await server.inject(faults);
      return server;
    },

    /** Starts the servers at once on the empty database, with a center for each capacity. */
    async start({ processes = 2, families = short ? 6 : 12, capacities = [2, 3, 4] } = {}) {
      rig.servers = await Promise.all(range(processes).map(() => rig.launch()));
      rig.centers = await rig.withContext((ctx) =>
        Promise.all(capacities.map((capacity) => addCenter(ctx, { rooms: [{ capacity }] }))),
      );
      rig.families = await Promise.all(range(families).map(addFamily));
    },

    injectAll: (faults) => Promise.all(rig.servers.map((server) => server.inject(faults))),

    /** Sends a request to the family's choice of process, and gives `{kind, body}`. */
    call(family, verb, path, ...rest) {
      const { url } = family.server ?? family.random.pick(rig.servers);
      const request = createClient(url, family.token)[verb](path, ...rest);
      return rig.answers.record(`${verb} ${path}`, request);
    },

    /** The distinct messages at level error and above. */
    loggedErrors() {
      const lines = everyServer.flatMap((server) => server.readLog().split('\n'));
      const errors = lines.filter((line) => /"level":[56]0/.test(line));
      return [...new Set(errors.map((line) => line.slice(line.indexOf('"err"')).slice(0, 400)))];
    },
  };

  async function addFamily(index) {
    const parent = await addParent(rig.servers[index % rig.servers.length].url);
    const children = [];
    for (const name of ['Sample Twin', 'Other Sample Twin']) {
      const child = await parent.addChild({ name, ...TODDLER_TODAY });
      for (const center of rig.centers) await parent.enroll(center, { child });
      children.push(child);
    }
    const { token, profile } = parent;
    return { token, profile, children, random: rig.randomFor(index + 1) };
  }

  return rig;
}
