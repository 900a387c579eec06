import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 15;
// Only there to end a hang, however busy the machine.
const LIMIT_MS = 45_000;

/** Resolves to the first truthy result of `check`. */
export async function eventually(check, what = String(check)) {
  const deadline = performance.now() + LIMIT_MS;
  for (;;) {
    const result = await check();
    if (result) return result;
    if (performance.now() > deadline) throw new Error(`Gave up waiting until ${what}.`);
    await sleep(POLL_MS);
  }
}
