import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {catalogueSchema} from '@companion/core';
import {sumBy, uniq} from 'lodash-es';
import sharp from 'sharp';

const TIMEOUT_MS = 120_000;
const SOURCE_FILE = 'source.txt';

async function download(url: string): Promise<Buffer> {
  try {
    const response = await fetch(url, {
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`status ${response.status}`);
    }
    return Buffer.from(await response.arrayBuffer());
  } catch (error) {
    const {message, cause} = error as Error & {cause?: NodeJS.ErrnoException};
    throw new Error(`Could not fetch ${url}: ${cause?.code ?? message}`);
  }
}

async function downloadCatalogue(apiUrl: string) {
  const body = await download(`${apiUrl}/api/catalogue`);
  try {
    return catalogueSchema.parse(JSON.parse(body.toString()));
  } catch {
    throw new Error(
      `${apiUrl} did not answer with a catalogue. Check APP_API_URL.`,
    );
  }
}

async function downloadImage(apiUrl: string, path: string) {
  const bytes = await download(apiUrl + path);
  await sharp(bytes)
    .metadata()
    .catch(() => {
      throw new Error(`${apiUrl + path} is not an image`);
    });
  return {path, name: basename(path), bytes};
}

/** Writes the module that app/src/device/bundledEvent.ts reads. A failed download leaves the last one. */
export async function bundleEvent(apiUrl: string, folder: string) {
  const catalogue = await downloadCatalogue(apiUrl);
  if (catalogue.halls.length === 0) {
    throw new Error(`${apiUrl} has no halls. Import the event first.`);
  }
  const images = await Promise.all(
    uniq(catalogue.halls.map(hall => hall.imageUrl)).map(path =>
      downloadImage(apiUrl, path),
    ),
  );
  const index = [
    `exports.catalogue = () => require('./catalogue.json');`,
    'exports.images = {',
    ...images.map(
      ({path, name}) =>
        `  ${JSON.stringify(path)}: require(${JSON.stringify(`./${name}`)}),`,
    ),
    '};',
  ];
  const files = [
    ...images,
    {name: 'catalogue.json', bytes: Buffer.from(JSON.stringify(catalogue))},
    {name: 'index.js', bytes: Buffer.from(index.join('\n'))},
    {name: SOURCE_FILE, bytes: Buffer.from(apiUrl)},
  ];

  await rm(folder, {recursive: true, force: true});
  await mkdir(folder);
  for (const {name, bytes} of files) {
    await writeFile(join(folder, name), bytes);
  }
  return {catalogue, size: sumBy(files, file => file.bytes.length)};
}

/** The address of the server that the folder was filled from. */
export const bundledFrom = (folder: string): Promise<string | null> =>
  readFile(join(folder, SOURCE_FILE), 'utf8').catch(() => null);
