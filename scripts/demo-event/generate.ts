// Writes demo-event/. Run it with `npx tsx scripts/demo-event/generate.ts`.
import {mkdir, writeFile} from 'node:fs/promises';
import {stringify} from 'csv-stringify/sync';
import {uniq} from 'lodash-es';
import sharp, {type WebpOptions} from 'sharp';
import {CIRCLES} from './circles';
import {FLOORS, type Floor} from './floor';
import {floorImage} from './floorImage';
import {dice, inFive, type Sheet} from './kit';
import {artwork, banner} from './pictures';
import {
  ARTWORKS,
  checkpoints,
  days,
  lots,
  prizes,
  staff,
  tickets,
} from './programme';

const FOLDER = new URL('../../demo-event/', import.meta.url);
const QUEUES =
  'A-01 A-02 A-03 A-04 A-08 B-01 B-10 C-05 C-12 D-07 E-03 F-11 G-02 H-06 J-04 K-08'.split(
    ' ',
  );

async function save(path: string, content: string | Buffer) {
  const file = new URL(path, FOLDER);
  await mkdir(new URL('.', file), {recursive: true});
  await writeFile(file, content);
}

const draw = async (path: string, drawing: string, options: WebpOptions) =>
  save(
    path,
    await sharp(Buffer.from(drawing)).removeAlpha().webp(options).toBuffer(),
  );

const planOf = ({code}: Floor) => `floors/${code.toLowerCase()}.webp`;

const sheets: Record<string, Sheet> = {
  days,
  halls: FLOORS.map(floor => ({
    code: floor.code,
    image: planOf(floor),
    metres_per_pixel: 0.04,
    ...inFive('name', floor.name),
  })),
  booths: FLOORS.flatMap(floor =>
    floor.booths.map(({code, ...rect}) => ({
      code,
      hall: floor.code,
      ...rect,
      ...(QUEUES.includes(code)
        ? {queue: 'yes', avg_service_min: dice(code).pick([1.5, 2, 3])}
        : {queue: 'no'}),
    })),
  ),
  places: FLOORS.flatMap(floor =>
    floor.places.map(({name = [], leadsTo, ...place}) => ({
      hall: floor.code,
      ...place,
      leads_to: leadsTo,
      ...inFive('name', name),
    })),
  ),
  circles: CIRCLES.map(({row}) => row),
  staff,
  tickets,
  checkpoints,
  prizes,
  artworks: ARTWORKS.map(({row}) => row),
  lots,
};

await Promise.all([
  ...Object.entries(sheets).map(([name, rows]) =>
    save(
      `${name}.csv`,
      stringify(rows, {header: true, columns: uniq(rows.flatMap(Object.keys))}),
    ),
  ),
  ...FLOORS.map(floor =>
    draw(planOf(floor), floorImage(floor), {lossless: true}),
  ),
  ...CIRCLES.map(({row, species}, index) =>
    draw(row.banner, banner(index, species), {quality: 80}),
  ),
  ...ARTWORKS.map(({row, species, canvas: [width, height]}, index) =>
    draw(row.image, artwork(index, species, width, height), {quality: 85}),
  ),
]);
