import {expect, test} from 'vitest';
import {moveApp, toast} from './support/alerts';
import {qrOnScreen} from './support/qr';
import {queueUp, seesFigure} from './support/queue';
import {phoneWithSignal} from './support/signal';
import {sees, seesNo, tap, text} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();
const NOT_LIVE = /· Last updated \d\d:\d\d$/;

test('the connection is cut while staff advance: the card says how old it is, then catches up', async () => {
  const {me, card, path, next} = await queueUp(show, 5);
  const {page, signal} = await phoneWithSignal(show, path, {as: me});
  await sees(page, 'Live');

  await signal.turn('cut');
  await next(4);
  await sees(page, /^You're offline · Last updated \d\d:\d\d$/);
  await sees(page, /^As of \d\d:\d\d$/);
  await sees(page, /^No alert can reach you/);
  await seesFigure(page, 'Ahead of you', 5);

  await signal.turn('clear');
  await toast(page, 'Your turn is near').waitFor();
  await seesFigure(page, 'Now serving', card.number - 2);
  await sees(page, 'Live');
  await seesNo(page, NOT_LIVE);
});

test('the server restarts while a card is called: its QR stays up, and the scan is heard', async () => {
  const {me, card, path, next, serve} = await queueUp(show, 0);
  const page = await show.phone(path, {as: me});
  await sees(page, 'Live');
  await next();
  const deadline = await text(page, /^Show this at the booth by/).textContent();

  await show.restartServer(async () => {
    await sees(page, NOT_LIVE);
    expect(await qrOnScreen(page)).toBe(card.code);
  });
  await seesNo(page, NOT_LIVE);
  await sees(page, deadline);
  await serve();
  await sees(page, 'Served');
});

test('on a network that blocks sockets, polling brings the call', async () => {
  const {me, path, next} = await queueUp(show, 3);
  const {page, signal} = await phoneWithSignal(show, path, {as: me});
  await sees(page, 'Live');
  await signal.turn('no sockets');
  await next(4);
  await toast(page, "It's your turn").waitFor();
  await sees(page, 'Your turn now');
  await sees(page, /^Reconnecting/);
});

test('when the phone itself loses and finds its network, the card follows', async () => {
  const {me, path, next} = await queueUp(show, 5);
  const page = await show.phone(path, {as: me});
  await sees(page, 'Live');
  await page.context().setOffline(true);
  await sees(page, /^You're offline/);
  await next();
  await page.context().setOffline(false);
  await seesFigure(page, 'Ahead of you', 4);
  await sees(page, 'Live');
});

test('slow replies never turn a card or its queue back', async () => {
  const {me, card, path, next} = await queueUp(show, 3);
  const {page, signal} = await phoneWithSignal(show, path, {as: me});
  await sees(page, 'Live');
  await sees(page, 'Crème Bunny Atelier');
  const slow = [
    await signal.holdReply('**/api/queues'),
    await signal.holdReply('**/api/me/queue-cards'),
  ];
  await moveApp(page, 'visible');
  await Promise.all(slow.map(reply => reply.answered));
  await next(2);
  await seesFigure(page, 'Now serving', card.number - 2);
  await me.cancelCard({id: card.id});
  await sees(page, 'You are no longer in this queue');

  await Promise.all([
    page.waitForRequest('**/api/news'),
    ...slow.map(reply => reply.release()),
  ]);
  await signal.turn('cut');
  await sees(page, NOT_LIVE);
  expect(await text(page, 'You are no longer in this queue').count()).toBe(1);
  await tap(page, 'Find another queue');
  await tap(page, /A-03/);
  await seesFigure(page, 'Now serving', card.number - 2);
});
