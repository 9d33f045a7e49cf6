import {range} from 'lodash-es';
import {
  dice,
  dot,
  faint,
  nth,
  oval,
  placed,
  shape,
  stroke,
  svg,
  type Dice,
} from './kit';
import type {Species} from './species';

const SKIES = [
  ['#27306B', '#7A4FA3', '#FFD983'],
  ['#0F5563', '#2FA39A', '#FFE6A8'],
  ['#7C2A52', '#DE6A6A', '#FFD9B0'],
  ['#1D4E9E', '#5FB0E8', '#FFF1C2'],
  ['#27503B', '#78A85A', '#F7EFB2'],
  ['#4A2C78', '#D46FA8', '#FFDDE6'],
  ['#1B2440', '#44639B', '#BFE3FF'],
] as const;

const sparkle = (colour: string) =>
  shape('M0 -12Q1 -1 12 0Q1 1 0 12Q-1 1 -12 0Q-1 -1 0 -12', colour);

const MOTIFS = [
  sparkle,
  (colour: string) => stroke('M-18 6q9 -18 18 0t18 0', colour, 5),
  (colour: string) => shape('M0 -13L13 0L0 13L-13 0', colour),
  (colour: string) => shape('M-12 12Q-12 -12 12 -12Q12 12 -12 12', colour),
  (colour: string) =>
    oval(0, 7, 11, 9, colour) +
    [-13, -5, 5, 13].map(x => dot(x, Math.abs(x) - 16, 4.5, colour)).join(''),
];

const sky = (top: string, bottom: string) =>
  `<linearGradient id="sky" x2="0.2" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient><rect width="100%" height="100%" fill="url(#sky)"/>`;

const lantern = (glow: string) =>
  faint(0.18, dot(0, 0, 44, glow)) +
  shape('M-18 -20Q0 -34 18 -20L12 22H-12', glow) +
  oval(0, 22, 11, 4, '#F08A3C');

function portrait({face, furs}: Species, {pick}: Dice, scarf: string) {
  const fur = pick(furs);
  return [
    oval(0, 200, 92, 150, fur),
    faint(0.14, oval(0, 200, 92, 150, '#2A2233')),
    shape('M-62 62H62L54 96L0 140L-54 96', scarf),
    ...face(fur),
  ].join('');
}

/** The face is in the middle, where thumbnails and narrow screens crop to. */
export function banner(index: number, species: Species) {
  const luck = dice(`banner ${index}`);
  const [top, bottom, glow] = nth(SKIES, index);
  const motif = luck.pick(MOTIFS)(glow);
  const pattern = range(7).flatMap(row =>
    range(9).map(column =>
      placed(column * 112 + (row % 2) * 56, row * 92 + 20, 1.2, 0, motif),
    ),
  );
  return svg(
    900,
    600,
    sky(top, bottom),
    faint(0.16, pattern.join('')),
    faint(0.16, dot(450, 320, 270, glow)),
    faint(0.22, dot(450, 320, 215, glow)),
    placed(
      450,
      325,
      1.5,
      luck.between(-8, 8),
      portrait(species, luck, luck.pick(SKIES)[0]),
    ),
  );
}

/** A portrait under a sky of floating lanterns. */
export function artwork(
  index: number,
  species: Species,
  width: number,
  height: number,
) {
  const luck = dice(`artwork ${index}`);
  const {between, pick} = luck;
  const [top, bottom, glow] = nth(SKIES, index);
  const scatter = (count: number, part: string) =>
    range(count).map(() =>
      placed(
        between(0, width),
        between(0, Math.round(height * 0.62)),
        between(4, 14) / 10,
        between(-9, 9),
        part,
      ),
    );
  const hills = [0.66, 0.75, 0.85].map(level =>
    faint(
      0.45,
      shape(
        `M0 ${height * level}q${width / 4} ${between(-150, 150)} ${width / 2} 0t${width / 2} 0V${height}H0`,
        top,
      ),
    ),
  );
  const scale = height / 470;
  return svg(
    width,
    height,
    sky(top, bottom),
    faint(0.5, scatter(26, sparkle(glow)).join('')),
    faint(0.9, dot(width * pick([0.2, 0.8]), height * 0.2, height / 10, glow)),
    ...scatter(13, lantern(glow)),
    ...hills,
    placed(
      width / 2,
      height - 175 * scale,
      scale,
      between(-7, 7),
      portrait(species, luck, pick(SKIES)[0]),
    ),
  );
}
