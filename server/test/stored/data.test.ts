import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {startDemoProvider} from '../../src/demo/provider';
import {restore} from '../../src/organiser/backup';
import {startServer} from '../../src/server';
import {folderOf} from '../import/folder';
import {engines} from '../support/engines';
import {createFixtures} from '../support/fixtures';

const THAT_DAY = Date.parse('2027-01-07T05:00:00Z');

// The file is that release's data folder. It is never edited: a new format gets a new file.
test.each(engines)(
  'data in format 001 opens whole on $engine',
  async ({newDatabase}) => {
    const storage = {
      dataDir: await folderOf(),
      databaseUrl: await newDatabase(),
    };
    await restore(storage, join(import.meta.dirname, 'data-001.tar.gz'));
    const provider = await startDemoProvider();
    onTestFinished(provider.close);
    const server = await startServer(
      {
        ...storage,
        host: '127.0.0.1',
        port: 0,
        oidc: provider.oidc,
        logLevel: 'error',
      },
      {now: () => THAT_DAY},
    );
    onTestFinished(server.close);

    const attendee = await createFixtures(provider, () => server).account({
      subject: 'attendee',
    });
    const {halls, circles} = await attendee.catalogue();
    expect(circles.map(circle => circle.name)).toEqual(['Paper Fox', 'บ้านแมว']);
    expect(await attendee.favourites()).toEqual([circles[0].id]);
    expect(await attendee.myTickets()).toMatchObject([
      {code: 'T-0001', status: 'valid'},
    ]);
    expect(await attendee.myCards()).toMatchObject([
      {number: 20, status: 'waiting', peopleAhead: 3},
    ]);
    expect((await fetch(server.url + halls[0].imageUrl)).status).toBe(200);
  },
);
