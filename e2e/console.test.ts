import {expect, test} from 'vitest';
import {openLine} from '../server/test/support/line';
import {calledCard, feelBuzzes, serving} from './support/staff';
import {control, drumOn, sees, tap, text} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

async function atConsole(people, called = 0) {
  const line = await openLine(show, people);
  await line.next(called);
  const page = await show.phone('/console', {as: line.staff});
  const onServer = () => line.staff.boothConsole({id: line.id});
  return {line, page, onServer};
}

const sheetCloses = page => page.getByRole('dialog').waitFor({state: 'hidden'});

test('Next calls one number at a time, stays put, and stops at the last', async () => {
  const {line, page} = await atConsole(2);
  await sees(page, '1 · 2');
  const place = await control(page, 'Next').boundingBox();
  expect(place.height).toBeGreaterThan(120);
  expect(place.y).toBeGreaterThan(page.viewportSize().height * 0.75);

  await tap(page, 'Next');
  await serving(page, 1);
  await tap(page, 'Next');
  await sees(page, 'No one is waiting');
  expect(await calledCard(page, 2).getByRole('timer').innerText()).toMatch(
    /^(10:0\d|9:\d\d)$/,
  );
  expect((await line.card(1)).status).toBe('called');
  expect(await control(page, 'Next').isDisabled()).toBe(true);
  expect(await control(page, 'Next').boundingBox()).toEqual(place);
});

test('serving 4 with 5 to 7 cancelled, one tap calls 8', async () => {
  const {line, page} = await atConsole(9, 4);
  const place = await control(page, 'Next').boundingBox();
  await line.cancel(5, 6, 7);
  await sees(page, 'Call #8');
  expect(await control(page, 'Next').boundingBox()).toEqual(place);

  await tap(page, 'Call #8');
  await serving(page, 8);
  expect((await line.card(8)).status).toBe('called');

  await tap(page, 'Show all 5 called cards');
  await calledCard(page, 1).waitFor();
});

test('a double tap calls, skips or serves one person', async () => {
  const {page, onServer} = await atConsole(9, 2);
  await drumOn(control(page, 'Next'));
  await drumOn(control(calledCard(page, 3), 'Skip No-Show'));
  await drumOn(control(calledCard(page, 4), 'Serve'));
  await calledCard(page, 4).waitFor({state: 'hidden'});

  // This sheet's button lies right over Next.
  await tap(page, 'Serve by number');
  await page.getByLabel('Card number').fill('1');
  await drumOn(control(page.getByRole('dialog'), 'Serve'));
  await sheetCloses(page);

  expect(await onServer()).toMatchObject({
    queueOpen: true,
    nowServing: 4,
    called: [{number: 2}],
    noShows: [{number: 3}],
    servedCount: 2,
  });
});

test('late guests are served by number, in Thai or full-width digits too', async () => {
  const {line, page, onServer} = await atConsole(5, 4);
  await tap(calledCard(page, 1), 'Skip No-Show');
  await calledCard(page, 1).waitFor({state: 'hidden'});
  const enter = async typed => {
    await page.getByLabel('Card number').fill(typed);
    await tap(page.getByRole('dialog'), 'Serve');
  };

  await tap(page, 'Serve by number');
  await enter('2x');
  await sees(page, 'Enter a number, such as 17');
  await enter('5');
  await sees(page, 'Number 5 is not being called');
  await tap(page, '#1');
  await tap(page.getByRole('dialog'), 'Serve');
  await sheetCloses(page);
  for (const typed of ['๒', '３']) {
    await tap(page, 'Serve by number');
    await enter(typed);
    await sheetCloses(page);
  }

  expect(await onServer()).toMatchObject({
    called: [{number: 4}],
    servedCount: 3,
  });
  expect(await show.scansBy(line.staff)).toHaveLength(3);
});

