import {mkdir, readFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import {mainEntrance, unreachableBooths, type Booth} from '@companion/core';
import {difference, sortBy} from 'lodash-es';
import {readCatalogue} from '../catalogue/catalogue';
import {mediaDir} from '../catalogue/media';
import {importEvent} from '../import/importEvent';
import {isOffImage} from '../import/plan/review';
import {UsageError} from '../usageError';
import {proofImage} from './proofImage';
import {withScratchDir} from './scratch';
import {withBackend} from './storage';

const shared = (
  from: number,
  length: number,
  otherFrom: number,
  otherLength: number,
) =>
  Math.max(
    0,
    Math.min(from + length, otherFrom + otherLength) -
      Math.max(from, otherFrom),
  );

/** Traced neighbours overlap a little. A row that was copied and not moved overlaps by most of a booth. */
const liesOn = (a: Booth, b: Booth) =>
  a !== b &&
  shared(a.x, a.w, b.x, b.w) * shared(a.y, a.h, b.y, b.h) > 0.75 * a.w * a.h;

const codes = (booths: Booth[]) => booths.map(({code}) => code);

/** Draws each hall as phones would get it, and names its faulty booths. It touches no stored event. */
export const proveFloors = (dir: string, outDir: string) =>
  withScratchDir(tmpdir(), async dataDir => {
    const catalogue = await withBackend(
      {dataDir, databaseUrl: ':memory:'},
      async backend => {
        await importEvent(backend, {
          dir,
          dataDir,
          only: ['halls', 'booths', 'places'],
        });
        return readCatalogue(backend.db);
      },
    );
    if (catalogue.halls.length === 0) {
      throw new UsageError(`${dir} has no halls to check.`);
    }
    const cutOff = unreachableBooths(catalogue);
    await mkdir(outDir, {recursive: true});

    const halls = catalogue.halls.map(async (hall, index) => {
      const isHere = (item: {hall: string}) => item.hall === hall.code;
      const booths = catalogue.booths.filter(isHere);
      const offImage = booths.filter(booth => isOffImage(booth, hall));
      const unreachable = difference(cutOff.filter(isHere), offImage);
      const file = join(
        outDir,
        `${index + 1}-${hall.code.replace(/[^\p{L}\p{M}\p{N}]/gu, '-')}.png`,
      );
      await proofImage(
        await readFile(join(mediaDir(dataDir), basename(hall.imageUrl))),
        {
          hall,
          booths,
          places: catalogue.places.filter(isHere),
          faulty: new Set([...offImage, ...unreachable]),
        },
      ).toFile(file);
      return {
        hall,
        file,
        boothCount: booths.length,
        typicalBooth: sortBy(booths, ({w, h}) => w * h)[booths.length >> 1],
        offImage: codes(offImage),
        unreachable: codes(unreachable),
        stacked: codes(
          booths.filter(booth => booths.some(other => liesOn(booth, other))),
        ),
      };
    });
    return {
      halls: await Promise.all(halls),
      hasEntrance: Boolean(mainEntrance(catalogue)),
    };
  });
