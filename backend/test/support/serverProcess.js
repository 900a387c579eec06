import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ENTRY = new URL('./faultyServer.js', import.meta.url);

/** A server in a process of its own, on the system's clock. It dies with its parent. */
export async function startServerProcess(settings, logFolder = settings.DATA_DIR) {
  const logFile = join(logFolder, `${randomUUID()}.log`);
  const output = openSync(logFile, 'a');
  const child = fork(ENTRY, {
    execArgv: [],
    env: { ...settings, PORT: '0' },
    stdio: ['ignore', output, output, 'ipc'],
  });
  closeSync(output);

  const readLog = () => readFileSync(logFile, 'utf8');
  const exited = once(child, 'close').then(([code, signal]) => signal ?? code);
  const nextMessage = () =>
    Promise.race([
      once(child, 'message').then(([message]) => message),
      exited.then((end) => Promise.reject(new Error(`The server ended (${end}):\n${readLog()}`))),
    ]);

  return {
    url: await nextMessage(),
    pid: child.pid,
    readLog,
    /** Resolves to the exit code, or to the name of the signal that ended the process. */
    exited,
    isRunning: () => child.exitCode === null && child.signalCode === null,

    /**
     * @param faults.gateway works, slow, fails or hangs
     * @param faults.crashAt the point at which to die by SIGKILL, such as "after charging"
     * @param faults.bug rejection or exception, which nothing handles
     */
    inject(faults) {
      child.send(faults);
      return nextMessage();
    },

    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return exited;
    },
  };
}
