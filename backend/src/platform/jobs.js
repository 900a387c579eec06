import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Repeats each `{run, everyMs}` until stopped. Every server process runs every job, so a job
 * must have its effect once however many run it. Resolves `stop` once none is running.
 */
export function startJobs(ctx, jobs) {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function repeat({ run, everyMs }) {
    while (!signal.aborted) {
      try {
        await run(ctx);
      } catch (err) {
        ctx.log.error({ err, job: run.name }, 'job failed');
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
