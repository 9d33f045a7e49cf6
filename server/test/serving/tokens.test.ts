import {MINUTE_MS} from '@companion/core';
import {
  decodeProtectedHeader,
  generateKeyPair,
  SignJWT,
  UnsecuredJWT,
} from 'jose';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {createAccountService} from '../../src/auth/accountService';
import {DEMO_CLIENT_ID} from '../../src/demo/provider';
import {createClient} from '../support/client';
import {CONSENT} from '../support/fixtures';
import {freePort} from '../support/postgres';
import {useVenue} from '../support/venue';

const venue = useVenue();
const REFUSED = {status: 401, reason: 'unauthenticated', params: {}};
const signIn = token =>
  createClient(venue.server.url, token).signIn({body: CONSENT});
const inSeconds = seconds => Math.floor(Date.now() / 1000) + seconds;

describe('a JWT', () => {
  const claims = () => {
    const {issuer, audience} = venue.provider.oidc;
    return {iss: issuer, aud: audience, sub: 'mali', exp: inSeconds(600)};
  };
  async function signed(
    changes,
    alg = 'RS256',
    key = venue.provider.privateKey,
  ) {
    const {kid} = decodeProtectedHeader(
      await venue.provider.issueToken('mali'),
    );
    return new SignJWT({...claims(), ...changes})
      .setProtectedHeader({alg, kid})
      .sign(key);
  }

  test('is taken when the provider signed it for this API, among others', async () => {
    expect(
      await signIn(await signed({aud: ['account', claims().aud]})),
    ).toMatchObject({subject: 'mali'});
  });

  test.each([
    ['for another audience', {aud: 'urn:another-api'}],
    ['for no audience', {aud: undefined}],
    ['from another issuer', {iss: 'urn:another-issuer'}],
    ['expired', {exp: inSeconds(-1)}],
    ['without an expiry', {exp: undefined}],
    ['not valid yet', {nbf: inSeconds(3600)}],
    ['without a subject', {sub: undefined}],
    ['about a subject that is not text', {sub: 'a\0b'}],
    ["the app's ID token", {aud: DEMO_CLIENT_ID}],
    ['an ID token with our audience, by its hash', {at_hash: 'abc'}],
    ['an ID token with our audience, by its type', {typ: 'ID'}],
    ['a refresh token', {token_use: 'refresh_token'}],
  ])('is refused when it is %s', async (_what, changes) => {
    expect(await signIn(await signed(changes))).toEqual(REFUSED);
  });

  test.each([
    ['no signature', async () => new UnsecuredJWT(claims()).encode()],
    ['a shared secret', () => signed({}, 'HS256', new Uint8Array(32))],
    [
      "someone else's key",
      async () =>
        signed({}, 'RS256', (await generateKeyPair('RS256')).privateKey),
    ],
    [
      'an algorithm that the provider has no key for',
      async () =>
        signed({}, 'ES256', (await generateKeyPair('ES256')).privateKey),
    ],
  ])('is refused with %s', async (_what, make) => {
    expect(await signIn(await make())).toEqual(REFUSED);
  });
});

describe('an opaque token', () => {
  const opaque = (subject = 'kai') =>
    venue.provider.issueToken(subject, {format: 'opaque'});
  const identify = async changes =>
    createAccountService({...venue.provider.oidc, ...changes}).identify(
      await opaque(),
    );

  test('is taken by introspection, with its name and email, until it is revoked', async () => {
    const {subject, name, email} = await venue.account();
    await venue.ticket({email});
    const token = await opaque(subject);
    const client = createClient(venue.server.url, token);
    expect(await signIn(token)).toMatchObject({subject, displayName: name});
    expect(await client.myTickets()).toHaveLength(1);

    await fetch(`${venue.provider.oidc.issuer}/token/revocation`, {
      method: 'POST',
      body: new URLSearchParams({token, client_id: DEMO_CLIENT_ID}),
    });
    const realNow = performance.now.bind(performance);
    const clock = vi
      .spyOn(performance, 'now')
      .mockImplementation(() => realNow() + MINUTE_MS / 2);
    onTestFinished(() => clock.mockRestore());
    await expect.poll(() => client.me()).toEqual(REFUSED);
  });

  test('is refused when unknown, for another audience, or when the server has no client to ask with', async () => {
    expect(await signIn('made-up')).toEqual(REFUSED);
    await expect(identify({audience: 'urn:another-api'})).rejects.toThrow(
      'unauthenticated',
    );
    await expect(identify({client: undefined})).rejects.toThrow(
      'unauthenticated',
    );
  });

  test("is not blamed for the server's own wrong secret", async () => {
    await expect(
      identify({client: {...venue.provider.oidc.client, secret: 'wrong'}}),
    ).rejects.toThrow('unavailable');
  });
});

test('an issuer that cannot be reached is named for the log, with the reason', async () => {
  const issuer = `http://127.0.0.1:${await freePort()}`;
  const accounts = createAccountService({...venue.provider.oidc, issuer});
  const {cause} = await accounts.identify('any').catch(error => error);
  expect(String(cause)).toMatch(new RegExp(`${issuer}.*ECONNREFUSED`));
});
