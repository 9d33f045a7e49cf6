import {expect, test} from 'vitest';
import {createPacer} from '../../src/realtime/pacer';

test('only the newest state of each subject is sent, and a busy subject takes its turn behind the others', async () => {
  const sent = [];
  const add = (subject, version) => pace(subject, {subject, version});
  const pace = createPacer({
    restRatio: 1,
    gatherMs: 0,
    atOnce: 2,
    broadcast(states) {
      if (
        sent.push(states.map(({subject, version}) => subject + version)) === 1
      ) {
        add('a', 4);
      }
    },
  });
  add('a', 1);
  add('b', 1);
  add('c', 1);
  add('a', 3);
  add('a', 2);
  await expect
    .poll(() => sent)
    .toEqual([
      ['a3', 'b1'],
      ['c1', 'a4'],
    ]);
});
