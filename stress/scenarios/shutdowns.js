import assert from 'node:assert/strict';
import { eventually } from '../../backend/test/support/eventually.js';
import { connectApp, holdQuietly } from '../apps.js';
import { pay } from '../steps.js';
import { startTraffic } from '../traffic.js';

const PAYERS = 4;

const allHaveBegun = (rig, checkouts) =>
  rig.withContext(({ db }) => {
    const ids = checkouts.map(({ id }) => id);
    const begun = () => db.all('SELECT ref FROM payments WHERE checkout_id = ANY(:ids)', { ids });
    return eventually(async () => (await begun()).length === ids.length, 'the payments begin');
  });

export const shutdowns = {
  short: { times: 1 },
  full: { times: 10 },
  // Requests that arrive after a process has closed its port.
  tolerates: ['unreachable'],

  async run(rig, { times }) {
    await rig.start({ families: PAYERS + 4 });
    const traffic = startTraffic(rig, rig.families.slice(PAYERS));

    for (let round = 0; round < times; round += 1) {
      await traffic.flows();
      const index = round % rig.servers.length;
      const server = rig.servers[index];
      const payers = rig.families.slice(0, PAYERS).map((family) => ({ ...family, server }));
      const socket = connectApp(server.url, payers[0].token);
      const checkouts = await Promise.all(payers.map((payer) => holdQuietly(rig, payer)));
      await eventually(() => socket.connected, 'a socket connects');

      // The gateway keeps these payments in flight until the process has begun to stop.
      await server.inject({ gateway: 'hangs' });
      const payments = payers.map((payer, i) => pay(rig, payer, checkouts[i]));
      await allHaveBegun(rig, checkouts);
      server.stop('SIGTERM');
      await eventually(() => !socket.connected, 'the socket is sent away');
      socket.close();
      await server.inject({ gateway: 'slow' });

      for (const { body } of await Promise.all(payments)) assert.equal(body.status, 'paid');
      assert.equal(await server.exited, 0);
      rig.servers[index] = await rig.launch();
    }

    await traffic.flows();
    await traffic.stop();
    return `${times} × SIGTERM under load, finishing ${PAYERS} payments in flight and exiting with 0`;
  },
};
