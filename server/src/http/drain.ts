import type {Server, Socket} from 'node:net';

/** Nobody new is served meanwhile, and a call that is cut off can be retried. */
const DRAIN_LIMIT_MS = 3000;

/**
 * Returns the way to end a closing server's connections. Node's own methods
 * miss those that are upgraded, or have not finished their TLS handshake.
 */
export function createDrain(server: Server) {
  const open = new Set<Socket>();
  function forget(this: Socket) {
    open.delete(this);
  }
  for (const event of ['connection', 'secureConnection']) {
    server.on(event, (socket: Socket) => open.add(socket.on('close', forget)));
  }
  return () => {
    for (const socket of open) {
      // Browsers and proxies open connections ahead of need.
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
    setTimeout(
      () => open.forEach(socket => socket.destroy()),
      DRAIN_LIMIT_MS,
    ).unref();
  };
}
