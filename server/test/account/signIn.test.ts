import {MINUTE_MS, NOTICE_VERSION, toIso} from '@companion/core';
import {describe, expect, test} from 'vitest';
import {atOnce} from '../support/crowd';
import {engines} from '../support/engines';
import {CONSENT} from '../support/fixtures';
import {useVenue} from '../support/venue';

describe.each(engines)('on $engine', ({newDatabase}) => {
  const venue = useVenue(newDatabase);

  test('nobody becomes a user without confirming their age', async () => {
    const account = await venue.account();
    expect(
      await account.signIn({body: {...CONSENT, birthConfirmed: false}}),
    ).toMatchObject({status: 403, reason: 'age_not_confirmed'});
    expect(await account.me()).toMatchObject({
      status: 401,
      reason: 'no_account',
    });
  });

  test('simultaneous first sign-ins make one user', async () => {
    const account = await venue.account({name: 'มะลิ'});
    const users = await atOnce(5, () => account.signIn({body: CONSENT}));
    expect(users).toMatchObject(
      Array(5).fill({id: users[0].id, displayName: 'มะลิ', role: 'attendee'}),
    );
  });

  test("the time of consent is kept until the notice's version changes", async () => {
    const guest = await venue.attendee();
    const consentedAt = toIso(venue.time);
    venue.time += MINUTE_MS;
    expect(await guest.signIn({body: CONSENT})).toMatchObject({
      noticeVersion: NOTICE_VERSION,
      consentedAt,
    });
    const noticeVersion = NOTICE_VERSION + 1;
    expect(
      await guest.signIn({body: {...CONSENT, noticeVersion}}),
    ).toMatchObject({noticeVersion, consentedAt: toIso(venue.time)});
  });

  test('a user changes their language and consent, and nothing else', async () => {
    const guest = await venue.attendee();
    const before = await guest.me();
    const change = {locale: 'zh-Hant', analyticsConsent: true};
    expect(await guest.updateMe({body: {}})).toEqual(before);
    expect(
      await guest.updateMe({
        body: {...change, role: 'staff', subject: 'other'},
      }),
    ).toEqual({...before, ...change});
  });

  test('tickets and grants that were waiting attach at sign-in, by subject or verified email', async () => {
    const account = await venue.account({email: 'Mali@Example.com'});
    const boothId = await venue.booth();
    await venue.ticket({code: 'A', subject: account.subject});
    await venue.ticket({code: 'B', email: 'mali@example.com'});
    await venue.db
      .insertInto('grants')
      .values({
        id: 'mali',
        email: 'mali@example.com',
        boothIds: JSON.stringify([boothId]),
        gate: 1,
        prizes: 0,
      })
      .execute();

    expect(await account.signIn({body: CONSENT})).toMatchObject({
      role: 'staff',
      boothIds: [boothId],
      canScanGate: true,
      canScanPrizes: false,
    });
    expect(await account.myTickets()).toMatchObject([{code: 'A'}, {code: 'B'}]);
  });

  test('an unverified email attaches nothing, and a ticket stays with its first account', async () => {
    const email = 'kai@example.com';
    await venue.ticket({email});
    expect(
      await (await venue.attendee({email, emailVerified: false})).myTickets(),
    ).toEqual([]);
    expect(await (await venue.attendee({email})).myTickets()).toHaveLength(1);
    expect(await (await venue.attendee({email})).myTickets()).toEqual([]);
  });
});
