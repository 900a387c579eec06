import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 25;

/** Resolves to the first truthy result of `check`. The limit is there only to end a hang. */
export async function eventually(what, check, limitMs = 45_000) {
  const deadline = performance.now() + limitMs;
  for (;;) {
    const result = await check();
    if (result) return result;
    if (performance.now() > deadline) throw new Error(`Gave up waiting until ${what}.`);
    await sleep(POLL_MS);
  }
}
