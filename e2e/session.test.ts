import {expect, test} from 'vitest';
import {DEMO_CLIENT_ID} from '../server/src/demo/provider';
import {CONSENT} from '../server/test/support/fixtures';
import {moveApp} from './support/alerts';
import {qrOnScreen} from './support/qr';
import {queueUp} from './support/queue';
import {phoneWithSignal} from './support/signal';
import {control, sees, seesNo, signInAs, tap} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

const storedOn = page => page.evaluate(() => JSON.stringify(localStorage));

/** Waits until the phone would remember this text if the app were killed. */
const remembers = (page, words) =>
  expect.poll(async () => (await storedOn(page)).includes(words)).toBe(true);

const tokensOn = page => page.evaluate(() => JSON.parse(localStorage.keychain));

const askProvider = (path, form) =>
  fetch(show.provider.oidc.issuer + path, {
    method: 'POST',
    body: new URLSearchParams({client_id: DEMO_CLIENT_ID, ...form}),
  });

/** Someone with a ticket and a card signs in through the provider, and is left on Tickets. */
async function signedIn() {
  const {me, card, path, next} = await queueUp(show, 4);
  const ticket = await show.ticket({userId: me.id, subject: me.subject});
  const {page, signal} = await phoneWithSignal(show, '/tickets');
  await tap(page, 'Sign In');
  await signInAs(page, me.name);
  await remembers(page, ticket.code);
  await remembers(page, card.code);
  const changeTokens = async change =>
    page.evaluate(tokens => (localStorage.keychain = JSON.stringify(tokens)), {
      ...(await tokensOn(page)),
      ...change,
    });
  const traces = async () => {
    const stored = await storedOn(page);
    return [me.id, ticket.code, card.code].filter(trace =>
      stored.includes(trace),
    );
  };
  return {me, card, path, next, ticket, page, signal, changeTokens, traces};
}

test.each([
  ['has expired', {expiresAt: 0}],
  ['the server rejects', {accessToken: 'no.longer.good'}],
])('a token that %s is refreshed silently, once', async (_how, change) => {
  const {page, path, signal, changeTokens} = await signedIn();
  const before = await tokensOn(page);
  await changeTokens(change);
  const refreshes = [];
  page.on(
    'request',
    call => call.url().endsWith('/token') && refreshes.push(call),
  );
  const slow = await signal.holdReply('**/token');

  await Promise.all([page.waitForResponse('**/api/queues'), page.goto(path)]);
  await slow.release();
  await sees(page, 'Live');
  expect(refreshes).toHaveLength(1);
  expect((await tokensOn(page)).refreshToken).not.toBe(before.refreshToken);
});

test('when the refresh times out or meets a 503, the user is still signed in and the ticket shows', async () => {
  const {page, ticket, next, changeTokens} = await signedIn();
  await changeTokens({expiresAt: 0});
  for (const answer of [() => {}, route => route.fulfill({status: 503})]) {
    await page.route('**/token', answer);
    await page.reload();
    await sees(page, /^You're offline/);
    expect(await qrOnScreen(page)).toBe(ticket.code);
  }
  await next(2);
  await sees(page, 'Near');

  await page.route('**/token', route => route.continue());
  await moveApp(page, 'visible');
  await seesNo(page, /^You're offline/);
  expect((await tokensOn(page)).expiresAt).toBeGreaterThan(Date.now());
});

test('a launch with a revoked refresh token leads to Sign In, and wipes the cache', async () => {
  const {page, changeTokens, traces} = await signedIn();
  const {refreshToken: token} = await tokensOn(page);
  await askProvider('/token/revocation', {token});
  await changeTokens({expiresAt: 0});
  await page.reload();
  await control(page, 'Continue with event account').waitFor();
  await expect.poll(traces).toEqual([]);
});

test('signing out wipes the cache and revokes the token, and a late reply brings nothing back', async () => {
  const {page, signal, traces} = await signedIn();
  const {refreshToken} = await tokensOn(page);
  const late = await signal.holdReply('**/api/me/tickets');
  await moveApp(page, 'visible');
  await late.answered;
  await tap(page, 'Profile');
  await tap(page, 'Sign Out');
  await Promise.all([
    page.waitForResponse('**/token/revocation'),
    page.getByRole('dialog').getByRole('button', {name: 'Sign Out'}).tap(),
  ]);
  await late.release();

  await tap(page, 'Tickets');
  await tap(page, 'Sign In');
  expect(await page.evaluate(() => localStorage.keychain)).toBeUndefined();
  await expect.poll(traces).toEqual([]);
  await signInAs(page, 'Second attendee');
  await sees(page, 'No ticket linked to this account');
  expect(await traces()).toEqual([]);
  const refresh = await askProvider('/token', {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });
  expect(await refresh.json()).toMatchObject({error: 'invalid_grant'});
});

test('an account deleted and made anew on another phone leaves nothing of the old one here', async () => {
  const {me, page, signal, traces} = await signedIn();
  const devices = async () => (await me.exportMe()).tables.devices;
  await expect.poll(devices).toHaveLength(1);
  await signal.turn('cut');
  await me.deleteMe();
  const successor = await me.signIn({body: CONSENT});
  await signal.turn('clear');
  await remembers(page, successor.id);
  await sees(page, 'No ticket linked to this account');
  await expect.poll(traces).toEqual([]);
  await expect.poll(devices).toHaveLength(1);
});

test("a relaunch with no signal has the ticket, the cards, the Circles and every hall's map", async () => {
  const {page, signal, ticket, card} = await signedIn();
  const {halls} = show.catalogue;
  await remembers(page, 'Crème Bunny Atelier');
  for (const {imageUrl} of halls) {
    await expect
      .poll(() =>
        page.evaluate(async url => !!(await caches.match(url)), imageUrl),
      )
      .toBe(true);
  }
  await signal.turn('cut');
  await page.reload();

  await sees(page, /^You're offline · Last updated/);
  expect(await qrOnScreen(page)).toBe(ticket.code);
  await tap(page, /Your card, number/);
  await sees(page, card.code);
  await tap(page, 'Back');
  await tap(page, 'Circles');
  await sees(page, '青龍畫坊');
  await tap(page, 'Map');
  for (const {name, width} of halls) {
    await tap(page, name.en);
    await page.waitForFunction(
      wanted =>
        [...document.images].some(
          image =>
            image.src.startsWith('blob:') && image.naturalWidth === wanted,
        ),
      width,
    );
  }
});
