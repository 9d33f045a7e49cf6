import {describe, expect, test} from 'vitest';
import {transact} from '../src/db/transact';
import {announce} from '../src/notifications/announcements';
import {engines} from './support/engines';
import {openLine} from './support/line';
import {useVenue} from './support/venue';

const turnOff = (guest, category) =>
  guest.updateMe({body: {notificationPrefs: {[category]: false}}});
const titled = (items, title) => items.filter(item => item.title.en === title);

describe.each(engines)('on $engine', ({newDatabase}) => {
  const venue = useVenue(newDatabase);
  const publish = (category, title, circleId) =>
    transact(venue.server.backend, work =>
      announce(work, {category, circleId, title: {en: title}, body: {}}),
    );

  test('with Queue off, card 20 becomes near with no alert and no inbox item', async () => {
    const line = await openLine(venue, 20);
    await line.next(16);
    await turnOff(line.holders[20], 'queue');
    const phone = await line.holders[20].listen();
    await line.next();

    await expect
      .poll(() => phone.queue(line.id))
      .toMatchObject({nowServing: 17});
    expect(phone.heard('card:update')).toMatchObject([{status: 'near'}]);
    expect(phone.heard('notification:new')).toEqual([]);
    expect(await line.alerts(20)).toEqual([]);
  });

  test('News reaches those who have it on, and visitors can read it', async () => {
    const [reader, other] = await venue.attendees(2);
    expect(await turnOff(other, 'news')).toMatchObject({
      notificationPrefs: {news: false, queue: true},
    });
    const phone = await reader.listen();
    await publish('news', 'Parade');

    await expect
      .poll(() => titled(phone.heard('notification:new'), 'Parade'))
      .toMatchObject([{silent: false}]);
    expect(titled(await other.inbox(), 'Parade')).toEqual([]);
    expect(titled(await venue.visitor().news(), 'Parade')).toHaveLength(1);
  });

  test("Following reaches only a Circle's followers", async () => {
    const [follower, former] = await venue.attendees(2);
    const {id} = await venue.circle();
    await Promise.all([
      follower.addFavourite({id}),
      follower.addFavourite({id}),
      former.addFavourite({id}),
    ]);
    await former.removeFavourite({id});
    expect([await follower.favourites(), await former.favourites()]).toEqual([
      [id],
      [],
    ]);
    await publish('following', 'Restock', id);

    expect(titled(await follower.inbox(), 'Restock')).toMatchObject([
      {targetId: id},
    ]);
    expect(
      titled([...(await former.inbox()), ...(await former.news())], 'Restock'),
    ).toEqual([]);
  });

  test("a broadcast's read state is each user's own", async () => {
    const [first, second] = await venue.attendees(2);
    await publish('news', 'Photos');
    const [{id}] = titled(await first.inbox(), 'Photos');
    await first.markRead({body: {ids: [id]}});
    expect(titled(await first.inbox(), 'Photos')).toMatchObject([
      {readAt: expect.any(String)},
    ]);
    expect(titled(await second.inbox(), 'Photos')).toMatchObject([
      {id, readAt: null},
    ]);
  });

  test('Important is kept, silently, for those who have it off or sign up later', async () => {
    const guest = await venue.attendee();
    await turnOff(guest, 'important');
    await publish('important', 'Storm');
    for (const reader of [guest, await venue.attendee()]) {
      expect(titled(await reader.inbox(), 'Storm')).toMatchObject([
        {silent: true},
      ]);
    }
  });

  test("a phone's push handle belongs to the last account that registered it", async () => {
    const [first, second] = await venue.attendees(2);
    const body = {pushHandle: 'local:1', platform: 'android'};
    await first.registerDevice({body});
    await second.registerDevice({body});
    expect(
      await venue.db.selectFrom('devices').selectAll().execute(),
    ).toMatchObject([{...body, userId: second.id}]);
  });
});
