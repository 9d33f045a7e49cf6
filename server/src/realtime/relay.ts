import {createAdapter} from '@socket.io/postgres-adapter';
import type {FastifyBaseLogger} from 'fastify';
import type {Pool} from 'pg';
import type {Server} from 'socket.io';
import type {Message} from './outbox';

const NOTIFY_LIMIT = 8000;

/** What is too long for a NOTIFY goes through a table, and the adapter copies bytes far faster than it encodes objects. */
function pack(messages: Message[]) {
  const json = JSON.stringify(messages);
  return json.length > NOTIFY_LIMIT ? Buffer.from(json) : json;
}

/** The adapter calls `connect` only for the connection that it listens on, and never gives a lost one back. */
function watched(pool: Pool, onListeningAgain: () => void) {
  let lost = false;
  return {
    query: pool.query.bind(pool),
    async connect() {
      const client = await pool.connect();
      client.once('end', () => {
        lost = true;
        client.release(true);
      });
      if (lost) {
        onListeningAgain();
      }
      return client;
    },
  } as Pool;
}

/** Carries each transaction's messages, as one, between the processes that share a PostgreSQL. */
export function openRelay(
  io: Server,
  pool: Pool,
  deliverHere: (messages: Message[]) => void,
  log: FastifyBaseLogger,
) {
  // Phones may have missed events meanwhile. Dropped, they reconnect and catch up.
  const dropPhones = () =>
    io.sockets.sockets.forEach(socket => socket.conn.close());
  io.adapter(
    createAdapter(watched(pool, dropPhones), {
      errorHandler: error => log.warn(`Socket adapter: ${error.message}`),
    }),
  );
  io.on('outbox', (packed: string | Uint8Array) =>
    deliverHere(JSON.parse(Buffer.from(packed).toString())),
  );
  return {
    send: (messages: Message[]) => io.serverSideEmit('outbox', pack(messages)),
    async close() {
      await io.sockets.adapter.close();
      await pool.end();
    },
  };
}
