import {dot, oval, shape, stroke} from './kit';

// Each face is about 200 across, centred on the origin.

const INK = '#2A2233';
const CREAM = '#FFF6E9';
const BLUSH = '#F5A3A8';

const pair = (...parts: string[]) =>
  `${parts.join('')}<g transform="scale(-1 1)">${parts.join('')}</g>`;
const eyes = (x: number, y: number) =>
  pair(oval(x, y, 8, 10, INK), dot(x + 2, y - 4, 3, '#FFF'));
const nose = (y: number, colour = INK) =>
  shape(`M-8 ${y}H8L0 ${y + 8}`, colour);
const smile = (y: number) => pair(stroke(`M0 ${y}q2 12 17 8`, INK));
const cheeks = (x: number, y: number) => pair(oval(x, y, 12, 7, BLUSH));

const canine = (fur: string, earTip: number) => [
  pair(
    shape(`M18 -52L${earTip} -112L84 -18`, fur),
    shape(`M42 -50L${earTip - 3} -86L72 -36`, INK),
  ),
  shape('M-50 -58H50L84 -22L106 26L0 82L-106 26L-84 -22', fur),
  pair(shape('M106 26Q40 -4 16 40L0 66V82', CREAM)),
  eyes(38, -4),
  oval(0, 72, 13, 10, INK),
];

const ursine = (fur: string, ears: string, patches = '') => [
  pair(dot(64, -58, 30, ears)),
  oval(0, 4, 92, 80, fur),
  patches,
  oval(0, 36, 36, 29, CREAM),
  eyes(38, -4),
  nose(22),
  smile(34),
];

export const FACES = {
  fox: (fur: string) => canine(fur, 82),
  wolf: (fur: string) => [
    ...canine(fur, 62),
    pair(oval(30, -28, 10, 5, CREAM)),
  ],
  bear: (fur: string) => [...ursine(fur, fur), pair(dot(70, -64, 12, CREAM))],
  panda: (fur: string) => [
    ...ursine(
      fur,
      INK,
      pair(oval(40, -1, 22, 27, INK), dot(38, -4, 12, '#FFF')),
    ),
    cheeks(62, 36),
  ],
  cat: (fur: string) => [
    pair(
      shape('M22 -60L80 -100L86 -16', fur),
      shape('M48 -58L72 -78L74 -42', BLUSH),
    ),
    oval(0, 6, 94, 74, fur),
    shape('M0 -22Q14 24 46 44Q40 76 0 77Q-40 76 -46 44Q-14 24 0 -22', CREAM),
    eyes(40, 2),
    nose(26, BLUSH),
    smile(38),
    pair(stroke('M66 26l46 -8M66 38l44 8', INK)),
  ],
  tiger: (fur: string) => [
    pair(dot(66, -56, 27, fur), dot(68, -58, 13, INK)),
    oval(0, 6, 96, 76, fur),
    pair(
      shape('M0 -62L26 -57L0 -54', INK),
      shape('M0 -42L18 -38L0 -35', INK),
      shape('M92 -4L66 6L93 6', INK),
      shape('M90 24L66 28L86 34', INK),
      oval(18, 46, 28, 23, CREAM),
    ),
    eyes(38, -2),
    nose(24),
    smile(38),
  ],
  rabbit: (fur: string) => [
    pair(oval(36, -76, 22, 58, fur), oval(36, -78, 10, 42, BLUSH)),
    oval(0, 22, 80, 68, fur),
    eyes(32, 14),
    cheeks(52, 40),
    nose(32, BLUSH),
    smile(44),
  ],
  pig: (fur: string) => [
    pair(shape('M30 -64Q70 -98 100 -76Q100 -40 78 -22', '#E87F93')),
    oval(0, 6, 92, 78, fur),
    eyes(42, -8),
    oval(0, 30, 35, 25, '#E87F93'),
    pair(oval(12, 30, 5, 9, INK)),
  ],
  deer: (fur: string) => [
    pair(
      stroke('M26 -48Q34 -90 64 -120M38 -82L22 -112M48 -98L82 -96', CREAM, 10),
      shape('M50 -30Q80 -72 118 -52Q104 -8 56 -10', fur),
    ),
    shape('M0 -58Q76 -56 68 14Q50 86 0 88Q-50 86 -68 14Q-76 -56 0 -58', fur),
    pair(dot(14, -36, 5, CREAM), dot(30, -26, 4, CREAM)),
    oval(0, 62, 29, 26, CREAM),
    eyes(34, 8),
    oval(0, 54, 13, 9, INK),
  ],
  owl: (fur: string) => [
    pair(shape('M24 -62L92 -90L82 -20', fur)),
    oval(0, 6, 92, 80, fur),
    pair(
      dot(38, 0, 41, CREAM),
      dot(38, 0, 23, '#F4B73F'),
      dot(38, 0, 14, INK),
      dot(43, -6, 5, '#FFF'),
    ),
    shape('M0 16L12 32L0 56L-12 32', '#E8862E'),
  ],
  dragon: (fur: string) => [
    pair(
      shape('M26 -56Q44 -104 76 -118Q62 -80 60 -40', '#FFD983'),
      shape('M64 -34L116 -42L96 -14L114 6L70 22', '#F08A6C'),
    ),
    shape('M0 -92L16 -60H-16', '#F08A6C'),
    oval(0, -4, 78, 64, fur),
    oval(0, 46, 60, 40, CREAM),
    eyes(36, -12),
    pair(oval(18, 32, 5, 7, INK)),
    stroke('M-30 56Q0 74 30 56', INK),
  ],
  elephant: (fur: string) => [
    pair(oval(72, -12, 48, 62, fur), oval(78, -12, 30, 44, BLUSH)),
    oval(0, -10, 68, 66, fur),
    pair(stroke('M32 40q14 14 10 32', CREAM, 10)),
    stroke('M0 20V70Q2 100 32 94', fur, 34),
    eyes(30, -10),
    shape('M-24 -68H24L0 -38', '#F4B73F'),
  ],
};
