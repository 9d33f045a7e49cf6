import {rallyCode} from '@companion/core';

/** Gives an attendee and a booth's staff something on every screen, and lists those screens' addresses. */
export async function planTour(show) {
  const attendee = await show.attendee({
    subject: 'attendee',
    name: 'Demo attendee',
  });
  const [busy, empty, short] = ['A-01', 'A-02', 'A-08'].map(
    code => show.boothAt(code).id,
  );
  const staff = await show.staff({
    boothIds: [busy, empty],
    name: 'Booth staff',
  });

  const waiting = await attendee.joinQueue({id: busy});
  const called = await attendee.joinQueue({id: empty});
  const near = await attendee.joinQueue({id: short});
  await staff.callNext({
    id: empty,
    body: {expectedNowServing: called.number - 1},
  });
  for (const other of await show.attendees(4)) {
    await other.joinQueue({id: empty});
  }

  await attendee.addFavourite({id: show.circleAt('A-03').id});
  const checkpoints = await show.server.backend.db
    .selectFrom('checkpoints')
    .select(['id as checkpointId', 'secret'])
    .limit(3)
    .execute();
  for (const checkpoint of checkpoints) {
    await attendee.collectStamp({body: {code: rallyCode(checkpoint)}});
  }
  const {prizeId} = await attendee.claimPrize({
    id: (await attendee.rally()).prizes[0].id,
  });
  const [lot] = await attendee.lots();
  await staff.placeBid({id: lot.id, body: {amount: lot.startPrice}});
  await attendee.markRead({
    body: {ids: (await attendee.inbox()).map(item => item.id)},
  });

  return [
    {
      as: attendee,
      screens: {
        home: '/',
        circles: '/circles',
        circle: `/circle/${show.circleAt('A-03').id}`,
        map: '/map',
        route: '/booth/E-03',
        tickets: '/tickets',
        waiting: `/card/${waiting.id}`,
        near: `/card/${near.id}`,
        called: `/card/${called.id}`,
        profile: '/profile',
        inbox: '/inbox',
        rally: '/rally',
        prize: `/prize/${prizeId}`,
        gallery: '/gallery',
        auction: '/auction',
        lot: `/lot/${lot.id}`,
      },
    },
    {
      as: staff,
      screens: {
        console: `/console?boothId=${empty}`,
        nowServing: `/now-serving/${busy}`,
        scan: '/scan',
      },
    },
    {screens: {signIn: '/sign-in'}},
  ];
}
