import {range} from 'lodash-es';
import {describe, expect, test} from 'vitest';
import {seeded} from '../../../core/test/support/random';
import {atOnce} from '../support/crowd';
import {engines} from '../support/engines';
import {useSite} from '../support/site';

const KILLS = 20;
const GUESTS = 120;
const CONNECTIONS = 30;

describe.each(engines)('on $engine', ({newDatabase}) => {
  const site = useSite(newDatabase);

  async function rush(guests, join) {
    const waiting = guests.values();
    await atOnce(CONNECTIONS, async () => {
      for (const guest of waiting) {
        await join(guest);
      }
    });
  }

  test(
    'killed mid-rush 20 times, it loses no acknowledged card, and doubles or skips no number',
    {timeout: 600_000},
    async () => {
      const {below} = seeded(20270306);
      let server = await site.serve();
      const guests = await site.attendees(GUESTS);

      for (let kill = 0; kill < KILLS; kill++) {
        const id = await site.booth();
        const join = guest =>
          server.as(guest).joinQueue({id, key: id + guest.id});
        const stored = site.db
          .selectFrom('queueCards')
          .select(['userId', 'number', 'code'])
          .where('boothId', '=', id)
          .orderBy('number');
        const killAfter = 1 + below(GUESTS - 2 * CONNECTIONS);
        const acknowledged = [];
        let killed;
        await rush(guests, async guest => {
          const card = !killed && (await join(guest).catch(() => null));
          if (card && acknowledged.push(card) === killAfter) {
            killed = server.stop('SIGKILL');
          }
        });
        await killed;
        expect(acknowledged.length).toBeLessThan(GUESTS);

        // Those who heard nothing retry, whether or not their join had committed.
        server = await site.serve();
        const answered = new Set(acknowledged.map(card => card.userId));
        await rush(
          guests.filter(guest => !answered.has(guest.id)),
          async guest => acknowledged.push(await join(guest)),
        );

        acknowledged.sort((a, b) => a.number - b.number);
        expect(acknowledged.map(card => card.number)).toEqual(
          range(1, GUESTS + 1),
        );
        expect(acknowledged).toMatchObject(await stored.execute());
        await site.db.deleteFrom('queueCards').execute();
      }
    },
  );
});
