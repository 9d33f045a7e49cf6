import {once} from 'node:events';
import {afterAll, describe, expect, inject, test} from 'vitest';
import {openLine} from '../support/line';
import {createDatabase, startPostgres} from '../support/postgres';
import {useSite} from '../support/site';

const unavailable = service => ({
  status: 503,
  reason: 'unavailable',
  params: {service},
});

describe.runIf(inject('postgresUrl'))('while PostgreSQL restarts', () => {
  let cluster;
  afterAll(() => cluster.remove());
  const site = useSite(async () => {
    cluster = await startPostgres();
    return createDatabase(cluster.url);
  });

  test('callers are told to retry, and calls and events resume by themselves, time after time', async () => {
    const [far, near] = [await site.serve(), await site.serve()];
    const {id, staff, holders} = await openLine(site, 3);

    for (const number of [1, 2, 3]) {
      const next = () =>
        staff.callNext({
          id,
          key: `tap ${number}`,
          body: {expectedNowServing: number - 1},
        });
      const holder = far.as(holders[number]);
      const before = await holder.listen();
      await cluster.stop();
      expect(
        await Promise.all([
          next(),
          holder.myCards(),
          holder.joinQueue({id}),
          holder.health(),
        ]),
      ).toEqual(Array(4).fill(unavailable('database')));
      expect(
        (await fetch(`${far.url}/api/queues`)).headers.get('retry-after'),
      ).toBe('2');
      await expect(holder.listen()).rejects.toMatchObject({
        data: {reason: 'unavailable'},
      });

      await cluster.start();
      expect(await next()).toMatchObject({nowServing: number});
      // It may have missed that call, so it is made to reconnect and catch up.
      await expect.poll(() => before.socket.connected).toBe(false);
      const after = await holder.listen();
      expect(await holder.myCards()).toMatchObject([{status: 'called'}]);
      await staff.serveNumber({id, body: {number}});
      await expect
        .poll(() => after.heard('card:update').at(-1))
        .toMatchObject({status: 'served'});
    }
    expect(await Promise.all([far.stop(), near.stop()])).toEqual([0, 0]);
  });
});

describe('on SQLite', () => {
  const site = useSite();

  test('while another program holds the file, a join is told to retry, and then succeeds', async () => {
    await site.serve();
    const [id, guest] = [await site.booth(), await site.attendee()];
    const join = () => guest.joinQueue({id, key: 'tap'});
    expect(await site.db.transaction().execute(join)).toEqual(
      unavailable('database'),
    );
    expect(await join()).toMatchObject({number: 1});
  });

  test('while the provider is down, known keys keep the queues going, nobody is refused, and the rest resumes', async () => {
    const {provider} = site;
    const env = {
      OIDC_CLIENT_ID: provider.oidc.client.id,
      OIDC_CLIENT_SECRET: provider.oidc.client.secret,
    };
    const running = await site.serve(env);
    const [id, guest] = [await site.booth(), await site.attendee()];
    const unseen = {token: await provider.issueToken(guest.subject)};
    const opaque = {
      token: await provider.issueToken(guest.subject, {format: 'opaque'}),
    };

    await provider.close();
    const startedSince = await site.serve(env);
    const needingProvider = () =>
      Promise.all([running.as(opaque).me(), startedSince.as(guest).me()]);
    expect(await running.as(unseen).joinQueue({id})).toMatchObject({number: 1});
    expect(await needingProvider()).toEqual(
      Array(2).fill(unavailable('accounts')),
    );
    await expect(startedSince.as(guest).listen()).rejects.toMatchObject({
      data: {reason: 'unavailable'},
    });
    expect(await startedSince.as(guest).health()).toEqual({ok: true});

    await once(
      provider.http.listen(new URL(provider.oidc.issuer).port, '127.0.0.1'),
      'listening',
    );
    expect(await needingProvider()).toMatchObject(
      Array(2).fill({id: guest.id}),
    );
  });
});
