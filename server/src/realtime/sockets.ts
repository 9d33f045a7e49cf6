import {Refusal} from '@companion/core';
import {createAdapter} from '@socket.io/postgres-adapter';
import type {FastifyInstance} from 'fastify';
import {Server, type Socket} from 'socket.io';
import {requireUser} from '../account/users';
import type {AccountService} from '../auth/accountService';
import type {Database} from '../db/database';
import {toRefusal} from '../http/errors';
import {createDelivery} from './delivery';
import type {Message} from './outbox';

const EXPIRY_CHECK_MS = 15_000;
const NOTIFY_LIMIT = 8000;

/** What is too long for a NOTIFY goes through a table, and the adapter copies bytes far faster than it encodes objects. */
function pack(messages: Message[]) {
  const json = JSON.stringify(messages);
  return json.length > NOTIFY_LIMIT ? Buffer.from(json) : json;
}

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

  const deliverHere = createDelivery(io);
  io.on('outbox', (packed: string | Uint8Array) =>
    deliverHere(JSON.parse(Buffer.from(packed).toString())),
  );

  return {
    deliverHere,
    /** To every process's phones, with one message between processes for the whole transaction. */
    deliver(messages: Message[]) {
      if (pool && messages.length > 0) {
        io.serverSideEmit('outbox', pack(messages));
      }
      deliverHere(messages);
    },
    /** Closing the transport, not the session, makes phones reconnect by themselves. */
    dropPhones: () => void io.engine.close(),
    async close() {
      clearInterval(expiryCheck);
      await io.sockets.adapter.close();
      await pool?.end();
    },
  };
}
