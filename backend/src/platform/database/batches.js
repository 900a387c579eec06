/**
 * Gathers the calls of one turn of the event loop, which a busy server has many of, so that they
 * can share what is costly. `runBatch` takes up to `limit` of their arguments and gives an outcome
 * for each, as `Promise.allSettled` does. If it throws, every call of the batch fails.
 */
export function inBatches(limit, runBatch) {
  const waiting = [];

  async function settle(calls) {
    try {
      const outcomes = await runBatch(calls.map((call) => call.item));
      outcomes.forEach(({ status, value, reason }, index) =>
        status === 'fulfilled' ? calls[index].resolve(value) : calls[index].reject(reason),
      );
    } catch (error) {
      for (const call of calls) call.reject(error);
    }
  }

  function flush() {
    while (waiting.length > 0) settle(waiting.splice(0, limit));
  }

  return (item) =>
    new Promise((resolve, reject) => {
      if (waiting.length === 0) setImmediate(flush);
      waiting.push({ item, resolve, reject });
    });
}
