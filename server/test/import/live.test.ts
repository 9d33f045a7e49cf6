import {describe, expect} from 'vitest';
import {describeSummary} from '../../src/import/summary';
import {engines} from '../support/engines';
import {contentsOf, csv, edited, picture, SHEETS} from './folder';
import {A01, LOT, scenariosOn, startTheDay} from './scenario';

describe.each(engines)(
  'importing during the event, on $engine',
  ({newDatabase}) => {
    const scenario = scenariosOn(newDatabase);

    scenario('the same folder again changes nothing', async venue => {
      await startTheDay(venue);
      await expect
        .poll(async () => (await contentsOf(venue.db)).lots[0].announcedStatus)
        .toBe('live');
      const before = await contentsOf(venue.db);
      expect(await venue.load(SHEETS, {prune: true})).toMatchObject({
        differs: false,
      });
      expect(await contentsOf(venue.db)).toEqual(before);
    });

    scenario(
      'edits keep counters, cards, used tickets, stock, bids and favourites',
      async venue => {
        const {crew, ann} = await startTheDay(venue);
        await crew.callNext({id: A01, body: {expectedNowServing: 0}});
        await venue.load({
          ...edited('booths.csv', 'yes,1.5', 'yes,4'),
          ...edited('circles.csv', 'บ้านแมว', 'Cat House'),
          ...edited('tickets.csv', 'Weekend', 'VIP'),
          ...edited('checkpoints.csv', 'Arch,H1,under-the-arch', 'Gate,H1,'),
          ...edited('prizes.csv', '1200', '10'),
          ...edited('lots.csv', '16:00', '17:00'),
        });
        expect(await crew.boothConsole({id: A01})).toMatchObject({
          queueOpen: true,
          nowServing: 1,
          lastIssued: 1,
          avgServiceMin: 4,
        });
        expect(await ann.myCards()).toMatchObject([
          {number: 1, status: 'called'},
        ]);
        expect(await ann.myTickets()).toMatchObject([
          {type: 'VIP', status: 'used'},
        ]);
        expect(await ann.favourites()).toHaveLength(1);
        expect((await ann.rally()).prizes).toMatchObject([{stock: 9}]);
        expect((await contentsOf(venue.db)).checkpoints).toMatchObject([
          {secret: 'under-the-arch'},
        ]);
        expect(await ann.lot({id: LOT})).toMatchObject({
          currentBid: '1000',
          leaderUserId: ann.id,
          endsAt: '2027-03-06T10:00:00.000Z',
        });
      },
    );

    scenario(
      'phones hear of it, and get the new catalogue and floor image',
      async venue => {
        const visitor = venue.visitor();
        const phone = await visitor.listen();
        const before = await visitor.catalogue();
        const plan = await picture(500, 300, 'pink').png().toBuffer();
        await venue.load({'halls.csv': SHEETS['halls.csv'], 'hall.png': plan});

        await expect
          .poll(() => phone.heard('content:update'))
          .toContainEqual({topic: 'event'});
        const [hall] = (await visitor.catalogue()).halls;
        expect(hall.width).toBe(500);
        expect(hall.imageUrl).not.toBe(before.halls[0].imageUrl);
        const served = await fetch(venue.server.url + hall.imageUrl);
        expect(Buffer.from(await served.arrayBuffer())).toEqual(plan);
      },
    );

    scenario(
      'one wrong row stops every change, and a dry run makes none',
      async venue => {
        const before = await venue.visitor().catalogue();
        const good = edited(
          'booths.csv',
          /220(.*)/,
          '230$1\nA-04,H2,9,9,9,9,no,',
        );
        await expect(
          venue.load({...good, ...edited('lots.csv', 'moon', 'sun')}),
        ).rejects.toThrow('1 problem. Nothing was changed.');
        const foreseen = await venue.load(good, {dryRun: true});
        expect(describeSummary(foreseen)).toMatch(
          /booths +1 added: A-04\n +1 changed: A-03\n +2 unchanged/,
        );
        expect((await contentsOf(venue.db)).booths).toHaveLength(3);
        expect(await venue.visitor().catalogue()).toEqual(before);
        expect(await venue.load(good)).toEqual(foreseen);
      },
    );

    scenario(
      'rows and columns that a file lacks stay as they are',
      async venue => {
        const before = await venue.visitor().catalogue();
        const {tables} = await venue.load({
          'circles.csv': csv(
            'key,name,booths',
            'owl,Owl,A-03',
            'FOX,Red Fox,A-01',
          ),
        });
        expect(tables.circles).toMatchObject({
          added: ['owl'],
          changed: ['FOX'],
          kept: ['cat'],
        });
        expect((await venue.visitor().catalogue()).circles).toMatchObject([
          {...before.circles[0], name: 'Red Fox'},
          before.circles[1],
          {name: 'Owl'},
        ]);
      },
    );

    scenario(
      'a place that is moved or renamed is still the same place',
      async venue => {
        const ids = async () =>
          (await venue.visitor().catalogue()).places.map(({id}) => id);
        const before = await ids();
        await venue.load(
          edited('places.csv', /180(.*\nH1,exit,)Door/, '100$1East door'),
        );
        expect(await ids()).toEqual(before);
      },
    );

    scenario('what bidders and claimants were promised stands', async venue => {
      const {ann} = await startTheDay(venue);
      await expect(
        venue.load(edited('lots.csv', '1000', '2000')),
      ).rejects.toThrow('column start_price: cannot change');
      await expect(
        venue.load(edited('prizes.csv', '1200', '0')),
      ).rejects.toThrow('less than the 1 already claimed');

      await venue.load(edited('lots.csv', '16:00', '09:30'));
      expect(await ann.lot({id: LOT})).toMatchObject({status: 'live'});
      venue.time = Date.parse('2027-03-06T16:30+07:00');
      const {notes} = await venue.load(edited('lots.csv', '16:00', '18:00'));
      expect(notes).toMatchObject([
        {row: 2, message: expect.stringContaining('kept its stored times')},
      ]);
      expect(await ann.lot({id: LOT})).toMatchObject({status: 'closed'});
    });

    scenario(
      'joins, bids and scans that race with imports are all kept',
      async venue => {
        const {crew} = await startTheDay(venue);
        const guests = await venue.attendees(20);
        const files = round => ({
          'tickets.csv': csv(
            'code,type,subject',
            ...guests.map(
              ({subject}, index) => `R-${index},Round ${round},${subject}`,
            ),
          ),
          ...edited('booths.csv', '1.5', `${round + 2}`),
          ...edited('lots.csv', '99.5', `${round + 1}`),
        });
        await venue.load(files(0));
        let busy = true;
        const importers = [1, 2].map(async first => {
          for (let round = first; busy; round += 2) {
            await venue.load(files(round % 50));
          }
        });
        for (const [index, guest] of guests.entries()) {
          await Promise.all([
            guest.joinQueue({id: A01}),
            guest.placeBid({id: LOT, body: {amount: `${1100 + 100 * index}`}}),
            crew.scan({body: {code: `R-${index}`}}),
          ]);
        }
        busy = false;
        await Promise.all(importers);

        const {tickets, lots, bids} = await contentsOf(venue.db);
        expect(tickets.filter(({status}) => status === 'used')).toHaveLength(
          21,
        );
        expect(bids).toHaveLength(21);
        expect(lots).toMatchObject([{currentBid: '3000'}]);
        expect(await crew.boothConsole({id: A01})).toMatchObject({
          lastIssued: 21,
        });
      },
    );
  },
);
