import {once} from 'node:events';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';
import {rallyCode} from '@companion/core';
import {describe, expect, onTestFinished, test} from 'vitest';
import {engines} from '../support/engines';
import {openLine} from '../support/line';
import {useSite} from '../support/site';

describe.each(engines)('on $engine', ({newDatabase}) => {
  const site = useSite(newDatabase);

  test('on SIGTERM it finishes the call under way, lets phones reconnect, and exits cleanly', async () => {
    const server = await site.serve();
    const line = await openLine(site, 1);
    const phone = await line.holders[1].listen();
    const dropped = once(phone.socket, 'disconnect');
    // A phone that has lost its signal answers nothing more.
    const [, silent] = await once(
      request(`${server.url}/socket.io/?EIO=4&transport=websocket`, {
        headers: {
          connection: 'upgrade',
          upgrade: 'websocket',
          'sec-websocket-version': 13,
          'sec-websocket-key': btoa('sixteen letters!'),
        },
      }).end(),
      'upgrade',
    );
    onTestFinished(() => silent.destroy());
    const next = request(`${server.url}/api/booths/${line.id}/queue/next`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${line.staff.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(next, 'continue');

    const exit = server.stop('SIGTERM');
    expect((await dropped)[0]).toBe('transport close');
    const [response] = await once(
      next.end('{"expectedNowServing":0}'),
      'response',
    );
    expect(await json(response)).toMatchObject({nowServing: 1});
    expect(await exit).toBe(0);
  });

  test('a port that is taken is named, and the process ends', async () => {
    const {url} = await site.serve();
    await expect(site.serve({PORT: new URL(url).port})).rejects.toThrow(
      /Exit 1.*EADDRINUSE/s,
    );
  });

  test('a wrong audience is named in the log, once', async () => {
    const server = await site.serve({OIDC_AUDIENCE: 'urn:a-slip'});
    await site.attendees(3);
    await server.stop();
    expect(server.output().match(/unexpected \W+aud\W+ claim/g)).toHaveLength(
      1,
    );
  });

  test('the log tells of a failure, and holds no token, code or email', async () => {
    const server = await site.serve();
    const line = await openLine(site, 1);
    const gate = await site.staff({gate: true});
    const {code} = await site.ticket();
    const {id, secret} = await site.checkpoint();
    await gate.listen();
    await gate.scan({body: {code}});
    await gate.scan({body: {code, boothId: code}});
    await gate.collectStamp({
      body: {code: rallyCode({checkpointId: id, secret})},
    });
    await line.scan(1);
    await server.as({token: `${gate.token}x`}).me();
    await fetch(`${server.url}/api/nowhere/%zz?access_token=${gate.token}`);

    // The driver's error for this quotes the code.
    await site.db.schema
      .createIndex('fault')
      .unique()
      .on('scanLogs')
      .column('code')
      .execute();
    expect(await gate.scan({body: {code}})).toEqual({
      status: 500,
      reason: 'server_error',
      params: {},
    });
    await server.stop();

    expect(server.output()).toMatch(/\/api\/scans.*unique constraint/i);
    const secrets = [
      gate.token.split('.')[2],
      gate.email,
      code,
      secret,
      line.cards[1].code,
    ];
    expect(secrets.filter(text => server.output().includes(text))).toEqual([]);
  });
});
