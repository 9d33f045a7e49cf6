import {describe, expect, test} from 'vitest';
import {engines} from '../support/engines';
import {openLine} from '../support/line';
import {useVenue} from '../support/venue';

describe.each(engines)('on $engine', ({newDatabase}) => {
  const venue = useVenue(newDatabase);
  const get = (path, headers) => fetch(venue.server.url + path, {headers});

  /** Fetches a path, and returns a check of whether it has changed since. */
  async function remember(path) {
    const etag = (await get(path)).headers.get('etag');
    return async () => (await get(path, {'if-none-match': etag})).status;
  }

  test('the catalogue is a 304 while queues move, until the event changes', async () => {
    const line = await openLine(venue, 1);
    const status = await remember('/api/catalogue');
    await line.next();
    expect(await status()).toBe(304);
    await venue.circle();
    expect(await status()).toBe(200);
  });

  test('the list of queues is a 304 only until one moves', async () => {
    const line = await openLine(venue, 1);
    const status = await remember('/api/queues');
    expect(await status()).toBe(304);
    await line.next();
    expect(await status()).toBe(200);
    expect(await venue.visitor().queues()).toContainEqual(
      expect.objectContaining({boothId: line.id, nowServing: 1}),
    );
  });

  test.each(['br', 'gzip', 'identity'])(
    'the catalogue reads the same as %s',
    async encoding => {
      const response = await get('/api/catalogue', {
        'accept-encoding': encoding,
      });
      expect(response.headers.get('content-encoding') ?? 'identity').toBe(
        encoding,
      );
      expect(await response.json()).toEqual(await venue.visitor().catalogue());
    },
  );

  test("a personal reply is never stored, and carries the server's time", async () => {
    const {token} = await venue.attendee();
    const {headers} = await get('/api/me/tickets', {
      authorization: `Bearer ${token}`,
    });
    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('x-server-time')).toBe(String(venue.time));
  });
});
