import {expect, test} from 'vitest';
import {announce} from './support/announce';
import {control, sees, seesNo, tap} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

const unread = async user =>
  (await user.inbox()).filter(item => !item.readAt).map(item => item.title.en);

test('the outbid leader gets an Activity notice, and a tap reads it and opens the lot', async () => {
  const [user, rival] = await show.attendees(2);
  const {id} = await show.lot();
  await user.placeBid({id, body: {amount: '1000'}});
  const page = await show.phone('/inbox', {as: user});
  await sees(page, 'Keep the aisles clear');

  await rival.placeBid({id, body: {amount: '1200'}});
  await tap(
    page,
    /^Activity Unread \d\d:\d\d You have been outbid .*1,200 THB/,
  );
  await sees(page, '1,300 THB');
  await expect.poll(() => unread(user)).toEqual(['Keep the aisles clear']);
  await page.goBack();
  await control(page, /^Activity \d\d:\d\d You have been outbid/).waitFor();
});

test('Following brings news from favourite Circles only, and opens the Circle', async () => {
  const [liked, other] = ['A-03', 'A-04'].map(show.circleAt);
  const user = await show.attendee();
  const page = await show.phone(`/circle/${liked.id}`, {as: user});
  await tap(page, 'Favourite');
  await expect.poll(() => user.favourites()).toEqual([liked.id]);
  await page.goto('/inbox');

  await announce(show, {
    category: 'following',
    circleId: other.id,
    title: {en: 'Badges are back'},
  });
  await announce(show, {
    category: 'following',
    circleId: liked.id,
    title: {en: 'Prints are back'},
  });
  const item = control(page, /^Following .* Prints are back/);
  await item.waitFor();
  expect(await control(page, /Badges are back/).count()).toBe(0);
  await item.tap();
  await page.getByRole('heading', {name: liked.name}).waitFor();
});

test('a visitor reads News as it is published, and is asked to sign in for the inbox', async () => {
  const page = await show.phone('/');
  await sees(page, 'The auction is open');
  await announce(show, {category: 'news', title: {en: 'Parade at three'}});
  await sees(page, 'Parade at three');

  await page.goto('/inbox');
  await tap(page, 'Sign In');
  await control(page, 'Continue with event account').waitFor();
});

test('with their toggles off, Important is still kept in the inbox and News is not', async () => {
  const user = await show.attendee();
  const page = await show.phone('/profile', {as: user});
  for (const name of [/^Important/, /^News/]) {
    await page.getByRole('switch', {name}).tap();
    await page.getByRole('switch', {name, checked: false}).waitFor();
  }
  await tap(page, 'Home');
  await tap(page, /^Notifications/);

  await announce(show, {category: 'news', title: {en: 'Lunch is served'}});
  await announce(show, {category: 'important', title: {en: 'Door 2 is shut'}});
  await control(page, /^Important Unread .* Door 2 is shut/).waitFor();
  expect(await page.getByRole('alert').count()).toBe(0);
  expect(await control(page, /Lunch is served/).count()).toBe(0);
});

test('marking all as read leaves the same broadcast unread for others', async () => {
  const [user, other] = await show.attendees(2);
  await announce(show, {category: 'news', title: {en: 'Group photo'}});
  const page = await show.phone('/inbox', {as: user});
  await tap(page, 'Mark all as read');
  await seesNo(page, 'Unread');
  expect(await unread(user)).toEqual([]);
  expect(await unread(other)).toContain('Group photo');
});
