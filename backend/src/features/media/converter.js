// Photos are decoded in a process of their own. A decoder that crashes or hangs then takes no
// booking with it, and the memory that a large picture needs goes back to the system.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';
import { unavailable } from '../../platform/errors.js';
import { photoRefusal } from './refusal.js';

// The largest picture that is accepted takes about a second.
const CONVERSION_LIMIT_MS = 10_000;
const IDLE_MS = 60_000;

// It gets none of the server's settings. These have glibc give large blocks back once freed.
const ENVIRONMENT = { MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: String(4 * 1024 * 1024) };

// One picture at a time bounds its memory.
const turns = new Mutex();
let running = null;

function start() {
  const child = fork(new URL('./converterProcess.js', import.meta.url), {
    env: ENVIRONMENT,
    execArgv: ['--expose-gc'],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const ending = new AbortController();
  function stop() {
    ending.abort();
    child.kill('SIGKILL');
  }
  child.on('error', stop).on('exit', stop);
  child.unref();
  child.channel?.unref();
  const idle = setTimeout(stop, IDLE_MS).unref();

  return {
    ended: ending.signal,
    async convert(path) {
      idle.refresh();
      try {
        child.send(path);
        const answering = once(child, 'message', { signal: ending.signal });
        return (await pTimeout(answering, { milliseconds: CONVERSION_LIMIT_MS }))[0];
      } catch {
        stop();
        throw unavailable('The photo could not be processed. Try again, or choose another.');
      }
    },
  };
}

/** The bytes to store for an uploaded file, or a refusal that says what is wrong with it. */
export async function convertPhoto(path) {
  const { photo, refusal } = await turns.runExclusive(() => {
    if (!running || running.ended.aborted) running = start();
    return running.convert(path);
  });
  if (refusal) throw photoRefusal(refusal);
  return photo;
}
