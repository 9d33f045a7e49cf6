import {Refusal} from '@companion/core';
import {createAdapter} from '@socket.io/postgres-adapter';
import type {FastifyInstance} from 'fastify';
import {partition} from 'lodash-es';
import {Server, type Socket} from 'socket.io';
import {requireUser} from '../account/users';
import type {AccountService} from '../auth/accountService';
import type {Database} from '../db/database';
import {toRefusal} from '../http/errors';
import type {Message} from './outbox';
import {createPacer} from './pacer';

const EXPIRY_CHECK_MS = 15_000;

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
  const pool = engine.createPool?.(3);
  if (pool) {
    io.adapter(
      createAdapter(pool, {
        errorHandler: error => app.log.warn(`Socket adapter: ${error.message}`),
      }),
    );
  }
  const pacer = createPacer(queue => io.local.emit('queue:update', queue));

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

  function send(message: Message) {
    switch (message.to) {
      case 'user':
        // Socket.IO would encode the event even for an empty room.
        if (io.sockets.adapter.rooms.has(message.userId)) {
          io.local.to(message.userId).emit(message.event, message.payload);
        }
        return;
      case 'everyone':
        return void io.local.emit(message.event, message.payload);
      case 'everyone-soon':
        return pacer.add(message.queue);
      case 'disconnect':
        return io.local.in(message.userId).disconnectSockets(true);
    }
  }

  /** To this process's phones. The people concerned hear before the crowd. */
  function deliverHere(messages: Message[]) {
    partition(messages, message => message.to === 'user')
      .flat()
      .forEach(send);
  }
  io.on('outbox', deliverHere);

  return {
    deliverHere,
    /** To every process's phones, with one message between processes for the whole transaction. */
    deliver(messages: Message[]) {
      if (pool && messages.length > 0) {
        io.serverSideEmit('outbox', messages);
      }
      deliverHere(messages);
    },
    /** Closing the transport, not the session, makes phones reconnect by themselves. */
    dropPhones: () => void io.engine.close(),
    async close() {
      clearInterval(expiryCheck);
      pacer.stop();
      await io.sockets.adapter.close();
      await pool?.end();
    },
  };
}
