import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { eventually } from '../../backend/test/support/eventually.js';
import { range } from '../rig.js';
import { startTraffic } from '../traffic.js';

const ANY_MOMENT = 'any moment';
const POINTS = [
  ...['after charging', 'before refunding', 'after storing a photo', ANY_MOMENT],
  ...['before charging', 'after refunding', 'before storing a photo'],
];

export const kills = {
  short: { count: 4 },
  full: { count: 100 },
  tolerates: ['unreachable'],

  async run(rig, { count }) {
    await rig.start();
    const random = rig.randomFor(0);
    const traffic = startTraffic(rig);
    await traffic.flows();

    for (const round of range(count)) {
      const point = POINTS[round % POINTS.length];
      const index = round % rig.servers.length;
      await sleep(random.between(0, 300));
      // With no process left, SQLite has to recover its journal.
      const victims = point === ANY_MOMENT ? range(rig.servers.length) : [index];
      const replace = async (victim) => {
        const server = rig.servers[victim];
        // It may die before it can answer.
        if (point === ANY_MOMENT) server.stop();
        else server.inject({ crashAt: point }).catch(() => {});
        await eventually(() => !server.isRunning(), `a server dies ${point}`);
        assert.equal(await server.exited, 'SIGKILL');
        rig.servers[victim] = await rig.launch();
      };
      await Promise.all(victims.map(replace));
    }

    await traffic.flows();
    await traffic.stop();
    const killed = rig.everyServer.length - rig.servers.length;
    return `${killed} kills: around a charge, a refund or a photo's write, and at random`;
  },
};
