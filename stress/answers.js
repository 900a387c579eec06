import pTimeout, { TimeoutError } from 'p-timeout';

// Twice what the app waits, so that only a hang reaches it, however busy the machine.
const HANG_MS = 30_000;

function kindOf({ status, body, headers }) {
  if (status < 300) return 'ok';
  if (status === 409) return 'refused';
  const isClear = body?.error?.code === 'unavailable' && headers.has('retry-after');
  return status === 503 && isClear ? 'unavailable' : 'wrong';
}

/** Sorts every answer: ok, refused by a rule, a clear 503, unreachable, hung, or wrong. */
export function createAnswers() {
  const counts = { ok: 0, refused: 0, unavailable: 0, unreachable: 0, hung: 0, wrong: 0 };
  const examples = {};
  let slowestMs = 0;

  return {
    counts,

    /** Gives `{kind, body}` for a request that has been sent, and never throws. */
    async record(label, request) {
      const startedAt = performance.now();
      const { kind, body } = await pTimeout(request, { milliseconds: HANG_MS }).then(
        (response) => ({ kind: kindOf(response), body: response.body }),
        (error) => ({
          kind: error instanceof TimeoutError ? 'hung' : 'unreachable',
          body: String(error.cause ?? error),
        }),
      );
      slowestMs = Math.max(slowestMs, performance.now() - startedAt);
      counts[kind] += 1;
      examples[kind] ??= `${label}: ${JSON.stringify(body)}`;
      return { kind, body };
    },

    faultsBeyond: (tolerated = []) =>
      Object.keys(examples)
        .filter((kind) => !['ok', 'refused', ...tolerated].includes(kind))
        .map((kind) => `${counts[kind]} answers were ${kind}, such as ${examples[kind]}`),

    describe() {
      const seen = Object.entries(counts).filter(([, count]) => count > 0);
      const tally = seen.map(([kind, count]) => `${count} ${kind}`).join(', ');
      return `answers: ${tally || 'none'}; slowest ${(slowestMs / 1000).toFixed(1)} s`;
    },
  };
}
