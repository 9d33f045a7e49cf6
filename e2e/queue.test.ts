import {expect, test} from 'vitest';
import {toast, watchAlerts} from './support/alerts';
import {seesFigure} from './support/queue';
import {control, sees, seesNo, tap} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();
const circlePath = code => `/circle/${show.circleAt(code).id}`;

/** Card 20 on one phone with 16 being served, and the booth's console on another. */
async function cardAndConsole(code, me) {
  const {id} = show.boothAt(code);
  const card = await me.joinQueue({id});
  expect(card).toMatchObject({number: 20, queue: {nowServing: 16}});
  const staff = await show.staff({boothIds: [id]});
  const booth = await show.phone('/console', {as: staff});
  const page = await show.phone(null, {as: me});
  return {page, booth, felt: await watchAlerts(page)};
}

test('two taps lead from a search result to a card', async () => {
  const page = await show.phone('/circles', {as: await show.attendee()});
  await page.getByRole('searchbox').fill('creme');
  await sees(page, '36 min');
  await tap(page, /A-03/);
  await seesFigure(page, 'In line', 12);
  await seesFigure(page, 'Est. wait', '36 min');
  await tap(page, 'Get Queue Card');

  await page.getByLabel('Your number is 20').waitFor();
  await seesFigure(page, 'Now serving', 7);
  await seesFigure(page, 'Ahead of you', 12);
  await sees(page, 'Set off in about 30 min');
  await sees(page, '1 min walk from Main entrance');
  await tap(page, 'Show on Map');
  await page.waitForURL('/booth/A-03');
});

test('acceptance check 5: a second card for the same booth is refused, with a link to the first', async () => {
  const me = await show.attendee();
  const page = await show.phone(circlePath('A-04'), {as: me});
  await tap(page, 'Get Queue Card');
  await sees(page, "You're in the queue");
  await tap(page, 'Back');
  await control(page, 'Your card, number 11').waitFor();

  await tap(page, 'Get Queue Card');
  await sees(page, 'You already have a card here');
  await tap(page, 'View card');
  await page.getByLabel('Your number is 11').waitFor();
  expect(await me.myCards()).toHaveLength(1);
});

test('acceptance check 6: one Next makes card 20 near, with an alert', async () => {
  const {page, booth, felt} = await cardAndConsole(
    'A-01',
    await show.attendee(),
  );
  await page.goto('/');
  await sees(page, 'Now serving 16 · 3 ahead');

  await tap(booth, 'Next');
  await toast(page, 'Your turn is near').waitFor();
  await sees(page, 'Near');
  await tap(page, 'View card');
  await sees(page, 'Almost your turn');
  await seesFigure(page, 'Now serving', 17);
  expect(felt.buzzes).toBe(1);
});

test('acceptance check 7: with Queue off no alert arrives, and the card still turns near', async () => {
  const me = await show.attendee();
  const {page, booth, felt} = await cardAndConsole('C-12', me);
  await page.goto('/profile');
  await page.getByRole('switch', {name: /^Queue/}).tap();
  await page.getByRole('switch', {name: /^Queue/, checked: false}).waitFor();
  await tap(page, 'Home');
  await tap(page, /Your card, number 20/);
  await sees(page, 'Queue alerts are off');

  await tap(booth, 'Next');
  await sees(page, 'Almost your turn');
  await tap(booth, 'Next');
  await seesFigure(page, 'Now serving', 18);
  expect(felt).toEqual({buzzes: 0, notifications: []});
  expect(await page.getByRole('alert').count()).toBe(0);
  expect(await me.inbox()).not.toContainEqual(
    expect.objectContaining({category: 'queue'}),
  );

  await tap(page, /^Queue alerts are off/);
  await sees(page, 'Keep this page open to be alerted.');
  expect((await me.me()).notificationPrefs.queue).toBe(true);
});

test('a visitor sees a queue run short, fill and close, without touching the phone', async () => {
  const {id} = show.boothAt('A-02');
  const staff = await show.staff({boothIds: [id]});
  const page = await show.phone(circlePath('A-02'));
  await sees(page, 'Live');

  await staff.configureQueue({id, body: {lastNumber: 3}});
  await sees(page, '1 left');
  // Changes at two booths at once come as one gathered event.
  const guest = await show.attendee();
  await Promise.all([
    guest.joinQueue({id}),
    guest.joinQueue({id: show.boothAt('K-08').id}),
  ]);
  await seesFigure(page, 'In line', 1);
  await sees(page, 'This queue is full');
  expect(await control(page, 'Get Queue Card').count()).toBe(0);

  await staff.configureQueue({id, body: {open: false}});
  await sees(page, 'Queue closed');
  await seesNo(page, /This queue is full|Get Queue Card/);
});

test('a fourth card is refused, with a way to the three', async () => {
  const me = await show.attendee();
  for (const code of ['B-01', 'B-10', 'C-05']) {
    await me.joinQueue({id: show.boothAt(code).id});
  }
  const page = await show.phone(circlePath('E-03'), {as: me});
  await tap(page, 'Get Queue Card');
  await sees(page, 'You can hold 3 cards at a time');
  await tap(page, 'View your cards');
  await expect.poll(() => control(page, /Your card, number/).count()).toBe(3);
});

test("a refusal's offer of the card goes once the card is opened another way", async () => {
  const me = await show.attendee();
  await me.joinQueue({id: show.boothAt('A-03').id});
  const page = await show.phone(circlePath('A-03'), {as: me});
  await tap(page, 'Get Queue Card');
  await sees(page, 'You already have a card here');
  await tap(page, /^Your card, number/);
  await page.waitForURL('/card/*');
  await page.getByRole('alert').waitFor({state: 'hidden', timeout: 10_000});
});
