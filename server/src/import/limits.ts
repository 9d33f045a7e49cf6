import {Unreadable} from './findings';

const MB = 1024 * 1024;

/** docs/event-folder.md states these. */
export const LIMITS = {
  tableBytes: 20 * MB,
  unpackedBytes: 100 * MB,
  rows: 100_000,
  /** The header must be among this many first rows. */
  headerRow: 20,
  keyLength: 64,
  lineLength: 200,
  paragraphLength: 5000,
  listLength: 50,
  imageBytes: 40 * MB,
  imagePixels: 100_000_000,
  /** Android refuses to draw a larger bitmap. */
  floorPixels: 25_000_000,
  /** WebP's longest. */
  floorSide: 16_383,
};

export function demandSize(bytes: number, limit: number, verb = 'is') {
  if (bytes > limit) {
    throw new Unreadable(
      `${verb} ${Math.ceil(bytes / MB)} MB. The limit is ${limit / MB} MB.`,
    );
  }
}
