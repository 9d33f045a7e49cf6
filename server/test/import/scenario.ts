import {describe, test} from 'vitest';
import {rallyCode} from '@companion/core';
import {idFor} from '../../src/import/ids';
import {importEvent} from '../../src/import/importEvent';
import {useVenue} from '../support/venue';
import {EVENT, folderOf, IMAGES} from './folder';

export const A01 = idFor('booths', 'A-01');
export const LOT = idFor('lots', 'lot1');

/** Gives a `test` whose body gets a running server of its own, with the test event imported. */
export const scenariosOn = newDatabase => (name, body) =>
  describe(name, () => {
    const venue = useVenue(newDatabase);
    venue.load = async (files, options) =>
      importEvent(venue.server.backend, {
        dir: await folderOf({...IMAGES, ...files}),
        dataDir: venue.settings.dataDir,
        ...options,
      });
    test('holds', async () => {
      await venue.load(EVENT);
      await body(venue);
    });
  });

/** Ann comes through the gate, and gets one of everything that an attendee can hold. */
export async function startTheDay(venue) {
  const crew = await venue.attendee({subject: 'crew'});
  const ann = await venue.attendee({subject: 'ann'});
  const code = rallyCode({
    checkpointId: idFor('checkpoints', 'arch'),
    secret: 'under-the-arch',
  });
  await crew.scan({body: {code: '100234'}});
  await crew.configureQueue({id: A01, body: {open: true}});
  await ann.joinQueue({id: A01});
  await ann.addFavourite({id: idFor('circles', 'cat')});
  await ann.collectStamp({body: {code}});
  await ann.claimPrize({id: idFor('prizes', 'pin')});
  await ann.placeBid({id: LOT, body: {amount: '1000'}});
  return {crew, ann};
}
