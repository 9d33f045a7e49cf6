import {expect, test} from 'vitest';
import {atOnce, tally} from '../support/crowd';
import {useVenue} from '../support/venue';

const venue = useVenue();

async function call620Times(call) {
  const replies = [];
  while (replies.length < 620) {
    replies.push(...(await atOnce(20, () => call())));
  }
  return tally(replies);
}

test('a user who calls too often is told when to retry, and others at that address carry on', async () => {
  const [eager, calm] = await venue.attendees(2);
  // Signing in was the first of their 600.
  expect(await call620Times(eager.favourites)).toEqual({
    ok: 599,
    rate_limited: 21,
  });
  const response = await fetch(`${venue.server.url}/api/me`, {
    headers: {
      authorization: `Bearer ${await venue.provider.issueToken(eager.subject)}`,
    },
  });
  expect(response.status).toBe(429);
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await calm.favourites()).toEqual([]);
});

test('visitors, who all share one address, have no limit', async () => {
  expect(await call620Times(venue.visitor().queues)).toEqual({ok: 620});
});

test('gates that share a staff account have room', async () => {
  const gate = await venue.staff({gate: true});
  const {code} = await venue.ticket();
  expect(await call620Times(() => gate.scan({body: {code}}))).toEqual({
    ok: 620,
  });
});
