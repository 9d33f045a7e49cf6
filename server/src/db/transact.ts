import {Outbox, type Message} from '../realtime/outbox';
import type {Database} from './database';
import type {InsertAll, Lock} from './engine';
import type {Db} from './tables';

/** What every domain runs on. */
export interface Backend extends Database {
  now(): number;
  deliver(messages: Message[]): void;
}

/** One transaction. What goes into its outbox is sent only once it has committed. */
export interface Work {
  db: Db;
  lock: Lock;
  insertAll: InsertAll;
  now(): number;
  outbox: Outbox;
}

const MAX_ATTEMPTS = 3;

export async function transact<Result>(
  backend: Backend,
  run: (work: Work) => Promise<Result>,
): Promise<Result> {
  const {engine, now} = backend;
  for (let attempt = 1; ; attempt++) {
    const outbox = new Outbox();
    try {
      const result = await backend.db.transaction().execute(db =>
        run({
          db,
          lock: engine.lock,
          insertAll: engine.insertAllIn(db),
          now,
          outbox,
        }),
      );
      backend.deliver(outbox.messages);
      return result;
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !engine.isConflict(error)) {
        throw error;
      }
    }
  }
}

/** For a command, which has no sockets and reaches running servers by `leaveSignal`. */
export const commandBackend = (database: Database): Backend => ({
  ...database,
  now: Date.now,
  deliver: () => {},
});
