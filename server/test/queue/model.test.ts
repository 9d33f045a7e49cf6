import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {sweepQueues} from '../../src/queue/sweep';
import {atOnce} from '../support/crowd';
import {engines} from '../support/engines';
import {useVenue} from '../support/venue';
import {Model} from './model';

const BOOTHS = 4;
const USERS = 7;

/** Each action does the same to the model and to the server, and returns both results. */
const ACTIONS = {
  async join({model, booth, user, guests, key}) {
    const expected = model.join(booth, user);
    const reply = await guests[user].joinQueue({id: booth.id, key});
    expect(await guests[user].joinQueue({id: booth.id, key})).toEqual(reply);
    if (expected === 'ok') {
      Object.assign(booth.cards.at(-1), {id: reply.id, code: reply.code});
    }
    return [expected, reply];
  },
  cancel: ({model, card, guests}) =>
    card && [model.cancel(card), guests[card.user].cancelCard({id: card.id})],
  next({model, booth, roll, press}) {
    const shown = booth.serving + (roll === 0 ? 1 : 0);
    return [
      model.call(booth, shown, shown + 1),
      press('callNext', {expectedNowServing: shown}),
    ];
  },
  call({model, booth, roll, press}) {
    const body = {
      expectedNowServing: booth.serving,
      number: booth.serving + 1 + (roll % 3),
    };
    return [
      model.call(booth, booth.serving, body.number),
      press('callNumber', body),
    ];
  },
  skip: ({model, card, press}) =>
    card && [model.skip(card), press('skipNoShow', {number: card.number})],
  serve: ({model, card, press}) =>
    card && [model.serve(card), press('serveNumber', {number: card.number})],
  scan({model, booth, card, user, press}) {
    const at = user === 0 ? model.booths[0] : booth;
    return (
      card && [
        model.scan(card, at),
        press('scan', {code: card.code, boothId: at.id}),
      ]
    );
  },
  configure({model, booth, roll, press}) {
    const body = {
      open: roll !== 0,
      lastNumber: roll === 1 ? booth.cards.length : null,
    };
    return [
      model.configure(booth, body.open, body.lastNumber),
      press('configureQueue', body),
    ];
  },
  end: ({model, booth, press}) => [
    model.end(booth),
    press('endQueue', {reason: 'sold_out'}),
  ],
  async wait({model, roll, venue}) {
    const expected = model.wait([1, 1, 4, 5, 9, 10, 600][roll]);
    venue.time = model.time;
    if (roll === 6) {
      await sweepQueues(venue.server.backend);
    }
    return [expected, {}];
  },
};
const WEIGHTS = {
  join: 24,
  next: 8,
  scan: 8,
  cancel: 4,
  call: 3,
  skip: 3,
  serve: 2,
  configure: 4,
  wait: 3,
  end: 1,
};

const below = count => fc.nat({max: count - 1});
const days = fc.array(
  fc.record({
    action: fc.oneof(
      ...Object.entries(WEIGHTS).map(([name, weight]) => ({
        weight,
        arbitrary: fc.constant(name),
      })),
    ),
    booth: below(BOOTHS),
    user: below(USERS),
    roll: below(7),
  }),
  {minLength: 120, maxLength: 120},
);

describe.each(engines)('on $engine', ({newDatabase}) => {
  const venue = useVenue(newDatabase);

  async function expectSame(model, guests) {
    const queues = await venue.visitor().queues();
    for (const {id, open, serving, cards} of model.booths) {
      expect(queues.find(queue => queue.boothId === id)).toMatchObject({
        queueOpen: open,
        nowServing: serving,
        lastIssued: cards.length,
        gaps: cards
          .slice(serving)
          .filter(card => card.status === 'cancelled')
          .map(card => card.number),
      });
    }
    await atOnce(USERS, async user => {
      const [cards, inbox] = await Promise.all([
        guests[user].myCards(),
        guests[user].inbox(),
      ]);
      const held = model.cardsOf(user);
      expect(
        cards
          .map(card => [card.id, card.number, card.status, card.peopleAhead])
          .sort(),
      ).toEqual(
        held
          .map(card => [
            card.id,
            card.number,
            card.status,
            model.peopleAhead(card),
          ])
          .sort(),
      );
      expect(inbox.map(item => [item.targetId, item.kind]).sort()).toEqual(
        held.flatMap(card => card.alerts.map(kind => [card.id, kind])).sort(),
      );
    });
  }

  async function play(steps, met) {
    const model = new Model(BOOTHS, venue.time);
    for (const booth of model.booths) {
      booth.id = await venue.booth();
    }
    const staff = await venue.staff({
      boothIds: model.booths.map(booth => booth.id),
    });
    const guests = await venue.attendees(USERS);

    for (const [index, step] of steps.entries()) {
      const booth = model.booths[step.booth];
      const key = randomUUID();
      const results = await ACTIONS[step.action]({
        ...step,
        venue,
        model,
        guests,
        booth,
        key,
        card: booth.cards[booth.serving + [-2, -1, -1, -1, 0, 0, 3][step.roll]],
        press: (route, body) => staff[route]({id: booth.id, body, key}),
      });
      if (results) {
        const [expected, reply] = await Promise.all(results);
        expect(reply.result ?? reply.reason ?? 'ok', `step ${index}`).toBe(
          expected,
        );
        met.add(expected);
      }
      if (index % 10 === 9) {
        await expectSame(model, guests);
      }
    }
  }

  test('whatever happens in a day, numbers stay gapless, limits hold, and no alert is doubled or missed', async () => {
    const met = new Set();
    await fc.assert(
      fc.asyncProperty(days, steps => play(steps, met)),
      {seed: 20270306, numRuns: 8, unbiased: true, endOnFailure: true},
    );
    expect([...met].sort()).toEqual([
      'already_in_queue',
      'already_used',
      'cannot_cancel',
      'card_not_called',
      'invalid',
      'ok',
      'queue_closed',
      'queue_empty',
      'queue_full',
      'queue_moved',
      'too_many_cards',
      'valid',
      'wrong_booth',
    ]);
  });
});
