import type {QueueState} from '@companion/core';

const MIN_REST_MS = 25;
/** Resting this many times as long as a broadcast took keeps them to a tenth of the processor. */
const REST_RATIO = 9;

/**
 * Sends each queue's latest state in turn. Without it, 5,000 joins heard by
 * 5,000 phones would be 25 million messages.
 */
export function createPacer(broadcast: (queue: QueueState) => void) {
  const pending = new Map<string, QueueState>();
  let timer: NodeJS.Timeout | undefined;

  function sendOne() {
    const [queue] = pending.values();
    timer = undefined;
    if (queue) {
      pending.delete(queue.boothId);
      const start = performance.now();
      broadcast(queue);
      timer = setTimeout(
        sendOne,
        Math.max(MIN_REST_MS, (performance.now() - start) * REST_RATIO),
      );
    }
  }

  return {
    add(queue: QueueState) {
      if (queue.version > (pending.get(queue.boothId)?.version ?? -1)) {
        pending.set(queue.boothId, queue);
      }
      timer ??= setTimeout(sendOne, MIN_REST_MS);
    },
    stop: () => clearTimeout(timer),
  };
}
