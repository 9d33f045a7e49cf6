import {randomUUID} from 'node:crypto';
import {transact} from '../../src/db/transact';
import {refreshQueues} from '../../src/queue/queues';
import {createClient} from './client';

export const CONSENT = {
  locale: 'en',
  birthConfirmed: true,
  analyticsConsent: false,
};

/** Makes people and content in a running server, given as `{url, backend}` by `current()`. */
export function createFixtures(provider, current) {
  const insert = async (table, row) => {
    await current()
      .backend.db.insertInto(table)
      .values(row)
      .onConflict(conflict => conflict.doNothing())
      .execute();
    // As an import would, so that cached replies are made again.
    const revision = randomUUID();
    await current()
      .backend.db.insertInto('event')
      .values({id: 1, name: '{}', revision})
      .onConflict(conflict => conflict.column('id').doUpdateSet({revision}))
      .execute();
    return row;
  };
  const text = en => JSON.stringify({en});
  const keyed = () => ({id: randomUUID(), key: randomUUID(), position: 0});
  const hall = async () =>
    (
      await insert('halls', {
        code: 'T',
        name: text('Test'),
        image: 't.png',
        width: 100,
        height: 100,
        metresPerPixel: 0.1,
        position: 9,
      })
    ).code;

  /** An account at the provider that has not signed in yet. */
  async function account(details = {}) {
    const subject = details.subject ?? randomUUID();
    const made = {
      subject,
      name: `Guest ${subject.slice(0, 8)}`,
      email: `${subject}@example.com`,
      ...details,
    };
    provider.accounts.set(subject, made);
    return {
      ...made,
      ...createClient(current().url, await provider.issueToken(subject)),
    };
  }

  async function attendee(details) {
    const client = await account(details);
    return {...client, id: (await client.signIn({body: CONSENT})).id};
  }

  const circle = () =>
    insert('circles', {
      ...keyed(),
      name: 'Test',
      names: '{}',
      description: '{}',
      tags: '[]',
      socialLinks: '[]',
      boothIds: '[]',
    });

  return {
    account,
    attendee,
    circle,
    attendees: count =>
      Promise.all(Array.from({length: count}, () => attendee())),
    visitor: () => createClient(current().url),
    scansBy: staff =>
      current()
        .backend.db.selectFrom('scanLogs')
        .selectAll()
        .where('staffId', '=', staff.id)
        .orderBy('id')
        .execute(),

    async staff({boothIds = [], gate = false, prizes = false, ...details}) {
      const client = await attendee(details);
      await insert('grants', {
        id: randomUUID(),
        userId: client.id,
        subject: client.subject,
        boothIds: JSON.stringify(boothIds),
        gate: +gate,
        prizes: +prizes,
      });
      return client;
    },

    /** The id of a new booth, whose queue is open. */
    async booth({plannedServiceMin = 2} = {}) {
      const id = randomUUID();
      await insert('booths', {
        id,
        code: `T-${id.slice(0, 8)}`,
        hall: await hall(),
        x: 0,
        y: 0,
        w: 10,
        h: 10,
        position: 0,
        queueEnabled: 1,
        plannedServiceMin,
      });
      await transact(current().backend, async work => {
        await refreshQueues(work, [id]);
        await work.db
          .updateTable('queues')
          .set({queueOpen: 1})
          .where('boothId', '=', id)
          .execute();
      });
      return id;
    },

    ticket: details =>
      insert('tickets', {
        id: randomUUID(),
        code: randomUUID(),
        type: 'Weekend',
        status: 'valid',
        ...details,
      }),
    checkpoint: async () =>
      insert('checkpoints', {
        ...keyed(),
        name: text('Checkpoint'),
        hall: await hall(),
        secret: randomUUID(),
      }),
    prize: details =>
      insert('prizes', {
        ...keyed(),
        name: text('Badge'),
        requiredCount: 1,
        supply: 10,
        ...details,
      }),

    async lot(details) {
      const artwork = await insert('artworks', {
        ...keyed(),
        circleId: (await circle()).id,
        title: text('Moon Fox'),
        medium: 'Ink',
        image: 'a.webp',
        thumbnail: 'a.webp',
        width: 10,
        height: 10,
      });
      const now = current().backend.now();
      return insert('lots', {
        ...keyed(),
        artworkId: artwork.id,
        startPrice: '1000',
        increment: '100',
        startsAt: now - 1000,
        plannedEndsAt: now + 3_600_000,
        ...details,
      });
    },
  };
}
