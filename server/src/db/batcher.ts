import {setImmediate as nextTurn} from 'node:timers/promises';
import {transact, type Backend, type Work} from './transact';

const MAX_BATCH = 500;
const ANSWERS_A_TURN = 8;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Lets concurrent calls share a transaction, and so its locks and its one disk
 * sync. Whatever arrives while a batch runs forms the next; a lone call waits
 * for nothing. `run` returns one result for each item, in order.
 */
export function createBatcher<Item, Result>(
  backend: Backend,
  run: (work: Work, items: Item[]) => Promise<Result[]>,
) {
  const waiting: Waiting<Item, Result>[] = [];
  let draining = false;

  /** Answering a few at a time lets a remote database get on with the next batch meanwhile. */
  async function answer(batch: Waiting<Item, Result>[], results: Result[]) {
    for (const [index, result] of results.entries()) {
      batch[index]?.resolve(result);
      if (backend.engine.isRemote && (index + 1) % ANSWERS_A_TURN === 0) {
        await nextTurn();
      }
    }
  }

  async function settle(batch: Waiting<Item, Result>[]) {
    try {
      const results = await transact(backend, work =>
        run(
          work,
          batch.map(({item}) => item),
        ),
      );
      void answer(batch, results);
    } catch (error) {
      if (batch.length === 1 || backend.engine.isOutage(error)) {
        batch.forEach(({reject}) => reject(error));
        return;
      }
      // Halving finds the item at fault, and lets the others through.
      await settle(batch.slice(0, batch.length >> 1));
      await settle(batch.slice(batch.length >> 1));
    }
  }

  async function drain() {
    draining = true;
    while (waiting.length > 0) {
      await nextTurn();
      await settle(waiting.splice(0, MAX_BATCH));
    }
    draining = false;
  }

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({item, resolve, reject});
      if (!draining) {
        void drain();
      }
    });
}
