import {CIRCLES} from './circles';
import {inFive, nth, type Five, type Sheet} from './kit';

const EVENT_NAME = inFive('event_name', [
  'เทศกาลหางโคม',
  'Lantern Tails Fair',
  'ランタンテイルズ・フェア',
  '灯尾艺术节',
  '燈尾藝術節',
]);

export const days: Sheet = [
  {...EVENT_NAME, date: '2027-11-13', opens: '10:00', closes: '19:00'},
  {...EVENT_NAME, date: '2027-11-14', opens: '10:00', closes: '17:00'},
];

export const staff: Sheet = [
  {subject: 'booth-staff', booths: 'A-01|A-02', gate: 'no', prizes: 'no'},
  {subject: 'gate-staff', booths: '', gate: 'yes', prizes: 'yes'},
];

export const tickets: Sheet = [
  {code: 'LTF-7K4M-2XQD', type: 'Weekend Pass', subject: 'attendee'},
  {code: 'LTF-9HBT-5RWC', type: 'Day Pass', email: 'guest@example.com'},
];

const CHECKPOINTS: [key: string, hall: string, ...Five][] = [
  [
    'arch',
    'M',
    'ซุ้มโคมไฟ',
    'Lantern Arch',
    'ランタンアーチ',
    '灯笼拱门',
    '燈籠拱門',
  ],
  ['food', 'M', 'ศูนย์อาหาร', 'Food Court', 'フードコート', '美食区', '美食區'],
  [
    'wall',
    'M',
    'กำแพงวาดเล่น',
    'Doodle Wall',
    'らくがきウォール',
    '涂鸦墙',
    '塗鴉牆',
  ],
  ['stage', 'G', 'ข้างเวที', 'Stage Side', 'ステージ横', '舞台旁', '舞台旁'],
  [
    'photo',
    'G',
    'มุมถ่ายรูป',
    'Photo Corner',
    'フォトスポット',
    '拍照角',
    '拍照區',
  ],
  ['cafe', 'G', 'คาเฟ่', 'Café', 'カフェ', '咖啡厅', '咖啡廳'],
];

export const checkpoints: Sheet = CHECKPOINTS.map(([key, hall, ...name]) => ({
  key,
  hall,
  secret: `demo-${key}`,
  ...inFive('name', name),
}));

const PRIZES: [key: string, stamps: number, stock: number, ...Five][] = [
  [
    'stickers',
    2,
    300,
    'แผ่นสติกเกอร์',
    'Sticker sheet',
    'ステッカーシート',
    '贴纸',
    '貼紙',
  ],
  [
    'pin',
    4,
    100,
    'เข็มกลัดโคมไฟ',
    'Lantern pin',
    'ランタンのピンバッジ',
    '灯笼徽章',
    '燈籠徽章',
  ],
  [
    'tote',
    6,
    25,
    'กระเป๋าผ้าประจำงาน',
    'Festival tote bag',
    '限定トートバッグ',
    '限定帆布袋',
    '限定帆布袋',
  ],
];

export const prizes: Sheet = PRIZES.map(([key, stamps, stock, ...name]) => ({
  key,
  required_count: stamps,
  stock,
  ...inFive('name', name),
}));

/** In the order of `SPECIES`. */
const TITLES: Five[] = [
  ['จิ้งจอกใต้แสงจันทร์', 'Moonlit Fox', '月夜のキツネ', '月下狐', '月下狐'],
  [
    'ผู้พิทักษ์สายน้ำ',
    'Keeper of the River',
    '川の守り手',
    '河川守护者',
    '河川守護者',
  ],
  ['คำอธิษฐานแรก', 'First Wish', 'はじめての願い', '第一个愿望', '第一個願望'],
  [
    'หลังตลาดวาย',
    'After the Night Market',
    '夜市のあとで',
    '夜市散场',
    '夜市散場',
  ],
  ['คืนสีน้ำผึ้ง', 'Honey Evening', 'はちみつ色の夜', '蜜色夜晚', '蜜色夜晚'],
  ['โคมเก้าดวง', 'Nine Lanterns', '九つの灯り', '九盏灯', '九盞燈'],
  ['ลมเหนือ', 'North Wind', '北風', '北风', '北風'],
  ['ทางกลับบ้าน', 'The Way Home', '帰り道', '回家的路', '回家的路'],
  ['ลายพาดกลอน', 'Stripes at Dusk', '夕暮れの縞', '暮色虎纹', '暮色虎紋'],
  ['ยามราตรี', 'Night Watch', '夜の見張り', '守夜', '守夜'],
  ['เนินเขาเงียบสงบ', 'Quiet Hills', '静かな丘', '寂静山丘', '寂靜山丘'],
  [
    'ผู้มาเยือนจากแดนไกล',
    'A Guest from Afar',
    '遠くからのお客さま',
    '远方来客',
    '遠方來客',
  ],
];
const MEDIA = ['Screen print', 'Digital', 'Gouache', 'Risograph', 'Paper cut'];
const CANVASES = [
  [1000, 1300],
  [1400, 1000],
  [1100, 1100],
] as const;

export const ARTWORKS = TITLES.map((title, index) => {
  const key = `art${String(index + 1).padStart(2, '0')}`;
  const circle = nth(CIRCLES, index);
  return {
    species: circle.species,
    canvas: nth(CANVASES, index),
    row: {
      key,
      circle: circle.row.key,
      medium: nth(MEDIA, index),
      image: `artworks/${key}.webp`,
      ...inFive('title', title),
    },
  };
});

export const lots: Sheet = [
  ['art01', 1000, 100, '16:00'],
  ['art02', 2500, 250, '16:30'],
  ['art06', 500, 50, '17:00'],
  ['art08', 1500, 100, '17:30'],
].map(([artwork, price, increment, ends], index) => ({
  key: `lot${index + 1}`,
  artwork,
  start_price: price,
  increment,
  starts_at: '2027-11-13 11:00',
  ends_at: `2027-11-13 ${ends}`,
}));
