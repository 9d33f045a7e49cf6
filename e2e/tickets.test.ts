import {expect, test} from 'vitest';
import {qrOnScreen} from './support/qr';
import {queueUp} from './support/queue';
import {control, sees, tap} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

async function holderOf(...tickets) {
  const me = await show.attendee({name: 'Ticket holder'});
  for (const ticket of tickets) {
    await show.ticket({userId: me.id, subject: me.subject, ...ticket});
  }
  return me;
}

test.each(['dark', 'light'])(
  'in the %s theme a screenshot of the ticket decodes, beside its holder, type and status',
  async colorScheme => {
    const code = `TICKET-${colorScheme}`;
    const as = await holderOf({code, type: 'Weekend Pass'});
    const viewport = {width: 320, height: 568};
    const page = await show.phone('/tickets', {as, colorScheme, viewport});
    for (const words of [code, 'Ticket holder', 'Weekend Pass', 'Valid']) {
      await sees(page, words);
    }
    expect(await qrOnScreen(page)).toBe(code);
  },
);

test('with two tickets, a scan marks the one on screen used and never brings up the other', async () => {
  const as = await holderOf(
    {code: 'PAIR-1', type: 'Saturday'},
    {code: 'PAIR-2', type: 'Sunday'},
  );
  const page = await show.phone('/tickets', {as});
  await sees(page, 'PAIR-1');
  const gate = await show.staff({gate: true});
  await gate.scan({body: {code: await qrOnScreen(page)}});
  await sees(page, 'Used');
  expect(await qrOnScreen(page)).toBe('PAIR-1');

  await tap(page, '2 · Sunday');
  await sees(page, 'Valid');
  expect(await qrOnScreen(page)).toBe('PAIR-2');
});

test('a void ticket has no QR, and says where to ask', async () => {
  const as = await holderOf({status: 'void'});
  const page = await show.phone('/tickets', {as});
  await sees(page, 'Void');
  await sees(page, /Ask at the event desk/);
  expect(await qrOnScreen(page)).toBeUndefined();
});

test('without a ticket the tab says so, and still lists present and earlier cards', async () => {
  const {me, next, serve} = await queueUp(show, 0);
  await next();
  await serve();
  await queueUp(show, 4, {at: 'A-04', holder: me});
  const page = await show.phone('/tickets', {as: me});
  await sees(page, 'No ticket linked to this account');
  await control(page, /Waiting.*A-04/).waitFor();
  await sees(page, 'Earlier cards');
  await tap(page, /Served.*A-03/);
  await sees(page, 'All done');
});

test('a visitor who follows a link to a card is asked to sign in', async () => {
  const {path} = await queueUp(show, 0);
  const page = await show.phone(path);
  await sees(page, 'Sign in to see your entry ticket and queue cards');
  await tap(page, 'Sign In');
  await control(page, 'Continue with event account').waitFor();
});
