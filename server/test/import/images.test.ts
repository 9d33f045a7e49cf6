import {readFile, stat, symlink} from 'node:fs/promises';
import {join} from 'node:path';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {mediaDir} from '../../src/catalogue/media';
import {
  csv,
  edited,
  EVENT,
  folderOf,
  IMAGES,
  picture,
  tryImport,
} from './folder';

const PNG = IMAGES['hall.png'];
const hallWith = image =>
  csv('code,name,image,metres_per_pixel', `H1,Hall,${image},0.05`);

test('a floor plan is served as drawn, from a path written on Windows', async () => {
  const {tables, dataDir} = await tryImport({
    'halls.csv': hallWith('plans\\ผัง 1.png'),
    'plans/ผัง 1.png': PNG,
  });
  expect(
    await readFile(join(mediaDir(dataDir), tables.halls[0].image)),
  ).toEqual(PNG);
});

test('a heavy scan of a floor plan is compressed for phones, at the same size', async () => {
  const scan = await sharp({
    create: {
      width: 900,
      height: 700,
      channels: 3,
      noise: {type: 'gaussian', mean: 240, sigma: 8},
    },
  })
    .png()
    .toBuffer();
  const {tables, dataDir} = await tryImport({
    'halls.csv': hallWith('scan.png'),
    'scan.png': scan,
  });
  const [hall] = tables.halls;
  const {size} = await stat(join(mediaDir(dataDir), hall.image));
  expect(hall).toMatchObject({width: 900, height: 700});
  expect(size).toBeLessThan(scan.length / 4);
});

test("a phone's photograph is turned upright, made smaller and stripped of its metadata", async () => {
  const {tables, dataDir} = await tryImport({
    ...EVENT,
    ...edited('artworks.csv', 'hall.png', 'photo.jpg'),
    'photo.jpg': picture(4000, 3000)
      .withExif({IFD0: {Artist: 'Nok'}})
      .withMetadata({orientation: 6})
      .jpeg()
      .toBuffer(),
  });
  const [artwork] = tables.artworks;
  const about = file => sharp(join(mediaDir(dataDir), file)).metadata();
  expect(artwork).toMatchObject({width: 1536, height: 2048});
  expect(await about(artwork.image)).toMatchObject({
    format: 'webp',
    width: 1536,
    height: 2048,
  });
  expect(await about(artwork.image)).not.toHaveProperty('exif');
  expect(await about(artwork.thumbnail)).toMatchObject({height: 540});
});

test.each([
  ['is not in the event folder', () => null],
  ['is damaged', () => 'words'],
  ['is damaged', () => ''],
  ['is damaged', () => PNG.subarray(0, PNG.length / 2)],
  [
    'is SVG. Save it as PNG',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  [
    'is 6000 × 4200 pixels. The limit is 25 megapixels',
    () => picture(6000, 4200).jpeg().toBuffer(),
  ],
  [
    'is 17000 × 100 pixels. The limit for a side is 16383',
    () => picture(17_000, 100).jpeg().toBuffer(),
  ],
])('a floor plan that %s is refused', async (message, content) => {
  const {problems} = await tryImport({
    'halls.csv': hallWith('plan.png'),
    'plan.png': content(),
  });
  expect(problems).toEqual([
    expect.stringContaining(
      `halls.csv, row 2, column image: "plan.png" ${message}`,
    ),
  ]);
});

test('an image outside the folder is refused, by relative path, absolute path or link', async () => {
  const elsewhere = join(await folderOf({'plan.png': PNG}), 'plan.png');
  for (const path of ['../plan.png', elsewhere, 'link.png']) {
    const dir = join(
      await folderOf({'plan.png': PNG, 'event/halls.csv': hallWith(path)}),
      'event',
    );
    await symlink(elsewhere, join(dir, 'link.png'));
    expect((await tryImport(dir)).problems).toEqual([
      expect.stringContaining('is outside the event folder'),
    ]);
  }
});
