// Past this much, whatever reads the log has stalled.
const MAX_BACKLOG_BYTES = 8 * 1024 * 1024;

let waiting = '';
let isWatching = false;

function flush() {
  if (waiting && process.stderr.writableLength < MAX_BACKLOG_BYTES) process.stderr.write(waiting);
  waiting = '';
}

/**
 * Standard error as the log's destination, written once a turn of the event loop. Lines that
 * cannot be written are dropped. Pino's own destination ends the process when the disk is full.
 */
export const logOutput = {
  write(line) {
    if (!isWatching) {
      isWatching = true;
      process.stderr.on('error', () => {});
      process.on('exit', flush);
    }
    if (!waiting) setImmediate(flush);
    waiting += line;
  },
};
