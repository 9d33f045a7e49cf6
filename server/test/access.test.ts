import {rallyCode, routes} from '@companion/core';
import {describe, expect, test} from 'vitest';
import {domains} from '../src/domains';
import {createApi} from '../src/http/api';
import {engines} from './support/engines';
import {CONSENT} from './support/fixtures';
import {openLine} from './support/line';
import {useVenue} from './support/venue';

// A stranger has a good token and no account. The attendee owns all that the call names.
const ANYONE = {
  visitor: 200,
  stranger: 200,
  other: 200,
  wrongStaff: 200,
  attendee: 200,
};
const USERS = {...ANYONE, visitor: 401, stranger: 401};
const OWNER = {...USERS, other: 404, wrongStaff: 404};
const STAFF = {
  ...USERS,
  other: 403,
  wrongStaff: 403,
  attendee: 403,
  staff: 200,
};

const atBooth =
  body =>
  ({line}) => ({id: line.id, body});

/** For each route: the status that each caller gets, in this order, and how to call it. */
const ROWS = {
  health: [ANYONE],
  catalogue: [ANYONE],
  queues: [ANYONE],
  news: [ANYONE],
  rally: [ANYONE],
  artworks: [ANYONE],
  lots: [ANYONE],
  lot: [ANYONE, ({venue}) => venue.lot()],
  signIn: [{...ANYONE, visitor: 401}, () => ({body: CONSENT})],
  me: [USERS],
  updateMe: [USERS, () => ({body: {locale: 'ja'}})],
  deleteMe: [USERS],
  exportMe: [USERS],
  favourites: [USERS],
  addFavourite: [USERS, ({venue}) => venue.circle()],
  removeFavourite: [USERS, ({venue}) => venue.circle()],
  myCards: [USERS],
  myTickets: [USERS],
  myRally: [USERS],
  inbox: [USERS],
  markRead: [USERS, ({alert}) => ({body: {ids: [alert.id]}})],
  registerDevice: [
    USERS,
    () => ({body: {pushHandle: 'local', platform: 'ios'}}),
  ],
  joinQueue: [USERS, async ({venue}) => ({id: await venue.booth()})],
  claimPrize: [USERS, ({venue}) => venue.prize({requiredCount: 0})],
  collectStamp: [
    USERS,
    async ({venue}) => {
      const {id, secret} = await venue.checkpoint();
      return {body: {code: rallyCode({checkpointId: id, secret})}};
    },
  ],
  placeBid: [
    USERS,
    async ({venue}) => ({id: (await venue.lot()).id, body: {amount: '1000'}}),
  ],
  cancelCard: [OWNER, ({line}) => ({id: line.cards[2].id})],
  boothConsole: [STAFF, atBooth()],
  configureQueue: [STAFF, atBooth({open: false})],
  callNext: [STAFF, atBooth({expectedNowServing: 1})],
  callNumber: [STAFF, atBooth({expectedNowServing: 1, number: 2})],
  skipNoShow: [STAFF, atBooth({number: 1})],
  serveNumber: [STAFF, atBooth({number: 1})],
  endQueue: [STAFF, atBooth({reason: 'sold_out'})],
  scan: [
    STAFF,
    ({line}) => ({body: {code: line.cards[1].code, boothId: line.id}}),
  ],
};

describe.each(engines)('on $engine', ({newDatabase}) => {
  const venue = useVenue(newDatabase);

  test('every route that the server has is in the contract, and has a row', () => {
    const served = [];
    const api = createApi(
      {route: ({method, url}) => served.push(`${method} ${url}`)},
      venue.server.backend,
    );
    domains.forEach(addRoutes => addRoutes(api));
    expect(Object.keys(ROWS).sort()).toEqual(Object.keys(routes).sort());
    expect(served.sort()).toEqual(
      Object.values(routes)
        .map(({method, path}) => `${method} ${path}`)
        .sort(),
    );
  });

  test.each(Object.entries(ROWS))(
    "%s lets in whom it should, and shows nobody else the attendee's data",
    async (name, [expected, request]) => {
      const line = await openLine(venue, 2);
      await line.next();
      const attendee = line.holders[2];
      const [alert] = await attendee.inbox();
      const secrets = [
        attendee.id,
        attendee.subject,
        alert.id,
        line.cards[2].code,
        (await venue.ticket({userId: attendee.id})).code,
        (await attendee.claimPrize(await venue.prize({requiredCount: 0}))).code,
      ];
      const callers = {
        attendee,
        staff: line.staff,
        other: line.holders[1],
        visitor: venue.visitor(),
        stranger: await venue.account(),
        wrongStaff: await venue.staff({
          boothIds: [await venue.booth()],
          gate: true,
          prizes: true,
        }),
      };

      const statuses = {};
      for (const who of Object.keys(expected)) {
        const reply = await callers[who][name](
          await request?.({venue, line, alert}),
        );
        statuses[who] = typeof reply.status === 'number' ? reply.status : 200;
        if (who !== 'attendee') {
          expect(
            secrets.filter(secret => JSON.stringify(reply).includes(secret)),
            who,
          ).toEqual([]);
        }
      }
      expect(statuses).toEqual(expected);
    },
  );
});
