import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  createRouteFinder,
  mainEntrance,
  unreachableBooths,
  walkMinutes,
} from '../src';
import {generateFair} from './support/generatedFair';
import {seeded} from './support/random';
import {enters, keepsClear} from './support/walkChecks';

const seed = 20270306;

// Halls are 20 m square, at ten pixels to the metre.
const hall = (code, more) => ({
  code,
  width: 200,
  height: 200,
  metresPerPixel: 0.1,
  ...more,
});
const booth = (id, [x, y, w, h], more) => ({
  id,
  code: id,
  hall: 'A',
  x,
  y,
  w,
  h,
  ...more,
});
const place = (id, rect, more) =>
  booth(id, rect, {kind: 'entrance', name: {en: id}, leadsTo: null, ...more});
const wall = rect => place(`wall ${rect}`, rect, {kind: 'blocked'});
const mark = (id, x, y, more) => place(id, [x - 1, y - 1, 2, 2], more);
const door = (from, leadsTo, x, y, name = `To ${leadsTo}`) =>
  mark(`${from} ${x} ${y}`, x, y, {hall: from, leadsTo, name: {en: name}});
const floors = (items, halls = ['A', 'B', 'C'].map(code => hall(code))) => ({
  halls,
  booths: items.filter(item => !item.kind),
  places: items.filter(item => item.kind),
});
const walkOn = (items, halls) =>
  createRouteFinder(floors(items, halls))('from', 'to');
function warmed(find) {
  while (!find.warm());
  return find;
}
const hallsOf = walk => walk.legs.map(leg => leg.hall).join('');
const gap = (rect, {x, y}) =>
  Math.hypot(
    Math.max(rect.x - x, 0, x - rect.x - rect.w),
    Math.max(rect.y - y, 0, y - rect.y - rect.h),
  );

describe('in one hall', () => {
  const ends = [mark('from', 100, 20), mark('to', 100, 180)];

  test('open floor is crossed in a straight line', () => {
    expect(walkOn(ends)).toEqual({
      metres: 16,
      legs: [
        {
          hall: 'A',
          points: [
            {x: 100, y: 20},
            {x: 100, y: 180},
          ],
        },
      ],
    });
  });

  test.each([0, 0.37, 33.333])(
    'a gap of 0.5 m is used, and one of 0.49 m is not (%d)',
    shift => {
      const through = width =>
        walkOn([
          ...ends,
          wall([0, 90, 50 + shift, 5]),
          booth('b', [50 + shift + width, 90, 200, 5]),
        ]);
      expect(through(5).metres).toBeGreaterThan(16);
      expect(through(4.9)).toBeNull();
    },
  );

  test('a booth is not served through the partition behind it', () => {
    const table = booth('to', [90, 100, 20, 8]);
    const end = walkOn([
      ends[0],
      wall([40, 99.5, 120, 0.5]),
      booth('left', [70, 100, 20, 8]),
      table,
      booth('right', [110, 100, 20, 8]),
    ]).legs[0].points.at(-1);
    expect(end.x).toBe(100);
    expect(end.y).toBeCloseTo(114.5, 1);
  });

  test('a walk ends in the aisle, not in the nook between two tables', () => {
    const row = [
      wall([0, 100, 200, 10]),
      booth('next', [80, 86, 14, 14]),
      booth('to', [110, 86, 40, 14]),
    ];
    const end = walkOn([mark('from', 10, 70), ...row]).legs[0].points.at(-1);
    expect(end.x).toBe(130);
    expect(end.y).toBeLessThan(86);
  });

  test('a corner is passed at a distance where there is room', () => {
    const block = wall([0, 60, 120, 140]);
    const {points} = walkOn([mark('from', 10, 20), mark('to', 170, 190), block])
      .legs[0];
    expect(points).toHaveLength(3);
    expect(
      points
        .slice(1)
        .some((point, at) => enters(points[at], point, block, 4.5)),
    ).toBe(false);
  });

  test('a door drawn across a wall opens into the hall', () => {
    const items = [
      wall([0, 20, 200, 4]),
      place('from', [90, 5, 20, 20]),
      ends[1],
    ];
    expect(walkOn(items).legs[0].points[0].y).toBeGreaterThan(24);
  });

  test('a walk to where one stands has no length, and an unknown id has no walk', () => {
    const find = createRouteFinder(floors([booth('b', [50, 50, 20, 8])]));
    expect(find('b', 'b').metres).toBe(0);
    expect(find('b', 'gone')).toBeNull();
    expect(find('gone', 'b')).toBeNull();
  });
});

