import { startSession } from '../../backend/src/features/accounts/sessions.js';
import { inTransaction } from '../../backend/src/platform/context.js';
import { eventually } from '../../backend/test/support/eventually.js';
import { startLink } from '../../backend/test/support/link.js';
import { connectApp, expectLiveEvents } from '../apps.js';
import { range } from '../rig.js';
import { startTraffic } from '../traffic.js';

const WATCHERS = 4;

const sessionsFor = (rig, families, each) =>
  rig.withContext((ctx) =>
    inTransaction(ctx, (tx) =>
      Promise.all(
        families.map(({ profile }) =>
          Promise.all(range(each).map(() => startSession(tx, profile.id))),
        ),
      ),
    ),
  );

export const reconnections = {
  short: { count: 200, waves: 1 },
  full: { count: 2000, waves: 3 },
  // The requests that a killed process was serving.
  tolerates: ['unreachable'],

  async run(rig, { count, waves }) {
    await rig.start({ processes: rig.postgres ? 2 : 1, families: WATCHERS + 4 });
    const watchers = rig.families.slice(0, WATCHERS);
    let turn = 0;
    const balancer = await startLink(() => rig.servers[turn++ % rig.servers.length].url);
    const sessions = await sessionsFor(rig, watchers, count / WATCHERS);
    const groups = sessions.map((tokens) => tokens.map((t) => connectApp(balancer.url, t)));
    const sockets = groups.flat();
    await eventually(() => sockets.every((socket) => socket.connected), 'every socket connects');
    const traffic = startTraffic(rig, rig.families.slice(WATCHERS));

    let slowestMs = 0;
    for (let wave = 0; wave < waves; wave += 1) {
      const old = rig.servers;
      rig.servers = await Promise.all(old.map(() => rig.launch()));
      const before = sockets.map((socket) => socket.connections);
      const droppedAt = performance.now();
      await Promise.all(old.map((server) => server.stop()));
      await eventually(
        () =>
          sockets.every((socket, index) => socket.connected && socket.connections > before[index]),
        'every socket is back',
      );
      slowestMs = Math.max(slowestMs, performance.now() - droppedAt);
      await Promise.all(watchers.map((family, i) => expectLiveEvents(rig, family, groups[i])));
      await traffic.flows();
    }

    await traffic.stop();
    const seconds = (slowestMs / 1000).toFixed(1);
    return `${waves} × ${sockets.length} sockets onto new processes, all back within ${seconds} s and hearing events`;
  },
};
