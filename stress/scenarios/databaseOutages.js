import Sqlite from 'better-sqlite3';
import { readConfig } from '../../backend/src/platform/config.js';
import { startLink } from '../../backend/test/support/link.js';
import { connectApp, expectLiveEvents } from '../apps.js';
import { startTraffic } from '../traffic.js';

/** Runs traffic through `times` outages. `breakDown` starts one, and gives the way to end it. */
async function weather(rig, times, breakDown) {
  // Only PostgreSQL carries events between processes.
  await rig.start({ processes: rig.postgres ? 2 : 1 });
  const [watcher, ...families] = rig.families;
  const sockets = rig.servers.map(({ url }) => connectApp(url, watcher.token));
  const traffic = startTraffic(rig, families);
  await traffic.flows();

  for (let outage = 0; outage < times; outage += 1) {
    const repair = breakDown();
    await traffic.meetsOutage(families.length).finally(repair);
    await traffic.flows();
    await expectLiveEvents(rig, watcher, sockets);
  }
  await traffic.stop();
}

export const databaseRestarts = {
  engines: ['postgres'],
  short: { times: 2 },
  full: { times: 10 },
  tolerates: ['unavailable'],

  async run(rig, { times }) {
    await weather(rig, times, () => {
      rig.postgres.halt();
      return rig.postgres.start;
    });
    return `${times} × a crash of PostgreSQL, after which requests and events flowed again`;
  },
};

async function silentNetwork(rig) {
  const link = await startLink(() => rig.postgres.url);
  rig.settings.DATABASE_URL = link.url;
  return () => {
    link.silence();
    return link.restore;
  };
}

const stuckWriter = (rig) => () => {
  const writer = new Sqlite(readConfig(rig.settings).sqliteFile, { timeout: 30_000 });
  writer.exec('BEGIN IMMEDIATE');
  return () => writer.close();
};

export const databaseStalls = {
  short: { times: 1 },
  full: { times: 3 },
  tolerates: ['unavailable'],

  async run(rig, { times }) {
    await weather(rig, times, rig.postgres ? await silentNetwork(rig) : stuckWriter(rig));
    const cause = rig.postgres ? 'a network that loses every byte' : 'a stuck writer';
    return `${times} × ${cause}, after which requests and events flowed again`;
  },
};
