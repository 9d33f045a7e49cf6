import {existsSync} from 'node:fs';
import {readFile, realpath, stat, writeFile} from 'node:fs/promises';
import {isAbsolute, join, relative, resolve, sep} from 'node:path';
import {Readable} from 'node:stream';
import {groupBy, uniq} from 'lodash-es';
import type {Folder} from './files';
import {blame, quote, Unreadable, type Findings, type Spot} from './findings';
import {demandSize, LIMITS} from './limits';
import type {ImageUse} from './renditions';

const AT_ONCE = 6;

export interface Picture {
  image: string;
  thumbnail: string;
  width: number;
  height: number;
}

/** Each row's picture, by the row's `at`. */
export type Pictures = Map<Spot, Picture>;

interface Dirs {
  event: string;
  media: string;
  /** Where new files wait until the import is accepted. */
  staging: string;
}

function demandInside(dir: string, path: string) {
  const way = relative(dir, path);
  if (isAbsolute(way) || way.split(sep)[0] === '..') {
    throw new Unreadable('is outside the event folder. Copy it in.');
  }
}

async function readInside(dir: string, written: string) {
  demandInside(dir, resolve(dir, written));
  const path = await realpath(resolve(dir, written)).catch(
    blame('is not in the event folder. Capitals and the extension must match.'),
  );
  demandInside(dir, path);
  const about = await stat(path);
  if (!about.isFile()) {
    throw new Unreadable('is not a file.');
  }
  demandSize(about.size, LIMITS.imageBytes);
  return readFile(path);
}

const damaged = blame('is damaged, or is not a PNG, JPEG or WebP image.');

async function stagePicture(
  dirs: Dirs,
  path: string,
  use: ImageUse,
): Promise<Picture> {
  const {renditionsOf} = await import('./renditions');
  const source = await readInside(await realpath(dirs.event), path);
  const {image, thumbnail, ...size} = await renditionsOf(source, use).catch(
    damaged,
  );
  for (const {file, make} of uniq([image, thumbnail])) {
    if (!existsSync(join(dirs.media, file))) {
      await writeFile(join(dirs.staging, file), await make().catch(damaged));
    }
  }
  return {image: image.file, thumbnail: thumbnail.file, ...size};
}

const mention = (
  at: Spot,
  column: string,
  use: ImageUse,
  path?: string | null,
) => (path ? [{at, column, use, path}] : []);

const mentionsIn = ({halls, circles, artworks}: Folder) =>
  [
    halls?.entries.map(({at, image}) => mention(at, 'image', 'floor', image)),
    circles?.entries.map(({at, banner}) =>
      mention(at, 'banner', 'banner', banner),
    ),
    artworks?.entries.map(({at, image}) =>
      mention(at, 'image', 'artwork', image),
    ),
  ].flatMap((mentions = []) => mentions.flat());

/** Checks every image that the folder names, and stages those that the media folder lacks. */
export async function stagePictures(
  folder: Folder,
  dirs: Dirs,
  findings: Findings,
  onProgress: (step: string, done: number, total: number) => void,
): Promise<Pictures> {
  const pictures: Pictures = new Map();
  const images = Object.values(
    groupBy(mentionsIn(folder), ({use, path}) => `${use} ${path}`),
  );
  let done = 0;

  async function stage(mentions: (typeof images)[number]) {
    let staged: Promise<Picture> | undefined;
    for (const {at, column, path, use} of mentions) {
      try {
        pictures.set(at, await (staged ??= stagePicture(dirs, path, use)));
      } catch (error) {
        findings.caught({...at, column}, error, `${quote(path)} `);
      }
    }
    onProgress('Preparing images', ++done, images.length);
  }
  await Readable.from(images).forEach(stage, {concurrency: AT_ONCE});
  return pictures;
}
