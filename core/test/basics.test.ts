import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  boothLink,
  comingNumbers,
  eventDate,
  eventInstant,
  eventTime,
  localize,
  parseBoothLink,
  parseRallyCode,
  peopleAhead,
  queueLength,
  rallyCode,
  statusAt,
} from '../src';

const seed = 20270306;

test('a missing text falls back to English, then Thai, never the other Chinese', () => {
  expect(localize({'zh-Hans': '龙', en: 'Dragon', th: 'มังกร'}, 'zh-Hant')).toBe(
    'Dragon',
  );
  expect(localize({'zh-Hans': '龙', en: '', th: 'มังกร'}, 'zh-Hant')).toBe(
    'มังกร',
  );
});

test("event times are Bangkok's", () => {
  expect(eventTime('2027-03-06T03:00:00Z')).toBe('10:00');
  expect(eventDate('2027-03-06T17:00:00Z')).toBe('2027-03-07');
  expect(eventInstant('2027-03-06', '10:00')).toBe(
    Date.parse('2027-03-06T03:00:00Z'),
  );
});

describe('a place in the queue', () => {
  const line = {
    nowServing: 10,
    lastIssued: 21,
    gaps: [11, 12, 13, 14, 15, 16, 17, 18],
  };

  test('leaves out cancelled numbers', () => {
    expect(peopleAhead(line, 20)).toBe(1);
    expect(queueLength(line)).toBe(3);
    expect(comingNumbers(line, 2)).toEqual([19, 20]);
  });

  test('lapses ten minutes after the call', () => {
    const card = {status: 'called', calledAt: '2027-03-06T03:00:00.000Z'};
    expect(statusAt(card, Date.parse('2027-03-06T03:09:59Z'))).toBe('called');
    expect(statusAt(card, Date.parse('2027-03-06T03:10:00Z'))).toBe('noshow');
  });
});

describe('QR texts', () => {
  test('read back as they were written', () => {
    fc.assert(
      fc.property(
        fc.string({unit: 'grapheme', minLength: 1}),
        fc.uuid({version: 5}),
        fc.base64String({minLength: 4}),
        (code, checkpointId, secret) => {
          expect(parseBoothLink(boothLink(code))).toBe(code);
          expect(parseRallyCode(rallyCode({checkpointId, secret}))).toEqual({
            checkpointId,
            secret,
          });
        },
      ),
      {seed},
    );
  });

  test('that are malformed are refused without throwing', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary', maxLength: 4000}), junk => {
        expect(parseBoothLink(`${boothLink('')}%zz${junk}`)).toBeNull();
        expect(parseRallyCode(`RALLY:${junk}`)).toBeNull();
      }),
      {seed},
    );
  });
});
