import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Repeats each `{run, everyMs}` until stopped. Every server process runs every job, so a job
 * must have its effect once however many run it. Resolves `stop` once none is running.
 */
export function startJobs(ctx, jobs) {
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(jobs.length, signal);

  async function repeat({ run, everyMs }) {
    const job = run.name;
    let failure = null;
    while (!signal.aborted) {
      try {
        await run(ctx);
        if (failure) ctx.log.info({ job }, 'job works again');
        failure = null;
      } catch (err) {
        // An outage would otherwise fill the log with the same lines many times a second.
        if (failure !== String(err)) ctx.log.error({ err, job }, 'job failed');
        failure = String(err);
      }
      await sleep(everyMs, null, { signal }).catch(() => {});
    }
  }

  const loops = jobs.map(repeat);
  return async function stop() {
    stopping.abort();
    await Promise.all(loops);
  };
}
