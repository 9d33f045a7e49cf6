import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {parseBoothLink} from '@companion/core';
import jsQR from 'jsqr';
import {readSheet} from 'read-excel-file/node';
import sharp from 'sharp';
import {describe, expect} from 'vitest';
import {edited, folderOf} from '../import/folder';
import {LOT, scenariosOn} from '../import/scenario';
import {engines} from '../support/engines';
import {fails, succeeds, useCommand} from './command';

const {run} = useCommand();

const codesIn = html =>
  Promise.all(
    html.match(/<svg.*?<\/svg>/gs).map(async svg => {
      const pixels = await sharp(Buffer.from(svg))
        .resize(400)
        .ensureAlpha()
        .raw()
        .toBuffer();
      return jsQR(new Uint8ClampedArray(pixels), 400, 400).data;
    }),
  );

describe.each(engines)('on $engine', ({newDatabase}) => {
  scenariosOn(newDatabase)(
    'auction-results names the winner and the next bidder, as text',
    async venue => {
      const results = (...args) =>
        run(venue.settings, 'auction-results', ...args);
      const [third, second] = await venue.attendees(2);
      const winner = await venue.attendee({
        subject: '007',
        name: '=HYPERLINK("x")',
      });
      for (const [index, bidder] of [third, second, winner, winner].entries()) {
        await bidder.placeBid({
          id: LOT,
          body: {amount: `${1000 + index * 100}.5`},
        });
      }
      await second.deleteMe();
      const endAt = plannedEndsAt =>
        venue.db
          .updateTable('lots')
          .set({startsAt: 0, plannedEndsAt})
          .execute();

      await endAt(Date.now() + 3_600_000);
      expect(await results()).toEqual(succeeds('Leading: 1,300.50 THB'));
      await endAt(Date.parse('2020-03-06T09:00Z'));
      expect(await results()).toEqual(
        succeeds(
          'Winner: 1,300.50 THB  =HYPERLINK("x")  007@example.com\n  Runner-up: 1,100.50 THB  (deleted account)\n',
        ),
      );

      const out = join(await folderOf(), 'new/results.xlsx');
      await results('--out', out);
      expect((await readSheet(out))[1]).toEqual([
        ...['lot1', 'Moon Fox', 'Crème Fox', 'closed', '2020-03-06 16:00'],
        ...[1300.5, '=HYPERLINK("x")', '007@example.com', '007'],
        ...[1100.5, '(deleted account)', null, null],
      ]);
      expect(await results('--out', out)).toEqual(
        fails('must name a new file'),
      );
    },
  );
});

scenariosOn(engines[0].newDatabase)(
  'the QRs on printed sheets collect a stamp and open a booth',
  async venue => {
    await venue.load({
      ...edited('circles.csv', 'Crème Fox', '<b>Fox & Co'),
      ...edited('checkpoints.csv', /$/, 'wall,Wall,H2,'),
    });
    const out = await folderOf();
    expect(
      await run(venue.settings, 'sheets', '--out', out, '--queues-only'),
    ).toEqual(succeeds('booth-signs.html: 2 pages'));

    const guest = await venue.attendee();
    for (const code of await codesIn(
      await readFile(join(out, 'checkpoints.html'), 'utf8'),
    )) {
      await guest.collectStamp({body: {code}});
    }
    expect((await guest.myRally()).stamps).toHaveLength(2);

    const signs = await readFile(join(out, 'booth-signs.html'), 'utf8');
    expect((await codesIn(signs)).map(parseBoothLink)).toEqual([
      'A-01',
      'A-02',
    ]);
    expect(signs).toContain('&lt;b&gt;Fox &amp; Co');
  },
);
