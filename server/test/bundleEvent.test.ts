import {mkdir, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {runInNewContext} from 'node:vm';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {bundledFrom, bundleEvent} from '../../scripts/native/bundledEvent';
import {importEvent} from '../src/import/importEvent';
import {useVenue} from './support/venue';

const venue = useVenue();
const inData = (...path) => join(venue.settings.dataDir, ...path);
const bundle = (url = venue.server.url) => bundleEvent(url, inData('bundle'));

async function importFloor(background) {
  await mkdir(inData('event'), {recursive: true});
  await writeFile(
    inData('event/halls.csv'),
    'code,name,image,metres_per_pixel\nA,Hall A,a.png,0.1\n',
  );
  await sharp({
    create: {width: 200, height: 100, channels: 3, background},
  }).toFile(inData('event/a.png'));
  await importEvent(venue.server.backend, {
    dir: inData('event'),
    dataDir: inData(),
  });
}

test('an empty server, or some other server, is refused by name', async () => {
  await expect(bundle()).rejects.toThrow('Import the event first');
  await expect(bundle(venue.provider.oidc.issuer)).rejects.toThrow(
    '/api/catalogue: status 404',
  );
  expect(await bundledFrom(inData('bundle'))).toBeNull();
});

test("the module gives the server's catalogue and its present floor alone", async () => {
  await importFloor('red');
  await bundle();
  await importFloor('blue');
  await bundle();

  const exports = {};
  runInNewContext(await readFile(inData('bundle/index.js'), 'utf8'), {
    exports,
    require: file => readFile(inData('bundle', file)),
  });
  const catalogue = await venue.visitor().catalogue();
  expect(JSON.parse(await exports.catalogue())).toEqual(catalogue);
  const pixels = await sharp(await exports.images[catalogue.halls[0].imageUrl])
    .raw()
    .toBuffer();
  expect([...pixels.subarray(0, 3)]).toEqual([0, 0, 255]);
  expect(await readdir(inData('bundle'))).toHaveLength(4);
  expect(await bundledFrom(inData('bundle'))).toBe(venue.server.url);
});

test('a failed download leaves the last bundle', async () => {
  await importFloor('green');
  const {catalogue} = await bundle();
  const floor = basename(catalogue.halls[0].imageUrl);
  await rm(inData('media', floor));
  await expect(bundle()).rejects.toThrow(`${floor}: status 404`);
  expect(await readdir(inData('bundle'))).toContain(floor);
});
