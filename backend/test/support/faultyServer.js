// The real server, in a process whose parent can switch faults on. See serverProcess.js.
import { EventEmitter, once } from 'node:events';
import files from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { readConfig } from '../../src/platform/config.js';
import { openGateway } from '../../src/platform/gateway/index.js';
import { runServer } from '../../src/runServer.js';

const SLOW_MS = 15;

const faults = { gateway: 'works', crashAt: null };
const changes = new EventEmitter().setMaxListeners(0);

const crash = () => process.kill(process.pid, 'SIGKILL');

const GATEWAY_TROUBLES = {
  works: () => {},
  slow: () => sleep(SLOW_MS),
  fails: () => Promise.reject(new Error('The gateway is out of order.')),
  async hangs() {
    while (faults.gateway === 'hangs') await once(changes, 'changed');
  },
};

/**
 * The test gateway's own storage, so that its troubles lie behind the product's time-outs. They
 * strike by turns before a call has its effect, and between the effect and the answer.
 */
function troubled(db) {
  let calls = 0;
  const wrap =
    (method) =>
    async (...args) => {
      const strikesFirst = calls++ % 2 === 0;
      if (strikesFirst) await GATEWAY_TROUBLES[faults.gateway]();
      const result = await db[method](...args);
      if (!strikesFirst) await GATEWAY_TROUBLES[faults.gateway]();
      return result;
    };
  return { ...db, get: wrap('get'), all: wrap('all'), run: wrap('run') };
}

/** Adds the crash points "before `step`" and "after `step`". */
function addCrashPoints(owner, method, step) {
  const original = owner[method];
  owner[method] = async (...args) => {
    if (faults.crashAt === `before ${step}`) crash();
    const result = await original(...args);
    if (faults.crashAt === `after ${step}`) crash();
    return result;
  };
}

// Like a driver's error, it carries the row that caused it.
const mistake = () => Object.assign(new Error('A planted mistake.'), { detail: 'Peanut allergy' });

const BUGS = {
  rejection: () => void Promise.reject(mistake()),
  exception: () =>
    setImmediate(() => {
      throw mistake();
    }),
};

process.on('message', ({ bug, ...switches }) => {
  Object.assign(faults, switches);
  changes.emit('changed');
  process.send('switched', () => BUGS[bug]?.());
});
process.on('disconnect', crash);
process.channel.unref();

await runServer(readConfig(), {
  prepare(ctx) {
    ctx.gateway = openGateway({ ...ctx, db: troubled(ctx.db) });
    addCrashPoints(ctx.gateway, 'charge', 'charging');
    addCrashPoints(ctx.gateway, 'refund', 'refunding');
    addCrashPoints(files, 'writeFile', 'storing a photo');
    syncBuiltinESMExports();
  },
  onListening: (url) => process.send(url),
});
