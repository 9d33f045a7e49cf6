import {createHash} from 'node:crypto';
import sharp, {type ResizeOptions} from 'sharp';
import {Unreadable} from './findings';
import {LIMITS} from './limits';

export type ImageUse = 'floor' | 'banner' | 'artwork';

/** A file for the media folder, named after its source and size, so that it is made only once. */
interface Rendition {
  file: string;
  make(): Promise<Buffer>;
}

const FORMATS = ['png', 'jpeg', 'webp', 'gif'];
/** Up to these sizes, a file is not worth compressing again. */
const LIGHT_BYTES = {floor: 1_000_000, banner: 200_000, artwork: 200_000};

const within = (side: number): ResizeOptions => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});

const SIZES = {
  banner: {side: 1200, thumbnail: {width: 216, height: 216}},
  artwork: {side: 2048, thumbnail: within(540)},
};

/** Encoding again turns a photograph upright and drops its metadata, such as where it was taken. */
export async function renditionsOf(source: Buffer, use: ImageUse) {
  const open = () =>
    sharp(source, {autoOrient: true, failOn: 'error', limitInputPixels: false});
  const {
    format,
    exif,
    xmp,
    autoOrient: {width, height},
  } = await open().metadata();
  if (!FORMATS.includes(format)) {
    throw new Unreadable(
      `is ${format.toUpperCase()}. Save it as PNG, JPEG or WebP.`,
    );
  }
  const maxPixels = use === 'floor' ? LIMITS.floorPixels : LIMITS.imagePixels;
  if (width * height > maxPixels) {
    throw new Unreadable(
      `is ${width} × ${height} pixels. The limit is ${maxPixels / 1e6} megapixels.`,
    );
  }
  if (use === 'floor' && Math.max(width, height) > LIMITS.floorSide) {
    throw new Unreadable(
      `is ${width} × ${height} pixels. The limit for a side is ${LIMITS.floorSide}.`,
    );
  }

  const digest = createHash('sha256').update(source);
  const nameOf = (size?: ResizeOptions) =>
    digest
      .copy()
      .update(JSON.stringify(size ?? ''))
      .digest('hex')
      .slice(0, 32);
  const webp = (size?: ResizeOptions): Rendition => ({
    file: `${nameOf(size)}.webp`,
    make: () =>
      (size ? open().resize(size) : open())
        .webp({quality: 85, effort: 2})
        .toBuffer(),
  });

  const asGiven: Rendition = {
    file: `${nameOf()}.${format}`,
    // Decoding it shows that it is whole.
    make: () =>
      open()
        .resize(8)
        .raw()
        .toBuffer()
        .then(() => source),
  };
  const lean = !exif && !xmp && source.length < LIGHT_BYTES[use];

  if (use === 'floor') {
    const image = lean && /png|webp/.test(format) ? asGiven : webp();
    return {image, thumbnail: image, width, height};
  }
  const {side, thumbnail} = SIZES[use];
  const shrink = Math.min(1, side / Math.max(width, height));
  return {
    image:
      lean && format === 'webp' && shrink === 1 ? asGiven : webp(within(side)),
    thumbnail: webp(thumbnail),
    width: Math.max(1, Math.round(width * shrink)),
    height: Math.max(1, Math.round(height * shrink)),
  };
}
