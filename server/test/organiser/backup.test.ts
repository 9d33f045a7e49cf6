import {readdir, readFile, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {range} from 'lodash-es';
import {describe, expect, onTestFinished} from 'vitest';
import {withBackend} from '../../src/organiser/storage';
import {startServer} from '../../src/server';
import {contentsOf, csv, folderOf, IMAGES} from '../import/folder';
import {A01, scenariosOn, startTheDay} from '../import/scenario';
import {engines} from '../support/engines';
import {createFixtures} from '../support/fixtures';
import {fails, succeeds, useCommand} from './command';

const {run} = useCommand();
const newFile = async () => join(await folderOf(), 'backup.tgz');
const newStorage = async ({newDatabase}) => ({
  dataDir: await folderOf(),
  databaseUrl: await newDatabase(),
});

describe.each(engines)('on $engine', engine => {
  const scenario = scenariosOn(engine.newDatabase);

  scenario(
    'a backup taken during joins restores to a working server with its images',
    async venue => {
      await startTheDay(venue);
      const file = await newFile();
      let busy = true;
      const crowd = range(4).map(async () => {
        while (busy) {
          expect(
            await (await venue.attendee()).joinQueue({id: A01}),
          ).toHaveProperty('number');
        }
      });
      const saved = await run(venue.settings, 'backup', file);
      busy = false;
      await Promise.all(crowd);
      expect(saved).toEqual(succeeds('Saved'));

      const storage = await newStorage(engine);
      expect(await run(storage, 'restore', file)).toEqual(succeeds('Restored'));
      const server = await startServer(
        {...venue.settings, ...storage},
        {now: () => venue.time},
      );
      onTestFinished(() => server.close());
      const people = createFixtures(venue.provider, () => server);
      const crew = await people.account({subject: 'crew'});

      const {queueCards} = await contentsOf(server.backend.db);
      const {lastIssued} = await crew.callNext({
        id: A01,
        body: {expectedNowServing: 0},
      });
      expect(lastIssued).toBeGreaterThan(1);
      expect(new Set(queueCards.map(({number}) => number))).toEqual(
        new Set(range(1, lastIssued + 1)),
      );
      expect(
        await (await people.attendee()).joinQueue({id: A01}),
      ).toMatchObject({number: lastIssued + 1});
      const [{code}] = await (await people.account({subject: 'ann'})).myCards();
      expect(await crew.scan({body: {code}})).toMatchObject({result: 'valid'});
      const floor = await fetch(
        server.url + (await crew.catalogue()).halls[0].imageUrl,
      );
      expect(Buffer.from(await floor.arrayBuffer())).toEqual(
        IMAGES['hall.png'],
      );
    },
  );

  scenario('every row and image arrives, on either engine', async venue => {
    await startTheDay(venue);
    await venue.load({
      'tickets.csv': csv(
        'code,type,subject',
        ...range(2500).map(n => `N-${n},Day,s${n}`),
      ),
    });
    await expect
      .poll(async () => (await contentsOf(venue.db)).lots[0].announcedStatus)
      .toBe('live');
    const file = await newFile();
    await run(venue.settings, 'backup', file);
    expect((await stat(file)).mode & 0o077).toBe(0);
    const images = ({dataDir}) => readdir(join(dataDir, 'media'));
    for (const target of engines) {
      const storage = await newStorage(target);
      await run(storage, 'restore', file);
      expect(await withBackend(storage, ({db}) => contentsOf(db))).toEqual(
        await contentsOf(venue.db),
      );
      expect(await images(storage)).toEqual(await images(venue.settings));
    }
  });

  scenario(
    'no slip overwrites data, and a damaged backup is refused',
    async venue => {
      const file = await newFile();
      await run(venue.settings, 'backup', file);
      const bytes = await readFile(file);
      const {ann} = await startTheDay(venue);
      expect(await run(venue.settings, 'backup', file)).toEqual(
        fails('already exists'),
      );
      expect(await run(venue.settings, 'restore', file)).toEqual(
        fails('already holds data'),
      );
      expect(await ann.myCards()).toHaveLength(1);
      expect(await readFile(file)).toEqual(bytes);

      const storage = await newStorage(engine);
      expect(await run(storage, 'backup', await newFile())).toEqual(
        fails('No event has been imported'),
      );
      const middle = bytes.length >> 1;
      for (const content of [
        bytes.subarray(0, middle),
        Buffer.from(bytes).fill(bytes[middle] ^ 0xff, middle, middle + 1),
        'words',
      ]) {
        const damaged = join(await folderOf({damaged: content}), 'damaged');
        expect(await run(storage, 'restore', damaged)).toEqual(
          fails('is damaged, or is not a backup'),
        );
      }
      expect(await run(storage, 'restore', file)).toEqual(succeeds('Restored'));
    },
  );
});
