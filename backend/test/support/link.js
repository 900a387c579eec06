import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const LOOPBACK = '127.0.0.1';

/**
 * A network path that can be made to fail, between two ports of this machine.
 *
 * @param targetOf gives the URL of the server for each new connection
 */
export async function startLink(targetOf) {
  const ends = new Set();
  let state = 'up';

  function watch(socket, other) {
    ends.add(socket);
    socket.on('error', () => {});
    socket.on('data', (bytes) => socket.isSilenced || other.write(bytes));
    socket.on('close', () => {
      ends.delete(socket);
      if (!socket.isSilenced) other.end();
    });
    socket.isSilenced = state === 'silent';
  }

  const server = createServer({ noDelay: true }, (near) => {
    if (state === 'cut') return near.destroy();
    const far = connect({ host: LOOPBACK, port: new URL(targetOf()).port, noDelay: true });
    watch(near, far);
    watch(far, near);
  });
  await once(server.listen({ port: 0, host: LOOPBACK, backlog: 4096 }), 'listening');

  function cut() {
    state = 'cut';
    for (const socket of ends) socket.destroy();
  }

  return {
    url: Object.assign(new URL(targetOf()), { port: server.address().port }).href,

    /** Closes every connection, and refuses new ones. */
    cut,

    /** Loses every byte, and tells neither end. The connections that it catches never recover. */
    silence() {
      state = 'silent';
      for (const socket of ends) socket.isSilenced = true;
    },

    restore() {
      state = 'up';
    },

    async close() {
      cut();
      await once(server.close(), 'close');
    },
  };
}
