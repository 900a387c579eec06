import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { eventually } from '../../backend/test/support/eventually.js';
import { useSmallDisk } from '../smallDisk.js';
import { startTraffic } from '../traffic.js';

export const fullDisk = {
  short: { times: 1, fullForMs: 2000 },
  full: { times: 3, fullForMs: 10_000 },
  tolerates: ['unavailable'],

  async run(rig, { times, fullForMs }) {
    const disk = await useSmallDisk(rig);
    await rig.start();
    const traffic = startTraffic(rig);
    await traffic.flows();

    for (let spell = 0; spell < times; spell += 1) {
      // A deleted photo frees a little, so the disk is topped up.
      disk.fill();
      const toppingUp = setInterval(disk.fill, 200);
      await Promise.all([traffic.meetsOutage(), sleep(fullForMs)]);
      const { kind } = await rig.call(rig.families[0], 'get', '/children');
      // PostgreSQL may need to write before it admits a connection.
      if (!rig.postgres) assert.equal(kind, 'ok', 'Reading should work on a full disk.');
      clearInterval(toppingUp);

      const logSizes = rig.servers.map((server) => server.readLog().length);
      disk.free();
      await traffic.flows();
      await eventually(
        () => rig.servers.every((server, index) => server.readLog().length > logSizes[index]),
        'the logs resume',
      );
    }

    await traffic.stop();
    return `${times} × a full disk (${disk.kind}), after which writing and logging resumed`;
  },
};
