import {expect, test} from 'vitest';
import {control, drumOn, sees, signInAs, tap, text} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

test('acceptance check 1: after picking Japanese, everything is in Japanese', async () => {
  const page = await show.phone('/', {fresh: true});
  await tap(page, '日本語');
  await sees(page, '年齢確認と同意');
  await tap(page, '18歳以上です');
  await tap(page, 'プライバシーポリシーに同意します');
  await tap(page, '続ける');
  await sees(page, 'オークション開催中');

  await page.reload();
  await sees(page, 'ホーム');
  const tabs = await page
    .getByRole('tab')
    .evaluateAll(all => all.map(tab => tab.ariaLabel));
  expect(tabs).toEqual([
    'ホーム',
    'サークル',
    'マップ',
    'チケット',
    'プロフィール',
  ]);
});

test('acceptance check 2: declining the age check blocks the app for good', async () => {
  const blocked = 'Sorry, you must be 18 or older to use this app';
  const page = await show.phone('/', {fresh: true});
  await tap(page, 'English');
  await tap(page, 'I am under 18');
  await tap(page, 'Confirm');
  await sees(page, blocked);
  await expect
    .poll(() => page.evaluate(() => localStorage['persist:preferences']))
    .toContain('underage');

  for (const path of ['/', '/circles', '/booth/A-01']) {
    await page.goto(path);
    await sees(page, blocked);
    expect(await control(page, /./).count()).toBe(0);
  }
});

test('nothing is sent before both boxes are ticked, and analytics starts off', async () => {
  const page = await show.phone(null, {fresh: true});
  const calls = [];
  page.on(
    'request',
    request => request.url().includes('/api/') && calls.push(request.url()),
  );
  page.on('websocket', socket => calls.push(socket.url()));
  await page.goto('/');
  await tap(page, 'English');
  await tap(page, 'I am 18 or older');
  await tap(page, 'Read the privacy notice');
  await sees(page, /Personal Data Protection Act/);
  await tap(page, 'Close');

  expect(await control(page, 'Continue').isDisabled()).toBe(true);
  expect(await page.getByRole('switch').isChecked()).toBe(false);
  expect(calls).toEqual([]);
});

test('a double tap on a language does not give the consent that comes to lie under it', async () => {
  const page = await show.phone('/', {fresh: true});
  await drumOn(control(page, '简体中文'), 2);
  await page.getByRole('switch', {checked: false}).tap();
  await page.getByRole('switch', {checked: true}).waitFor();
});

test('an action that needs an account asks for sign-in, then carries on', async () => {
  const page = await show.phone(`/circle/${show.circleAt('A-03').id}`);
  await tap(page, 'Favourite');
  await signInAs(page, 'Demo attendee');
  await page
    .getByRole('checkbox', {name: 'Favourite', checked: true})
    .waitFor();

  const attendee = await show.account({
    subject: 'attendee',
    name: 'Demo attendee',
  });
  await expect
    .poll(() => attendee.favourites())
    .toEqual([show.circleAt('A-03').id]);
});

test('a cancelled sign-in goes back, and does not carry on', async () => {
  const page = await show.phone(`/circle/${show.circleAt('A-03').id}`);
  await tap(page, 'Favourite');
  await signInAs(page, 'Cancel');
  expect(await control(page, 'Favourite').isChecked()).toBe(false);
});

test('a failed sign-in says so, and can be tried again', async () => {
  const page = await show.phone('/sign-in');
  await page.route('**/token', route => route.abort(), {times: 1});
  await signInAs(page, 'Second attendee');
  await sees(page, 'Sign-in failed, try again');

  await signInAs(page, 'Second attendee');
  await control(page, /^Notifications/).waitFor();
  expect(await text(page, 'Sign-in failed, try again').count()).toBe(0);
});

test('a phone set to Tokyo shows Bangkok times', async () => {
  const page = await show.phone('/', {timezoneId: 'Asia/Tokyo'});
  expect(show.catalogue.days[0].opensAt).toMatch(/T03:00/);
  await sees(page, /^10:00–/);
});
