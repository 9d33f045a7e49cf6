import {readFile} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {control, sees, signInAs, tap, text} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

const stored = page => page.evaluate(() => JSON.stringify(localStorage));
const inSheet = (page, name) =>
  page.getByRole('dialog').getByRole('button', {name, exact: true});

async function signIn(page, name) {
  await tap(page, 'Sign In');
  await signInAs(page, name);
  await sees(page, name);
}

async function deleteAccount(page) {
  await tap(page, 'Delete Account');
  await page.getByLabel('Type DELETE to confirm').fill('delete ');
  await inSheet(page, 'Delete Account').tap();
}

test('acceptance check 12: deleting the account signs out, cancels cards, and leaves nothing for the next sign-in', async () => {
  const mali = await show.attendee({name: 'Mali'});
  const boothId = show.boothAt('A-01').id;
  const card = await mali.joinQueue({id: boothId});
  const behind = await show.attendee();
  const {peopleAhead} = await behind.joinQueue({id: boothId});
  await mali.addFavourite({id: show.circleAt('A-01').id});
  await mali.updateMe({body: {notificationPrefs: {news: false}}});
  await show.ticket({userId: mali.id, subject: mali.subject});
  const page = await show.phone('/profile');
  await signIn(page, 'Mali');
  await expect.poll(() => stored(page)).toContain(card.code);

  const revoked = page.waitForResponse(/revocation/);
  await deleteAccount(page);
  await sees(page, 'Your account has been deleted');
  expect((await revoked).ok()).toBe(true);
  await expect
    .poll(() => stored(page))
    .not.toMatch(new RegExp(`Mali|keychain|${card.code}`));
  expect(await behind.myCards()).toMatchObject([
    {peopleAhead: peopleAhead - 1},
  ]);

  await signIn(page, 'Mali');
  expect(await control(page, /^News/).isChecked()).toBe(true);
  expect((await mali.me()).id).not.toBe(mali.id);
  expect(await mali.myCards()).toEqual([]);
  expect(await mali.favourites()).toEqual([]);
  expect(await mali.myTickets()).toEqual([]);
});

test("deleting needs the word of the user's own language", async () => {
  const user = await show.attendee();
  const page = await show.phone('/profile', {as: user, language: 'th'});
  await tap(page, 'ลบบัญชี');
  await page.getByRole('textbox').fill('ล');
  expect(await inSheet(page, 'ลบบัญชี').isDisabled()).toBe(true);

  await page.getByRole('textbox').fill('ลบ');
  await inSheet(page, 'ลบบัญชี').tap();
  await sees(page, 'ลบบัญชีของคุณแล้ว');
  expect(await user.me()).toMatchObject({reason: 'no_account'});
});

test('a deletion that never arrived says so, and one whose reply was lost counts as done', async () => {
  const user = await show.attendee();
  const page = await show.phone('/profile', {as: user});
  let arrives = false;
  await page.route('**/api/me', async route => {
    if (route.request().method() !== 'DELETE') {
      return route.continue();
    }
    if (arrives) {
      await route.fetch();
    }
    return route.abort();
  });
  await deleteAccount(page);
  await sees(page, "You're offline");
  expect((await user.me()).id).toBe(user.id);

  arrives = true;
  await inSheet(page, 'Delete Account').tap();
  await sees(page, 'Your account has been deleted');
  await control(page, 'Sign In').waitFor();
  expect(await text(page, /session has ended/).count()).toBe(0);
});

test('a deletion that finds the account already gone counts as done', async () => {
  const page = await show.phone('/profile', {as: await show.attendee()});
  await page.route('**/api/me', async route => {
    if (route.request().method() === 'DELETE') {
      await route.fetch();
    }
    await route.continue();
  });
  await deleteAccount(page);
  await sees(page, 'Your account has been deleted');
  await control(page, 'Sign In').waitFor();
  expect(await text(page, /session has ended/).count()).toBe(0);
});

test('Sign Out asks first, then leaves a visitor with Sign In, Language and Privacy', async () => {
  const page = await show.phone('/profile', {
    as: await show.attendee({name: 'Niran'}),
  });
  await tap(page, 'Sign Out');
  await inSheet(page, 'Cancel').tap();
  await sees(page, 'Niran');

  await tap(page, 'Sign Out');
  await inSheet(page, 'Sign Out').tap();
  await control(page, 'Sign In').waitFor();
  await control(page, 'Language English').waitFor();
  expect(await page.getByRole('switch').count()).toBe(1);
  expect(await control(page, /^(Export|Delete|Sign Out)/).count()).toBe(0);
  await expect.poll(() => stored(page)).not.toMatch(/Niran|keychain/);
  await tap(page, 'Privacy notice');
  await sees(page, 'Your rights');
});

test('each toggle reaches the account, and one that cannot stays as it was', async () => {
  const user = await show.attendee();
  const page = await show.phone('/profile', {as: user});
  for (const name of [
    /^Important/,
    /^Queue/,
    /^Activity/,
    /^Following/,
    /^News/,
  ]) {
    await page.getByRole('switch', {name}).tap();
    await page.getByRole('switch', {name, checked: false}).waitFor();
  }
  expect(Object.values((await user.me()).notificationPrefs)).toEqual(
    Array(5).fill(false),
  );
  await tap(page, /^Share crash reports/);
  await expect.poll(() => user.me()).toMatchObject({analyticsConsent: true});

  await page.context().setOffline(true);
  await tap(page, /^News/);
  await sees(page, "You're offline");
  expect(await control(page, /^News/).isChecked()).toBe(false);
});

test("the export is a file of the user's own rows, and no one else's", async () => {
  const [user, other] = [
    await show.attendee({name: 'มะลิ'}),
    await show.attendee(),
  ];
  const ticket = await show.ticket({userId: user.id});
  const lot = await show.lot();
  const circleId = show.circleAt('A-03').id;
  await user.addFavourite({id: circleId});
  await other.placeBid({id: lot.id, body: {amount: '1000'}});
  await user.placeBid({id: lot.id, body: {amount: '1100'}});

  const page = await show.phone('/profile', {as: user});
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, /^Export my data/),
  ]);
  const file = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toMatch(
    /^convention-companion-[\d-]+\.json$/,
  );
  expect(JSON.parse(file).tables).toMatchObject({
    users: [{displayName: 'มะลิ', email: user.email}],
    tickets: [{code: ticket.code}],
    favourites: [{circleId}],
    bids: [{amount: '1100'}],
  });
  expect(file).not.toContain(other.id);
});
