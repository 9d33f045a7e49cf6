import {rallyCode} from '@companion/core';
import {expect, test} from 'vitest';
import {idFor} from '../server/src/import/ids';
import {control, sees, signInAs, tap} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

const codeAt = key =>
  rallyCode({checkpointId: idFor('checkpoints', key), secret: `demo-${key}`});
const tier = (page, name) => page.getByRole('group', {name});
const tierSays = (page, name, words) =>
  tier(page, name).getByText(words, {exact: true}).waitFor();

async function collector(...keys) {
  const user = await show.attendee();
  for (const key of keys) {
    await user.collectStamp({body: {code: codeAt(key)}});
  }
  return user;
}

test('acceptance check 9: the last checkpoint unlocks the prize, and again it is Already collected', async () => {
  const user = await collector('arch');
  const page = await show.phone('/', {as: user});
  await tap(page, 'QR Rally');
  await sees(page, '1 of 6 stamps');
  await tierSays(page, 'Sticker sheet', 'Locked');
  await page
    .getByRole('listitem', {name: /^Food Court.*Not collected/})
    .waitFor();

  await show.holdUp(codeAt('food'));
  await tap(page, 'Scan');
  await sees(page, 'Prize unlocked: Sticker sheet');
  await tierSays(page, 'Sticker sheet', 'Unlocked');
  await tierSays(page, 'Lantern pin', 'Locked');
  await page.getByRole('listitem', {name: /^Food Court.*Collected/}).waitFor();

  await tap(page, 'Scan');
  await sees(page, 'Already collected');
  expect((await user.myRally()).stamps).toHaveLength(2);
});

test('a claim takes one from the stock, and its QR turns redeemed when staff scan it', async () => {
  const page = await show.phone('/rally', {
    as: await collector('arch', 'food'),
  });
  await tierSays(page, 'Sticker sheet', '2 stamps · 300 left');
  await tap(page, 'Claim prize');
  const code = page.getByRole('img', {name: 'Redeem QR'});
  await show.holdUp(await code.screenshot());

  await show.phone('/scan', {as: await show.staff({prizes: true})});
  await sees(page, 'Redeemed');
  expect(await code.count()).toBe(0);
  await tap(page, 'Back');
  await tierSays(page, 'Sticker sheet', '2 stamps · 299 left');
  await tierSays(page, 'Sticker sheet', 'Redeemed');
  expect(await tier(page, 'Sticker sheet').getByRole('button').count()).toBe(0);
});

test('a redeem QR still shows after a relaunch without signal', async () => {
  const user = await collector('arch', 'food');
  const claim = await user.claimPrize({id: idFor('prizes', 'stickers')});
  const page = await show.phone('/rally', {as: user});
  await expect
    .poll(() => page.evaluate(() => localStorage['persist:personal']))
    .toContain(claim.code);
  await page.route('**/api/**', route => route.abort());
  await page.reload();
  await tap(page, 'Show redeem QR');
  await page.getByRole('img', {name: 'Redeem QR'}).waitFor();
});

test("a scan without a connection says You're offline, and can be tried again", async () => {
  const user = await collector();
  const page = await show.phone('/rally', {as: user});
  await sees(page, '0 of 6 stamps');
  await page.context().setOffline(true);
  await show.holdUp(codeAt('wall'));
  await tap(page, 'Scan');
  await sees(page, "You're offline");
  expect((await user.myRally()).stamps).toEqual([]);

  await page.context().setOffline(false);
  await tap(page, 'Try again');
  await sees(page, '1 of 6 stamps');
});

test('a visitor signs in to scan, and a QR that is no checkpoint stays on the phone', async () => {
  const page = await show.phone('/rally');
  const calls = [];
  page.on('request', request => calls.push(request.url()));
  await show.holdUp('WIFI:S:Hall;P:secret;;');
  await tap(page, 'Scan');
  await signInAs(page, 'Demo attendee');
  await sees(page, 'This is not a checkpoint code');
  expect(calls.join()).not.toContain('/stamps');
});

test('the last prize going to someone else refuses the claim, and shows it out of stock', async () => {
  const {id} = await show.prize({supply: 1});
  const page = await show.phone('/rally', {as: await collector('arch')});
  await tierSays(page, 'Badge', '1 stamp · 1 left');
  const quicker = await collector('arch');
  await page.route('**/claims', async route => {
    await quicker.claimPrize({id});
    await route.continue();
  });

  await tap(page, 'Claim prize');
  await sees(page, 'This prize has run out');
  await tierSays(page, 'Badge', 'Out of stock');
  expect(await control(page, 'Claim prize').count()).toBe(0);
});

test('a redeem QR whose owner is signed out asks for sign-in, then shows', async () => {
  const user = await collector('arch', 'food');
  const {prizeId} = await user.claimPrize({id: idFor('prizes', 'stickers')});
  const page = await show.phone(`/prize/${prizeId}`);
  await tap(page, 'Sign In');
  await signInAs(page, user.name);
  await page.getByRole('img', {name: 'Redeem QR'}).waitFor();
});
