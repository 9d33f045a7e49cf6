import type {Duplex} from 'node:stream';
import {Refusal} from '@companion/core';
import type {FastifyInstance} from 'fastify';
import {Server, type Socket} from 'socket.io';
import {requireUser} from '../account/users';
import type {AccountService} from '../auth/accountService';
import type {Database} from '../db/database';
import {toRefusal} from '../http/errors';
import {createDelivery} from './delivery';
import type {Message} from './outbox';
import {openRelay} from './relay';

const EXPIRY_CHECK_MS = 5000;

export type Sockets = ReturnType<typeof openSockets>;

/** Phones only listen: the server handles no event from them. A user's room is named by their id. */
export function openSockets(
  app: FastifyInstance,
  {db, engine}: Database,
  accounts: AccountService,
) {
  const io = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: 16_384,
  });
  const upgraded = new Set<Duplex>();
  app.server.on('upgrade', (_request, connection) =>
    upgraded.add(connection.once('close', () => upgraded.delete(connection))),
  );
  const pool = engine.createPool?.(3);
  const deliverHere = createDelivery(io);
  const relay = pool && openRelay(io, pool, deliverHere, app.log);

  async function admit(socket: Socket) {
    const {token} = socket.handshake.auth;
    if (token === undefined || token === null) {
      return;
    }
    if (typeof token !== 'string') {
      throw new Refusal('unauthenticated');
    }
    const identity = await accounts.identify(token);
    const user = await requireUser(db, identity.subject);
    socket.data.expiresAt = identity.expiresAt;
    await socket.join(user.id);
  }

  io.use((socket, next) =>
    admit(socket).then(
      () => next(),
      (error: unknown) => {
        const {body} = toRefusal(error, engine);
        next(Object.assign(new Error(body.reason), {data: body}));
      },
    ),
  );

  const expiryCheck = setInterval(() => {
    for (const socket of io.sockets.sockets.values()) {
      if (socket.data.expiresAt < Date.now()) {
        socket.disconnect(true);
      }
    }
  }, EXPIRY_CHECK_MS);

  return {
    deliverHere,
    /** To every process's phones. */
    deliver(messages: Message[]) {
      deliverHere(messages);
      if (messages.length > 0) {
        relay?.send(messages);
      }
    },
    /** Closing the transport, not the session, makes phones reconnect by themselves. */
    dropPhones() {
      io.engine.close();
      // A phone without signal would never answer the closing handshake.
      upgraded.forEach(connection => connection.destroy());
    },
    async close() {
      clearInterval(expiryCheck);
      await relay?.close();
    },
  };
}
