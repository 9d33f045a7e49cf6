import {describe, expect} from 'vitest';
import {linkTicket} from '../../src/organiser/linkTicket';
import {engines} from '../support/engines';
import {contentsOf, csv, edited, SHEETS} from './folder';
import {scenariosOn} from './scenario';

const codesOf = async guest => (await guest.myTickets()).map(({code}) => code);

describe.each(engines)(
  'importing tickets and staff, on $engine',
  ({newDatabase}) => {
    const scenario = scenariosOn(newDatabase);

    scenario(
      'a ticket follows its row to someone who is already signed in',
      async venue => {
        const bo = await venue.attendee({email: 'bo@example.com'});
        const di = await venue.attendee({email: 'di@example.com'});
        expect(await codesOf(bo)).toEqual(['T-2']);
        await venue.load(edited('tickets.csv', 'bo@', 'di@'));
        expect([await codesOf(bo), await codesOf(di)]).toEqual([[], ['T-2']]);
      },
    );

    scenario(
      'a file without the status column leaves a void ticket void',
      async venue => {
        await venue.load({
          'tickets.csv': csv('code,type,email', 'T-3,Sunday,cy@example.com'),
        });
        const cy = await venue.attendee({email: 'cy@example.com'});
        expect(await cy.myTickets()).toMatchObject([
          {type: 'Sunday', status: 'void'},
        ]);
      },
    );

    scenario(
      "a deleted person's ticket stays unlinked, and their email stays out",
      async venue => {
        const details = {subject: 'bo', email: 'bo@example.com'};
        await (await venue.attendee(details)).deleteMe();
        await venue.load(edited('tickets.csv', 'T-2,Day', 'T-2,Sunday'));
        expect(JSON.stringify(await contentsOf(venue.db))).not.toContain('bo@');
        expect(await codesOf(await venue.attendee(details))).toEqual([]);
        expect(
          await venue.load(
            edited('tickets.csv', 'Day,,bo@example.com', 'Sunday,,'),
          ),
        ).toMatchObject({differs: false});
      },
    );

    scenario(
      'the file can take back a "used" of its own, but not one from the gate',
      async venue => {
        const crew = await venue.attendee({subject: 'crew'});
        const scan = async code => (await crew.scan({body: {code}})).result;
        await scan('100234');
        await venue.load(edited('tickets.csv', /valid/g, 'used'));
        expect(await scan('T-2')).toBe('already_used');
        await venue.load(SHEETS);
        expect([await scan('100234'), await scan('T-2')]).toEqual([
          'already_used',
          'valid',
        ]);
      },
    );

    scenario(
      "a deleted person's grant is gone until an import gives it anew, by name",
      async venue => {
        await (await venue.attendee({subject: 'crew'})).deleteMe();
        const crew = await venue.attendee({subject: 'crew'});
        expect((await crew.me()).role).toBe('attendee');
        expect((await venue.load(SHEETS)).tables.staff.added).toEqual(['crew']);
        expect((await crew.me()).role).toBe('staff');
      },
    );

    scenario("the desk's link outlasts the file", async venue => {
      const bo = await venue.attendee({email: 'bo@example.com'});
      const di = await venue.attendee();
      await linkTicket(venue.server.backend, 'T-2', {
        subject: di.subject,
        move: true,
      });
      await venue.load(SHEETS);
      expect([await codesOf(bo), await codesOf(di)]).toEqual([[], ['T-2']]);
      await expect(
        venue.load(edited('tickets.csv', /T-2.*/, ''), {prune: true}),
      ).rejects.toThrow('T-2, which was linked at the desk');
    });

    scenario(
      'a grant ends at once when its row says no, or is pruned',
      async venue => {
        const crew = await venue.attendee({subject: 'crew'});
        const desk = await venue.attendee({subject: 'desk'});
        expect(await desk.me()).toMatchObject({
          role: 'staff',
          canScanPrizes: true,
        });
        const file = {
          'staff.csv': csv('subject,email,prizes', 'desk,desk@example.com,no'),
        };
        await venue.load(file);
        expect([(await desk.me()).role, (await crew.me()).role]).toEqual([
          'attendee',
          'staff',
        ]);
        await venue.load(file, {prune: true});
        expect(await crew.scan({body: {code: 'T-2'}})).toMatchObject({
          reason: 'forbidden',
        });
      },
    );

    scenario('someone on several rows gets every booth', async venue => {
      await venue.load({
        'staff.csv': csv('subject,booths', 'nok,A-01', 'nok,A-02'),
      });
      const nok = await venue.attendee({subject: 'nok'});
      expect((await nok.me()).boothIds).toHaveLength(2);
    });
  },
);
