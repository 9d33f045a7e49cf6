import {describe, expect} from 'vitest';
import {engines} from '../support/engines';
import {contentsOf, edited, headerOnly, SHEETS} from './folder';
import {A01, scenariosOn, startTheDay} from './scenario';

const PRUNE = {prune: true};
const EMPTIED = Object.assign({}, ...Object.keys(SHEETS).map(headerOnly));
const WITHOUT_A01 = {
  ...edited('booths.csv', /A-01.*/, ''),
  ...edited('circles.csv', 'A-01', 'A-02'),
  ...edited('staff.csv', 'A-01|', ''),
};

describe.each(engines)('--prune, on $engine', ({newDatabase}) => {
  const scenario = scenariosOn(newDatabase);

  scenario(
    'removes rows only from the tables whose files are there',
    async venue => {
      const {ann} = await startTheDay(venue);
      const {tables, notes} = await venue.load(
        edited('circles.csv', /cat,.*/, ''),
        PRUNE,
      );
      expect(tables.circles.removed).toEqual(['cat']);
      expect(notes).toMatchObject([
        {message: 'removing cat also removes its 1 favourite.'},
      ]);
      const {circles, booths} = await ann.catalogue();
      expect([circles.length, booths.length]).toEqual([1, 3]);
    },
  );

  scenario('can empty an event that nobody has used', async venue => {
    await venue.load(EMPTIED, PRUNE);
    const {event, ...tables} = await contentsOf(venue.db);
    expect(Object.values(tables).flat()).toEqual([]);
  });

  scenario('refuses, by name, all that attendees hold', async venue => {
    const {ann} = await startTheDay(venue);
    const {problems} = await venue.load(EMPTIED, PRUNE).catch(error => error);
    expect(
      problems.map(({message}) => /remove (.*?)\./.exec(message)[1]),
    ).toEqual([
      'A-01, which has 1 active card',
      'arch, which has 1 stamp',
      'lot1, which has 1 bid',
      'pin, which has 1 claim',
      '100234, which was used at the gate',
    ]);
    expect((await ann.catalogue()).circles).toHaveLength(2);
  });

  scenario(
    'removes a booth, or its queue, only once the queue has ended',
    async venue => {
      const {crew, ann} = await startTheDay(venue);
      await expect(
        venue.load(edited('booths.csv', 'yes', 'no')),
      ).rejects.toThrow('cannot turn off the queue of A-01');
      await expect(venue.load(WITHOUT_A01, PRUNE)).rejects.toThrow(
        '1 active card',
      );
      await crew.endQueue({id: A01, body: {reason: 'sold_out'}});
      await venue.load(WITHOUT_A01, PRUNE);
      expect((await ann.catalogue()).booths.map(({code}) => code)).toEqual([
        'A-02',
        'A-03',
      ]);
      expect(await ann.myCards()).toEqual([]);
    },
  );

  scenario('refuses to leave a row pointing at nothing', async venue => {
    const booths = {'booths.csv': WITHOUT_A01['booths.csv']};
    await expect(venue.load(booths, PRUNE)).rejects.toThrow(
      'cannot remove A-01, which these circles still have: fox',
    );
    await expect(venue.load({...SHEETS, ...booths}, PRUNE)).rejects.toThrow(
      'circles.csv, row 2, column booths: "A-01" is not a code in booths.csv, so --prune would remove it',
    );
  });
});
