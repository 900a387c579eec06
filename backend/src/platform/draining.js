const SWEEP_MS = 50;
// Long enough for a connection that has just opened to send its request.
const SILENCE_MS = 1000;
// Longer than the app waits for an answer.
const DEADLINE_MS = 20_000;

/**
 * Gives the function to call when an HTTP server starts to close. Node then waits for every
 * connection, also for those with no request to finish: kept alive after an answer, opened ahead
 * of need by a browser, or a WebSocket whose phone has lost its signal.
 */
export function prepareToDrain(httpServer) {
  const open = new Set();
  const upgraded = new WeakSet();
  httpServer.on('connection', (socket) => {
    open.add(socket);
    socket.on('close', () => open.delete(socket));
  });
  httpServer.on('upgrade', (request, socket) => upgraded.add(socket));

  return function drain() {
    const startedAt = performance.now();
    const sweep = setInterval(() => {
      const waited = performance.now() - startedAt;
      httpServer.closeIdleConnections();
      for (const socket of open) {
        const hasNoRequest = upgraded.has(socket) || socket.bytesRead === 0;
        if (waited > (hasNoRequest ? SILENCE_MS : DEADLINE_MS)) socket.destroy();
      }
    }, SWEEP_MS);
    httpServer.once('close', () => clearInterval(sweep));
  };
}
