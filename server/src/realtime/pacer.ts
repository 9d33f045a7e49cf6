import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';

/** Work this short needs no rest after it. */
const BRIEF_MS = 10;

interface Pacing<State> {
  /** How long to rest after a broadcast, as a multiple of the time that it took. */
  restRatio: number;
  /** How long a change waits for others to go with it. */
  gatherMs: number;
  /** How many states one broadcast carries. */
  atOnce: number;
  broadcast(states: State[]): void;
}

/**
 * Holds broadcasts to a share of the processor, by sending only the latest
 * state of whatever changed meanwhile. Without it, 5,000 joins heard by 5,000
 * phones would be 25 million messages.
 */
export function createPacer<State extends {version: number}>({
  restRatio,
  gatherMs,
  atOnce,
  broadcast,
}: Pacing<State>) {
  const pending = new Map<string, State>();
  let running = false;

  async function run() {
    running = true;
    while (pending.size > 0) {
      // Even with nothing to gather, private events and the caller's reply leave first.
      await (gatherMs > 0 ? sleep(gatherMs) : nextTurn());
      const due = [...pending].slice(0, atOnce);
      due.forEach(([key]) => pending.delete(key));
      const start = performance.now();
      broadcast(due.map(([, state]) => state));
      const took = performance.now() - start;
      if (took > BRIEF_MS) {
        await sleep(took * restRatio, null, {ref: false});
      }
    }
    running = false;
  }

  return (key: string, state: State) => {
    if (state.version > (pending.get(key)?.version ?? -1)) {
      pending.set(key, state);
    }
    if (!running) {
      void run();
    }
  };
}
