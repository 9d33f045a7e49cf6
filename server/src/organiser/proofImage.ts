import type {Booth, Hall, Place, Rect} from '@companion/core';
import {clamp, escape, meanBy} from 'lodash-es';
import sharp from 'sharp';

const LEGIBLE_BOOTH_PIXELS = 36;
const MAX_PIXELS = 25_000_000;
const COLOURS = {
  sound: '#2F5FCC',
  faulty: '#D01818',
  place: '#2E7D32',
  blocked: '#555555',
};

const box = (
  {x, y, w, h}: Rect,
  colour: string,
  fill = colour,
  opacity = 0.3,
) =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" stroke="${colour}" fill="${fill}" fill-opacity="${opacity}"/>`;

function label({x, y, w, h}: Rect, text: string) {
  const upright = h > 1.5 * w;
  const [along, across] = upright ? [h, w] : [w, h];
  const size = Math.min(across * 0.6, (along * 1.4) / text.length);
  return `<text transform="translate(${x + w / 2} ${y + h / 2}) rotate(${upright ? -90 : 0})" y="${size * 0.36}" font-size="${size}">${escape(text)}</text>`;
}

const drawPlace = (place: Place) =>
  place.kind === 'blocked'
    ? box(place, COLOURS.blocked)
    : box(place, COLOURS.place) +
      label(place, place.leadsTo ? `to ${place.leadsTo}` : place.kind);

interface Proof {
  hall: Hall;
  booths: Booth[];
  places: Place[];
  faulty: Set<Booth>;
}

/** The floor image under its rectangles, enlarged until small booths' codes can be read. */
export function proofImage(
  floor: Buffer,
  {hall, booths, places, faulty}: Proof,
) {
  const zoom = clamp(
    LEGIBLE_BOOTH_PIXELS / meanBy(booths, ({w, h}) => Math.max(w, h)) || 1,
    1,
    Math.sqrt(MAX_PIXELS / (hall.width * hall.height)),
  );
  const [width, height] = [hall.width, hall.height].map(side =>
    Math.round(side * zoom),
  );
  const drawing = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${hall.width} ${hall.height}" stroke-width="${2 / zoom}" font-family="sans-serif" text-anchor="middle">`,
    ...places.map(drawPlace),
    ...booths.map(booth =>
      faulty.has(booth)
        ? box(booth, COLOURS.faulty)
        : box(booth, COLOURS.sound, 'white', 0.6),
    ),
    ...booths.map(booth => label(booth, booth.code)),
    '</svg>',
  ];
  return sharp(floor)
    .flatten({background: 'white'})
    .resize(width, height, {fit: 'fill', kernel: 'nearest'})
    .composite([{input: Buffer.from(drawing.join(''))}]);
}