describe('between halls', () => {
  const from = mark('from', 10, 50);
  const to = mark('to', 100, 50, {hall: 'B'});

  test('each hall is measured at its own scale, over several doors', () => {
    const walk = walkOn(
      [
        from,
        door('A', 'B', 190, 50),
        door('B', 'A', 10, 50),
        door('B', 'C', 110, 50),
        door('C', 'B', 50, 50),
        {...to, hall: 'C'},
      ],
      [hall('A'), hall('B', {metresPerPixel: 0.5}), hall('C')],
    );
    expect(hallsOf(walk)).toBe('ABC');
    expect(walk.metres).toBe(18 + 50 + 5);
  });

  test('doors pair in their order, and the nearer pair is taken', () => {
    const doors = [180, 50].flatMap(y => [
      door('A', 'B', 190, y),
      door('B', 'A', 10, y),
    ]);
    expect(walkOn([from, to, ...doors]).metres).toBe(18 + 9);
  });

  test('doors with one name pair whatever their order', () => {
    const walk = walkOn([
      from,
      to,
      door('A', 'B', 190, 50, 'North'),
      door('A', 'B', 190, 180, 'South'),
      door('B', 'A', 10, 180, 'South'),
      door('B', 'A', 10, 50, 'North'),
    ]);
    expect(walk.metres).toBe(18 + 9);
  });

  test('with no door back, the entrance of the other hall serves, both ways', () => {
    const find = createRouteFinder(
      floors([
        from,
        door('A', 'B', 190, 50),
        mark('way in', 10, 50, {hall: 'B'}),
        to,
      ]),
    );
    expect(find('from', 'to').metres).toBe(27);
    expect(hallsOf(find('to', 'from'))).toBe('BA');
  });

  test('a walk leaves its hall only if a wall divides it', () => {
    const items = [
      from,
      mark('to', 10, 180),
      door('A', 'B', 20, 50),
      door('A', 'B', 20, 180),
      door('B', 'A', 10, 50),
      door('B', 'A', 10, 60),
    ];
    expect(hallsOf(walkOn(items))).toBe('A');
    expect(hallsOf(walkOn([...items, wall([0, 100, 200, 2])]))).toBe('ABA');
  });

  test('halls with no door between them have no walk', () => {
    expect(walkOn([from, to])).toBeNull();
  });
});

describe('unreachable booths', () => {
  const items = [
    booth('walled in', [170, 170, 10, 10]),
    wall([150, 150, 50, 2]),
    wall([150, 150, 2, 50]),
    booth('covered', [20, 120, 10, 10]),
    wall([10, 110, 30, 30]),
    booth('off the plan', [300, 50, 10, 10]),
    booth('no door', [50, 50, 10, 10], {hall: 'B'}),
    booth('fine', [50, 50, 10, 10]),
    booth('traced twice', [51, 51, 10, 10]),
  ];

  test.each([
    ['from the entrance', [mark('gate', 10, 10)]],
    ['without an entrance', []],
  ])('are listed %s', (_, gate) => {
    expect(
      unreachableBooths(floors([...items, ...gate])).map(({id}) => id),
    ).toEqual(['walled in', 'covered', 'off the plan', 'no door']);
  });
});

test('the main entrance is the first that is not a door between halls', () => {
  const inner = door('A', 'B', 5, 5);
  expect(mainEntrance({places: [inner, mark('gate', 9, 9)]}).id).toBe('gate');
  expect(mainEntrance({places: [inner]})).toBe(inner);
  expect(mainEntrance({places: [wall([0, 0, 1, 1])]})).toBeUndefined();
});

