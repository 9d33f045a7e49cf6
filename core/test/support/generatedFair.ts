import type {Booth, Catalogue, Circle, Place, Rect} from '../../src';
import {seeded, type Random} from './random';

const NAME_PARTS = [
  [
    'Misty ,Brûlée ,Pocket ,Niño ,Thunder ,Lazy ',
    'Jackal ,Gecko ,Heron ,Stoat ,Tapir ',
    'Press,Crafts,Atelier,Goods,Club',
  ],
  [
    'แมว,หมู,หมี,ค้างคาว,นกฮูก,จระเข้',
    'น้อย,ขี้อ้อน,สายรุ้ง,น้ำตาล,ยิ้ม',
    'ทำมือ,การช่าง,วาดรูป, Shop,บ้านสวน',
  ],
  [
    'こもれび,まんまる,ゆうやけ,ほしぞら,ぽかぽか',
    'キツネ,タヌキ,パンダ,うさぎ,ドラゴン',
    '工房,サークル,商店,図書館,堂',
  ],
  [
    '星空,飛天,快乐,綠野,东风',
    '龍,龙,貓,鲸鱼,獅子',
    '書屋,画室,小舖,乐园,藝社',
  ],
].map(parts => parts.map(part => part.split(',')));
const TAGS = [
  'Prints',
  'Badges',
  'Fursuit parts',
  'สติกเกอร์',
  'コミック',
  '畫冊',
];

// In pixels, at 50 to the metre.
const TABLE = {w: 90, h: 40};
const SELLERS = 60;
const AISLE = 130;
const ISLANDS = {across: 3, down: 10, tables: 10};
const ISLAND = {w: ISLANDS.tables * TABLE.w, h: 2 * TABLE.h + SELLERS};
const WIDTH = ISLANDS.across * (ISLAND.w + AISLE) + AISLE;
const HEIGHT = ISLANDS.down * (ISLAND.h + AISLE) + AISLE;

function place(
  hall: string,
  kind: Place['kind'],
  rect: Rect,
  leadsTo: string | null = null,
): Place {
  return {
    id: `${hall} ${rect.x} ${rect.y}`,
    hall,
    kind,
    name: {en: kind},
    leadsTo,
    ...rect,
  };
}

/** Islands of back-to-back tables, each table a few pixels out of line, as on a traced plan. */
function furnish(hall: string, firstRow: string, random: Random) {
  const booths: Booth[] = [];
  const places: Place[] = [];
  const traced = (value: number) => value + random.below(7) - 3;
  for (let down = 0; down < ISLANDS.down; down++) {
    const row = String.fromCharCode(firstRow.charCodeAt(0) + down);
    const y = AISLE + down * (ISLAND.h + AISLE);
    let number = 0;
    for (let across = 0; across < ISLANDS.across; across++) {
      const x = AISLE + across * (ISLAND.w + AISLE);
      places.push(
        place(hall, 'blocked', {x, y: y + TABLE.h, w: ISLAND.w, h: SELLERS}),
      );
      for (let table = 0; table < 2 * ISLANDS.tables; table++) {
        const code = `${row}-${`${++number}`.padStart(2, '0')}`;
        booths.push({
          id: code,
          code,
          hall,
          x: traced(x + (table >> 1) * TABLE.w),
          y: traced(y + (table % 2) * (TABLE.h + SELLERS)),
          ...TABLE,
          queueEnabled: false,
        });
      }
    }
  }
  return {booths, places};
}

function circleAt(booth: Booth, random: Random): Circle {
  return {
    id: `circle ${booth.id}`,
    name: random.pick(NAME_PARTS).map(random.pick).join(''),
    reading: null,
    description: {},
    bannerUrl: null,
    thumbnailUrl: null,
    tags: [random.pick(TAGS)],
    socialLinks: [],
    boothIds: [booth.id],
  };
}

/** Two halls joined by two doors, with 1,200 booths and as many Circles. */
export function generateFair(seed: number): Catalogue {
  const random = seeded(seed);
  const west = furnish('W', 'A', random);
  const east = furnish('E', 'K', random);
  const booths = [...west.booths, ...east.booths];
  const doors = [HEIGHT / 4, (3 * HEIGHT) / 4].flatMap(y => [
    place('W', 'exit', {x: WIDTH - 20, y, w: 20, h: 120}, 'E'),
    place('E', 'exit', {x: 0, y, w: 20, h: 120}, 'W'),
  ]);
  return {
    version: `${seed}`,
    eventName: {en: 'Generated fair'},
    days: [],
    halls: ['W', 'E'].map(code => ({
      code,
      name: {en: code},
      imageUrl: '',
      width: WIDTH,
      height: HEIGHT,
      metresPerPixel: 0.02,
    })),
    booths,
    places: [
      place('W', 'entrance', {x: 0, y: HEIGHT / 2, w: 20, h: 200}),
      ...doors,
      ...west.places,
      ...east.places,
    ],
    circles: booths.map(booth => circleAt(booth, random)),
  };
}
