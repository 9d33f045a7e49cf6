import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {refusalSchema, routes} from '@companion/core';
import fc from 'fast-check';
import {mapValues, range} from 'lodash-es';
import {WebSocket} from 'undici';
import {describe, expect, test} from 'vitest';
import {createBatcher} from '../../src/db/batcher';
import {joinQueues} from '../../src/queue/join';
import {engines} from '../support/engines';
import {openLine} from '../support/line';
import {useVenue} from '../support/venue';

const seed = 20270306;

const oddValues = fc.oneof(
  fc.jsonValue({maxDepth: 2, stringUnit: 'binary'}),
  fc.constantFrom(
    '',
    '\0',
    'a\0b',
    '\ud800',
    'x'.repeat(5000),
    '1e400',
    '๑๐๐๐',
    '999999999999.99',
    `RALLY:${randomUUID()}:\0`,
  ),
  fc.constantFrom(
    -1,
    0,
    1,
    0.5,
    1e9,
    2 ** 31,
    1e300,
    true,
    null,
    'th',
    [randomUUID()],
    {queue: null},
  ),
);
const oddBodies = route =>
  fc.oneof(
    {
      weight: 3,
      arbitrary: fc
        .record(
          mapValues(route.body?.shape, () => oddValues),
          {requiredKeys: []},
        )
        .map(value => JSON.stringify(value)),
    },
    {
      weight: 1,
      arbitrary: fc.oneof(
        fc.json(),
        fc.uint8Array(),
        fc.constantFrom(
          '{"a":',
          '{"__proto__":{}}',
          '['.repeat(8000) + ']'.repeat(8000),
        ),
      ),
    },
  );
const ODD_IDS = [
  '1',
  '%00',
  '%zz',
  '%ED%A0%80',
  "'--",
  'x'.repeat(3000),
  randomUUID(),
];
const TYPES = [
  ...Array(6).fill('application/json'),
  'text/plain',
  'multipart/form-data',
  ';',
];

describe.each(engines)('on $engine', ({newDatabase}) => {
  const venue = useVenue(newDatabase);

  async function send(
    {method, path},
    {token},
    {id, body, type = 'application/json', key = ''},
  ) {
    const response = await fetch(venue.server.url + path.replace(':id', id), {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': type,
        'idempotency-key': key,
      },
      body: method === 'GET' ? undefined : body,
    });
    return {status: response.status, reply: await response.json()};
  }

  test.each(Object.entries(routes))(
    '%s gives its reply or a refusal, whatever it is sent',
    async (_name, route) => {
      const line = await openLine(venue, 1);
      const real = route.path.includes('/lots/')
        ? (await venue.lot()).id
        : line.id;
      const requests = fc.record({
        id: fc.oneof(fc.constant(real), fc.constantFrom(...ODD_IDS)),
        body: oddBodies(route),
        type: fc.constantFrom(...TYPES),
        key: fc.oneof(
          fc.uuid(),
          fc.string(),
          fc.constantFrom('é\\u0000"', 'k'.repeat(201)),
        ),
      });
      await fc.assert(
        fc.asyncProperty(requests, async request => {
          const {status, reply} = await send(route, line.staff, request);
          expect(status).toBeLessThan(500);
          (status === 200 ? route.reply : refusalSchema).parse(reply);
        }),
        {seed, numRuns: route.body ? 80 : 12, unbiased: true},
      );
      if (route.method !== 'GET') {
        const body = JSON.stringify({code: 'x'.repeat(20_000)});
        expect(await send(route, line.staff, {id: real, body})).toMatchObject({
          status: 413,
          reply: {reason: 'too_large'},
        });
      }
    },
  );

  test('a write labelled as a form, as curl sends it, is understood', async () => {
    const {id, staff} = await openLine(venue, 0);
    const type = 'application/x-www-form-urlencoded';
    expect(
      await send(routes.joinQueue, staff, {id, type, body: ''}),
    ).toMatchObject({reply: {number: 1}});
    expect(
      await send(routes.callNext, staff, {
        id,
        type,
        body: '{"expectedNowServing":0}',
      }),
    ).toMatchObject({reply: {nowServing: 1}});
  });

  test('a malformed token is refused', async () => {
    const part = fc.oneof(
      fc.json(),
      fc.string(),
      fc
        .record({alg: oddValues, kid: oddValues})
        .map(value => JSON.stringify(value)),
    );
    const tokens = fc
      .array(part, {minLength: 3, maxLength: 3})
      .map(parts =>
        parts.map(text => Buffer.from(text).toString('base64url')).join('.'),
      );
    await fc.assert(
      fc.asyncProperty(fc.oneof(tokens, fc.string()), async token => {
        expect(await send(routes.me, {token}, {})).toMatchObject({status: 401});
      }),
      {seed},
    );
  });

  test.each([
    '/media/',
    '/media/none.png',
    '/media/..%2fcompanion.sqlite',
    '/media/%00',
    `/media/${'x'.repeat(3000)}`,
    '/api/nowhere',
  ])('an address that leads nowhere is refused: %#', async path => {
    const {status, reply} = await send({method: 'GET', path}, {}, {});
    expect([status, reply.reason]).toBeOneOf([
      [400, 'bad_request'],
      [404, 'not_found'],
    ]);
  });

  test('nothing sent on a socket reaches another phone, or stops the server', async () => {
    const line = await openLine(venue, 1);
    const phone = await line.holders[1].listen();
    const forged = JSON.stringify([
      {to: 'disconnect', userId: line.holders[1].id},
    ]);
    const events = fc.tuple(
      fc.oneof(
        fc.constantFrom(
          'outbox',
          'queue:update',
          'error',
          'disconnect',
          '__proto__',
        ),
        oddValues,
      ),
      fc.oneof(fc.constant(forged), oddValues),
    );
    const frames = fc.oneof(
      events.map(event => `42${JSON.stringify(event)}`),
      fc
        .tuple(
          fc.constantFrom('', '3', '4', '40', '40/other,', '41', '43', '451-'),
          fc.oneof(fc.json(), fc.string()),
        )
        .map(parts => parts.join('')),
      fc.uint8Array(),
      fc.constantFrom(`42["${'x'.repeat(100_000)}"]`, '42["error"]'),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.option(oddValues, {freq: 2}),
        fc.array(frames, {maxLength: 3}),
        async (token, sent) => {
          const socket = new WebSocket(
            `${venue.server.url}/socket.io/?EIO=4&transport=websocket`,
          );
          const closed = new Promise(resolve =>
            socket.addEventListener('close', resolve),
          );
          await once(socket, 'message');
          socket.send(`40${JSON.stringify({token})}`);
          const [{data}] = await once(socket, 'message');
          expect(data).toMatch(token === null ? /^40/ : /^44.*unauthenticated/);
          sent.forEach(frame => socket.send(frame));
          socket.close();
          await closed;
        },
      ),
      {seed, numRuns: 200, unbiased: true},
    );
    await line.next();
    await expect
      .poll(() => phone.heard('card:update'))
      .toMatchObject([{status: 'called'}]);
  });

  test('a join that the database rejects fails alone, and leaves no gap among those in its transaction', async () => {
    const boothId = await venue.booth();
    const userIds = (await venue.attendees(9))
      .map(guest => guest.id)
      .toSpliced(4, 0, 'nobody');
    const join = createBatcher(venue.server.backend, joinQueues);
    const results = await Promise.allSettled(
      userIds.map(userId => join({userId, boothId})),
    );
    expect(
      results.map(result => result.value?.number ?? result.status),
    ).toEqual(range(1, 10).toSpliced(4, 0, 'rejected'));
  });
});