test('Try again is withdrawn once the number is changed, since it would serve the old one', async () => {
  const {page} = await atConsole(2, 2);
  await page.route('**/queue/serve', route => route.abort());
  await tap(page, 'Serve by number');
  await page.getByLabel('Card number').fill('1');
  await tap(page.getByRole('dialog'), 'Serve');
  await control(page, 'Try again').waitFor();
  await page.getByLabel('Card number').fill('2');
  await control(page, 'Try again').waitFor({state: 'hidden'});
});

test('closing and a last number each turn newcomers away, until undone', async () => {
  const {line, page} = await atConsole(3);
  const newcomer = await show.attendee();
  const join = () => newcomer.joinQueue({id: line.id});

  await tap(page, 'Queue open');
  await sees(page, 'Queue closed');
  expect((await join()).reason).toBe('queue_closed');
  await tap(page, 'Queue open');
  await sees(page, 'People can take a card');

  await tap(page, /^Last number/);
  await page.getByRole('textbox').fill('2');
  await tap(page, 'Save');
  await sees(page, 'Cards up to #3 are already out');
  await page.getByRole('textbox').fill('3');
  await tap(page, 'Save');
  await sees(page, '#3 · 0 left to give out');
  expect((await join()).reason).toBe('queue_full');

  await tap(page, /^Last number/);
  await tap(page, 'Remove the limit');
  await sees(page, 'No limit');
  expect((await join()).number).toBe(4);
});

test('End Queue says how many it affects, needs a reason, and tells them', async () => {
  const {line, page} = await atConsole(5, 1);
  await line.cancel(3);
  const guest = await show.phone(`/card/${line.cards[5].id}`, {
    as: line.holders[5],
  });

  await tap(page, 'End Queue');
  const sheet = page.getByRole('dialog');
  await sees(page, /^3 people will lose their place/);
  expect(await control(sheet, 'End Queue').isDisabled()).toBe(true);
  await tap(sheet, 'Sold out');
  await tap(sheet, 'End Queue');

  await sees(page, 'Queue closed');
  await sees(guest, /sold out/i);
  expect((await line.card(1)).status).toBe('called');
});

test('a first guest at an idle booth buzzes once, and the switcher leads there', async () => {
  const [busy, idle] = [await openLine(show, 1), await openLine(show, 0)];
  const artist = await show.staff({boothIds: [busy.id, idle.id]});
  const page = await show.phone(null, {as: artist});
  const buzzes = await feelBuzzes(page);
  await page.goto('/');
  await tap(page, 'Booth Console');
  await sees(page, /1 waiting$/);

  const [first, second] = await show.attendees(2);
  await first.joinQueue({id: idle.id});
  await sees(page, /^Someone is waiting at booth T-/);
  await second.joinQueue({id: idle.id});
  await tap(page, /2 waiting$/);
  expect(await buzzes()).toHaveLength(1);

  await tap(page, 'Next');
  await serving(page, 1);
  expect((await first.myCards())[0].status).toBe('called');
  expect((await busy.card(1)).status).toBe('near');
});

test('the table sign shows a huge number in five languages, with the screen awake', async () => {
  const line = await openLine(show, 3);
  const page = await show.phone(null, {as: line.staff});
  await page.addInitScript(() => {
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => {
      window.wakeLocks++;
      return {release: async () => window.wakeLocks--};
    };
  });
  const wakeLocks = () => page.evaluate(() => window.wakeLocks);
  await page.goto('/console');
  await expect.poll(wakeLocks).toBe(1);
  await tap(page, 'Show the number full screen');
  for (const caption of [
    'กำลังเรียก',
    'Now serving',
    '呼び出し中',
    '当前叫号',
    '目前叫號',
  ]) {
    await sees(page, caption);
  }

  await line.next();
  await tap(page, 'Call #2');
  expect((await text(page, '2').boundingBox()).height).toBeGreaterThan(300);
  expect(await wakeLocks()).toBe(1);

  await line.staff.endQueue({id: line.id, body: {reason: 'sold_out'}});
  await sees(page, '受付停止中');
  expect(await text(page, '3').count()).toBe(0);
  await tap(page, 'Back');
  await sees(page, 'Next');
  await tap(page, 'Back');
  await expect.poll(wakeLocks).toBe(0);
});
