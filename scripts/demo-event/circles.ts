import {range} from 'lodash-es';
import {FLOORS} from './floor';
import {dice, inFive, nth, type Five} from './kit';
import {SPECIES} from './species';

/** By language. `*` stands for the animal. */
const NAME_PATTERNS = [
  ['บ้าน*', '*ขี้เซา', '*จอมซน', '*ใต้แสงจันทร์', 'สตูดิโอ*', '*ชาเย็น', '*นักวาด'],
  [
    'Paper *',
    '* & Thimble',
    'Midnight * Press',
    'Inky *',
    'Café *',
    'Monsoon *',
    'Velvet * Works',
  ],
  ['*工房', '星くず*', '*日和', 'おひるね*', '*の本棚', 'もふもふ*堂', '*ラボ'],
  ['*画室', '云朵*', '*杂货铺', '贪睡*', '*与茶', '纸上*', '*邮局'],
  ['*繪本屋', '夜市*', '*文創', '山嵐*', '*實驗室', '燈籠*', '*手作舖'],
];

const CRAFTS: [tags: string, wares: Five][] = [
  [
    'Prints|Illustration',
    [
      'ภาพพิมพ์และโปสการ์ดลาย*',
      '* prints and postcards.',
      '*のアートプリントとポストカード。',
      '*主题版画与明信片。',
      '*主題版畫與明信片。',
    ],
  ],
  [
    'Comics|Zines',
    [
      'การ์ตูนออริจินัลที่มี*เป็นตัวเอก',
      '* adventures, in comics of our own.',
      '*が主人公のオリジナル漫画。',
      '以*为主角的原创漫画。',
      '以*為主角的原創漫畫。',
    ],
  ],
  [
    'Plush|Handmade',
    [
      'ตุ๊กตา*เย็บมือทุกตัว',
      '* plushies, each sewn by hand.',
      'ひとつずつ手縫いした*のぬいぐるみ。',
      '手工缝制的*玩偶。',
      '手工縫製的*玩偶。',
    ],
  ],
  [
    'Pins|Stickers',
    [
      'เข็มกลัดและสติกเกอร์ลาย*',
      '* enamel pins and stickers.',
      '*のピンバッジとステッカー。',
      '*珐琅徽章与贴纸。',
      '*琺瑯徽章與貼紙。',
    ],
  ],
  [
    'Fursuits|Handmade',
    [
      'หู หาง และหัวเฟอร์สูท*',
      '* ears, tails and fursuit heads.',
      '*の耳、しっぽ、着ぐるみヘッド。',
      '*耳朵、尾巴与兽装头套。',
      '*耳朵、尾巴與獸裝頭套。',
    ],
  ],
  [
    'Ceramics|Handmade',
    [
      'แก้วและจานเซรามิกวาดลาย*',
      '* mugs and dishes from our own kiln.',
      '自家窯で焼いた*のマグカップと小皿。',
      '自家窑烧制的*杯盘。',
      '自家窯燒製的*杯盤。',
    ],
  ],
  [
    'Commissions|Badges',
    [
      'รับวาดป้ายชื่อและภาพตัวละคร ถนัด*เป็นพิเศษ',
      '* badges, and portraits of your character.',
      '*のネームバッジとキャラクターの似顔絵。',
      '*名牌与角色头像委托。',
      '*名牌與角色頭像委託。',
    ],
  ],
];

const OFFERS: Five[] = [
  [
    'มีผลงานใหม่วางขายที่งานนี้เป็นที่แรก',
    'Our new work goes on sale here first.',
    '新作はこの会場で先行販売します。',
    '新作在本次展会首发。',
    '新作在本次展會首賣。',
  ],
  [
    'รุ่นโคมไฟมีเพียงวันละ 50 ชิ้น',
    'The lantern edition is limited to 50 a day.',
    'ランタン限定版は各日50点限りです。',
    '灯笼限定款每日限量50件。',
    '燈籠限定款每日限量50件。',
  ],
  [
    'ซื้อชิ้นใดก็ได้ รับภาพสเก็ตช์เล็ก ๆ ฟรี',
    'Every purchase comes with a small sketch.',
    'お買い上げの方にミニスケッチを差し上げます。',
    '购买任意商品即赠小幅速写。',
    '購買任一商品即贈小幅速寫。',
  ],
  [
    'ออกบูธครั้งแรก แวะมาทักทายกันได้',
    'This is our first show, so come and say hello.',
    '初参加です。お気軽にお立ち寄りください。',
    '首次参展，欢迎来打个招呼。',
    '首次參展，歡迎來打聲招呼。',
  ],
];

/** The first Circles, in the order of `SPECIES`. Their names show what search can match. */
const HEADLINERS = [
  {name: '月夜のキツネ工房', reading: 'つきよのきつねこうぼう'},
  {name: '青龍畫坊'},
  {name: 'Crème Bunny Atelier'},
  {name: 'หมูน้อย'},
  {name: 'หมีน้อย'},
  {name: 'แมวส้มสตูดิโอ'},
];

const WIDE = ['A-08', 'A-09'];
const SHARED = 'B-01';

const pitches = FLOORS.flatMap(({booths}) => booths)
  .filter(({code}) => code !== WIDE[1])
  .flatMap(({code}) =>
    code === SHARED ? [code, code] : code === WIDE[0] ? WIDE.join('|') : code,
  );

export const CIRCLES = pitches.map((booths, index) => {
  const key = `c${String(index + 1).padStart(3, '0')}`;
  const {pick} = dice(key);
  const species = nth(SPECIES, index);
  const about = (text: string, language: number) =>
    text.replace('*', nth(species.names, language));
  const [tags, wares] = pick(CRAFTS);
  const offer = pick(OFFERS);
  const description = range(5).map(language =>
    [about(nth(wares, language), language), nth(offer, language)].join(
      language < 2 ? ' ' : '',
    ),
  );
  return {
    species,
    row: {
      key,
      // Twelve animals, five languages and seven patterns repeat only after 420 Circles.
      name: about(nth(nth(NAME_PATTERNS, index), index), index),
      reading: '',
      ...HEADLINERS[index],
      booths,
      tags,
      banner: `banners/${key}.webp`,
      links: `https://example.com/${key}${pick(['', `|https://shop.example.com/${key}`])}`,
      ...inFive('description', description),
    },
  };
});