test('walking minutes are rounded up', () => {
  expect([0, 50, 51, 240].map(walkMinutes)).toEqual([1, 1, 2, 5]);
});

describe('a generated fair', () => {
  const fair = generateFair(seed);
  const find = warmed(createRouteFinder(fair));

  test('a clear walk leads from the entrance to the front of every booth', () => {
    const failed = fair.booths.filter(goal => {
      const walk = find(mainEntrance(fair).id, goal.id);
      return (
        !keepsClear(fair, walk) ||
        gap(goal, walk.legs.at(-1).points.at(-1)) > 50
      );
    });
    expect(failed).toEqual([]);
    expect(unreachableBooths(fair)).toEqual([]);
  });

  test('walks are as long at any stage of warming', () => {
    const {pick} = seeded(seed);
    for (const slices of [0, 3, 10, 50, Infinity]) {
      const other = createRouteFinder(fair);
      for (let done = 0; done < slices && !other.warm(); done++);
      const ids = [pick(fair.booths).id, pick(fair.booths).id];
      expect(other(...ids).metres).toBeCloseTo(find(...ids).metres);
    }
  });
});

/** The true shortest length in pixels, by trying every pair of corners. */
function shortestByForce(rects, from, to) {
  const margin = 2.49;
  const corners = rects
    .flatMap(({x, y, w, h}) =>
      [x - margin, x + w + margin].flatMap(cx =>
        [y - margin, y + h + margin].map(cy => ({x: cx, y: cy})),
      ),
    )
    .filter(({x, y}) => Math.min(x, y, 200 - x, 200 - y) >= margin);
  const open = [
    {...from, far: 0},
    ...[...corners, {...to, goal: true}].map(point => ({
      ...point,
      far: Infinity,
    })),
  ];
  for (;;) {
    const near = open.sort((a, b) => b.far - a.far || 0).pop();
    if (near.goal || near.far === Infinity) {
      return near.far;
    }
    for (const next of open) {
      if (!rects.some(rect => enters(near, next, rect, margin - 1e-6))) {
        next.far = Math.min(
          next.far,
          near.far + Math.hypot(near.x - next.x, near.y - next.y),
        );
      }
    }
  }
}

test.each([1, 5])(
  'among any obstacles on a %d px grid, a walk is clear and within 3% of the shortest',
  step => {
    const pixels = (min, max) =>
      fc.integer({min: min / step, max: max / step}).map(count => count * step);
    const rect = fc.tuple(
      pixels(-20, 200),
      pixels(-20, 200),
      pixels(5, 70),
      pixels(5, 70),
    );
    const point = fc.record({x: pixels(5, 195), y: pixels(5, 195)});
    const kind = fc.constantFrom({kind: 'desk'}, {kind: 'entrance'});
    fc.assert(
      fc.property(
        fc.array(rect, {maxLength: 24, size: 'max'}),
        point,
        point,
        kind,
        kind,
        (rects, from, to, fromKind, toKind) => {
          const walls = rects.map(wall);
          fc.pre(
            ![from, to].some(end =>
              walls.some(one => enters(end, end, one, 2.5)),
            ),
          );
          const items = [
            ...walls,
            mark('from', from.x, from.y, fromKind),
            mark('to', to.x, to.y, toKind),
          ];
          const walk = warmed(createRouteFinder(floors(items)))('from', 'to');
          const shortest = shortestByForce(walls, from, to) / 10;
          if (shortest === Infinity) {
            expect(walk).toBeNull();
          } else {
            expect(keepsClear(floors(items), walk)).toBe(true);
            expect(walk.metres).toBeGreaterThanOrEqual(shortest - 1e-6);
            expect(walk.metres).toBeLessThanOrEqual(shortest * 1.03 + 1e-6);
          }
        },
      ),
      {seed, numRuns: 400, unbiased: true},
    );
  },
);
