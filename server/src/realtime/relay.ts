import {createAdapter} from '@socket.io/postgres-adapter';
import type {FastifyBaseLogger} from 'fastify';
import {once} from 'lodash-es';
import type {Pool, PoolClient} from 'pg';
import type {Server} from 'socket.io';
import type {Message} from './outbox';

const NOTIFY_LIMIT = 8000;

/** What is too long for a NOTIFY goes through a table, and the adapter copies bytes far faster than it encodes objects. */
function pack(messages: Message[]) {
  const json = JSON.stringify(messages);
  return json.length > NOTIFY_LIMIT ? Buffer.from(json) : json;
}

/**
 * The adapter calls `connect` only for the connection that it listens on. It
 * gives back neither a lost one nor one that it is still setting up, and the
 * pool would wait for those for ever.
 */
function lendToAdapter(pool: Pool, onListeningAgain: () => void) {
  let listener: PoolClient | undefined;
  return {
    query: pool.query.bind(pool),
    async connect() {
      const client = await pool.connect();
      client.release = once(client.release.bind(client, true));
      client.once('end', client.release);
      if (pool.ending) {
        client.release();
      } else if (listener) {
        onListeningAgain();
      }
      return (listener = client);
    },
    end() {
      listener?.release();
      return pool.end();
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
  const lent = lendToAdapter(pool, dropPhones);
  io.adapter(
    createAdapter(lent, {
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
      await lent.end();
    },
  };
}
