import type {PlaceKind, Rect} from '@companion/core';
import {range} from 'lodash-es';
import type {Five} from './kit';

/** The floor ends this far inside the image. */
export const MARGIN = 40;
const DEPTH = 56;
const BACKSTAGE = 16;

type Stall = Rect & {code: string};
export type Spot = Rect & {kind: PlaceKind; name?: Five; leadsTo?: string};

export interface Floor {
  code: string;
  name: Five;
  width: number;
  height: number;
  booths: Stall[];
  places: Spot[];
  /** The carpeted aisles, as an SVG path. */
  carpet: string;
}

const NAMES = {
  entrance: ['ทางเข้าหลัก', 'Main entrance', '正面入口', '主入口', '主入口'],
  exit: ['ทางออก', 'Exit', '出口', '出口', '出口'],
  toilet: ['ห้องน้ำ', 'Toilets', 'トイレ', '洗手间', '洗手間'],
  desk: ['จุดประชาสัมพันธ์', 'Event desk', '総合案内', '服务台', '服務台'],
  'first-aid': ['จุดปฐมพยาบาล', 'First aid', '救護室', '急救站', '急救站'],
  food: ['ศูนย์อาหาร', 'Food court', 'フードコート', '美食区', '美食區'],
  stage: ['เวที', 'Stage', 'ステージ', '舞台', '舞台'],
  blocked: undefined,
  prizes: ['จุดรับรางวัล', 'Prize desk', '景品交換所', '兑奖处', '兌獎處'],
  cafe: ['คาเฟ่', 'Café', 'カフェ', '咖啡厅', '咖啡廳'],
  north: ['ประตูทิศเหนือ', 'North door', '北連絡口', '北门', '北門'],
  south: ['ประตูทิศใต้', 'South door', '南連絡口', '南门', '南門'],
} satisfies Record<string, Five | undefined>;

const spot = (
  kind: PlaceKind,
  [x, y, w, h]: [number, number, number, number],
  name: Five | undefined = NAMES[kind],
): Spot => ({kind, name, x, y, w, h});

const doors = (x: number, leadsTo: string) =>
  [
    spot('entrance', [x, 380, 40, 90], NAMES.north),
    spot('entrance', [x, 840, 40, 90], NAMES.south),
  ].map(door => ({...door, leadsTo}));

const outside = (width: number, height: number) => [
  spot('blocked', [0, 0, width, MARGIN]),
  spot('blocked', [0, height - MARGIN, width, MARGIN]),
  spot('blocked', [0, 0, MARGIN, height]),
  spot('blocked', [width - MARGIN, 0, MARGIN, height]),
];

const row = (letter: string, count: number, rect: (index: number) => Rect) =>
  range(count).map(index => ({
    code: `${letter}-${String(index + 1).padStart(2, '0')}`,
    ...rect(index),
  }));

const MARKET_ROWS = {A: 778, B: 706, C: 548, D: 476, E: 318, F: 246};
const GALLERY_ROWS = {G: 210, H: 282, J: 490, K: 562};

const market: Floor = {
  code: 'M',
  name: ['ฮอลล์ตลาด', 'Market Hall', 'マーケットホール', '市集馆', '市集館'],
  width: 1500,
  height: 1100,
  carpet: 'M750 1030V190M110 885H1430M110 425H1430',
  booths: Object.entries(MARKET_ROWS).flatMap(([letter, y]) =>
    row(letter, 14, index => ({
      x: 190 + index * 70 + (index < 7 ? 0 : 140),
      y,
      w: 70,
      h: DEPTH,
    })),
  ),
  places: [
    spot('entrance', [670, 1020, 160, 40]),
    spot('exit', [40, 840, 40, 90]),
    spot('desk', [400, 980, 190, 80]),
    spot('first-aid', [1290, 970, 170, 90]),
    spot('toilet', [40, 40, 220, 100]),
    spot('food', [900, 40, 560, 110]),
    ...doors(1420, 'G'),
    ...[MARKET_ROWS.B, MARKET_ROWS.D, MARKET_ROWS.F].flatMap(y =>
      [190, 820].map(x => spot('blocked', [x, y + DEPTH, 490, BACKSTAGE])),
    ),
    ...outside(1500, 1100),
  ],
};

const gallery: Floor = {
  code: 'G',
  name: ['ฮอลล์แกลเลอรี', 'Gallery Hall', 'ギャラリーホール', '画廊馆', '畫廊館'],
  width: 1100,
  height: 1100,
  carpet: 'M70 425H790M70 885H790M414 130V1030',
  booths: Object.entries(GALLERY_ROWS).flatMap(([letter, x]) =>
    row(letter, 9, index => ({
      x,
      y: 195 + index * 60 + (index < 3 ? 0 : 100),
      w: DEPTH,
      h: 60,
    })),
  ),
  places: [
    ...doors(40, 'M'),
    spot('stage', [880, 260, 180, 330]),
    spot('desk', [900, 830, 160, 110], NAMES.prizes),
    spot('food', [700, 40, 360, 110], NAMES.cafe),
    spot('toilet', [40, 970, 200, 90]),
    spot('exit', [364, 1020, 100, 40]),
    spot('blocked', [880, 260, 180, 330]),
    ...[GALLERY_ROWS.G, GALLERY_ROWS.J].flatMap(x => [
      spot('blocked', [x + DEPTH, 195, BACKSTAGE, 180]),
      spot('blocked', [x + DEPTH, 475, BACKSTAGE, 360]),
    ]),
    ...outside(1100, 1100),
  ],
};

export const FLOORS = [market, gallery];
