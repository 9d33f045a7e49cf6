import {eventTime, rallyCode} from '@companion/core';
import {expect, test} from 'vitest';
import {openLine} from '../server/test/support/line';
import {feelBuzzes, loseReply, serving, typeCode} from './support/staff';
import {control, sees, tap, text} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();
const ANY_RESULT = /^(Valid|Already used|Wrong booth|Invalid)$/;

const resultsBy = async staff =>
  (await show.scansBy(staff)).map(row => row.result);

async function atGate(options) {
  const staff = await show.staff({gate: true});
  const page = await show.phone('/scan', {as: staff, ...options});
  return {staff, page, ticket: await show.ticket()};
}

async function claimPrize() {
  const guest = await show.attendee();
  const {id: checkpointId, secret} = await show.checkpoint();
  await guest.collectStamp({body: {code: rallyCode({checkpointId, secret})}});
  return guest.claimPrize({id: (await show.prize()).id});
}

test('the whole flow: a card is taken, called, read off the screen and served', async () => {
  const staff = await show.staff({boothIds: [show.boothAt('A-02').id]});
  const booth = await show.phone('/console', {as: staff});
  const guest = await show.phone(`/circle/${show.circleAt('A-02').id}`, {
    as: await show.attendee(),
  });
  await tap(guest, 'Get Queue Card');
  await tap(booth, 'Next');
  await sees(guest, 'Your turn now');

  await show.holdUp(
    await guest.getByRole('img', {name: 'QR code of card 3'}).screenshot(),
  );
  await tap(booth, 'Scan');
  await sees(booth, 'Valid');
  await sees(booth, 'Queue card #3 · A-02');
  await sees(guest, 'Served');

  await tap(booth, 'Back');
  await serving(booth, 3);
  await booth.getByLabel('Served today 3').waitFor();
  expect(await resultsBy(staff)).toEqual(['valid']);
});

test('acceptance check 8: a ticket scanned twice is Valid, then Already used', async () => {
  const staff = await show.staff({gate: true});
  const guest = await show.attendee();
  await show.ticket({userId: guest.id});
  const wallet = await show.phone('/tickets', {as: guest});
  await show.holdUp(
    await wallet
      .getByRole('img', {name: 'QR code of your entry ticket'})
      .screenshot(),
  );
  const page = await show.phone(null, {as: staff});
  const buzzes = await feelBuzzes(page);
  await page.goto('/scan');
  await sees(page, 'Valid');
  await sees(page, 'Entry ticket · Weekend');

  // The ticket stays in view: its verdict moves aside, and it is not read again.
  await sees(page, 'Previous scan');
  await sees(page, 'Ready to scan');
  expect(await resultsBy(staff)).toEqual(['valid']);

  await tap(page, 'Back');
  await tap(page, 'Staff Scan');
  await sees(page, 'Already used');
  const [{usedAt}] = await guest.myTickets();
  await sees(page, `Used at ${eventTime(usedAt)}`);
  expect(await resultsBy(staff)).toEqual(['valid', 'already_used']);
  expect((await buzzes()).map(pattern => pattern.length)).toEqual([1, 3]);
});

test('a scan whose reply was lost is still Valid, with one log row', async () => {
  const {staff, page, ticket} = await atGate();
  await loseReply(page, '**/api/scans');
  await typeCode(page, ticket.code);
  await tap(page, 'Try again');
  await sees(page, 'Valid');
  expect(await resultsBy(staff)).toEqual(['valid']);
});

test('after a lost reply, a second scan is a new one, so a copied ticket does not pass', async () => {
  const {staff, page, ticket} = await atGate();
  await loseReply(page, '**/api/scans');
  await typeCode(page, ticket.code);
  await sees(page, 'No result yet');
  await sees(page, ticket.code);
  await typeCode(page, ticket.code);
  await sees(page, 'Already used');
  expect(await resultsBy(staff)).toEqual(['valid', 'already_used']);
});

test(`a scan with no connection shows "You're offline", and no result`, async () => {
  const {staff, page, ticket} = await atGate();
  await sees(page, 'Ready to scan');
  await page.context().setOffline(true);
  await typeCode(page, ticket.code);
  await page.getByRole('alert').getByText("You're offline").waitFor();
  expect(await text(page, ANY_RESULT).count()).toBe(0);
  expect(await resultsBy(staff)).toEqual([]);

  await page.context().setOffline(false);
  await tap(page, 'Try again');
  await sees(page, 'Valid');
});

test('while a code is being checked, the last result card is gone', async () => {
  const {page, ticket} = await atGate();
  await typeCode(page, ticket.code);
  await sees(page, 'Valid');
  await page.route('**/api/scans', () => {});
  await typeCode(page, 'another');
  await sees(page, 'Checking');
  expect(await page.getByRole('alert').count()).toBe(0);
});

test('staff with the gate and two booths get the right verdict for any code', async () => {
  const own = await openLine(show, 5);
  const second = await openLine(show, 2);
  await own.next(2);
  await second.next(2);
  await own.staff.skipNoShow({id: own.id, body: {number: 1}});
  await own.cancel(4);
  const foreign = await own.holders[5].joinQueue({id: show.boothAt('A-03').id});
  const staff = await show.staff({gate: true, boothIds: [own.id, second.id]});
  const page = await show.phone('/scan', {as: staff});

  for (const [{code}, verdict, detail] of [
    [await show.ticket(), 'Valid', 'Entry ticket · Weekend'],
    [own.cards[1], 'Invalid', 'Missed their turn'],
    [own.cards[2], 'Valid', /^Queue card #2/],
    [own.cards[3], 'Invalid', 'Not called yet'],
    [foreign, 'Wrong booth', 'Go to A-03 · Crème Bunny Atelier'],
    [own.cards[4], 'Invalid', 'This card was cancelled'],
    [second.cards[1], 'Valid', /^Queue card #1/],
    [await show.ticket({status: 'void'}), 'Invalid', 'This ticket was voided'],
    [await claimPrize(), 'Not yours to scan', /Nothing was changed/],
    [{code: 'Q-TYPO'}, 'Invalid', 'Not a ticket, card or prize of this event'],
  ]) {
    await typeCode(page, code);
    await text(page, detail).locator('..').getByText(verdict).waitFor();
  }
  expect(await page.getByLabel('Type a code').inputValue()).toBe('Q-TYPO');

  // From one booth's console, the other's cards do not pass.
  await page.goto(`/console?boothId=${own.id}`);
  await tap(page, 'Scan');
  await typeCode(page, second.cards[2].code);
  await sees(page, 'Wrong booth');
  expect((await second.card(2)).status).toBe('called');
});

test('the prize desk sees which prize to hand over, once', async () => {
  const {code} = await claimPrize();
  const page = await show.phone('/scan', {
    as: await show.staff({prizes: true}),
  });
  await typeCode(page, code.toLowerCase());
  await sees(page, 'Valid');
  await sees(page, 'Prize · Badge');
  await typeCode(page, code);
  await sees(page, 'Already used');
});

test("a QR that is no code at all, such as an artist's contact card, is Invalid", async () => {
  await show.holdUp('BEGIN:VCARD\nFN:Fox\nEND:VCARD');
  const {page} = await atGate();
  await sees(page, 'Invalid');
});

test('a denied camera shows a Settings link, and codes can still be typed', async () => {
  const {page, ticket} = await atGate({permissions: []});
  await control(page, 'Open Settings').waitFor();
  await typeCode(page, ticket.code);
  await sees(page, 'Valid');
});
