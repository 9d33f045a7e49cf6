import {localize} from '@companion/core';
import {round} from 'lodash-es';
import {counted} from '../import/findings';
import {proveFloors} from '../organiser/floorProof';
import {writeStarter} from '../organiser/starter';
import {UsageError} from '../usageError';

export async function init(dir: string) {
  await writeStarter(dir);
  console.log(
    `Wrote a starter event to ${dir}. Edit its files, then run check and import on it.`,
  );
}

export async function check(dir: string, {out}: {out: string}) {
  const {halls, hasEntrance} = await proveFloors(dir, out);
  for (const {hall, typicalBooth: booth, ...proof} of halls) {
    const metres = (...sides: number[]) =>
      `${sides.map(side => round(side * hall.metresPerPixel, 1)).join(' × ')} m`;
    console.log(
      `${localize(hall.name, 'en')} (${hall.code}): ${metres(hall.width, hall.height)}, ${counted(proof.boothCount, 'booth')}${booth ? `, typically ${metres(booth.w, booth.h)}` : ''}`,
    );
    for (const [what, items] of Object.entries({
      'Drawn to': [proof.file],
      'Off the image': proof.offImage,
      Unreachable: proof.unreachable,
      'Note, on top of another booth': proof.stacked,
    })) {
      if (items.length > 0) {
        console.log(`  ${what}: ${items.join(', ')}`);
      }
    }
  }
  if (!hasEntrance) {
    console.log(
      'Note: no place is an entrance, so routes have no starting point of their own.',
    );
  }
  const faulty = halls.flatMap(hall => [...hall.offImage, ...hall.unreachable]);
  if (faulty.length > 0) {
    throw new UsageError(
      `${counted(faulty.length, 'booth')} to mend. A route needs a gap of 0.5 m, and a door into each hall.`,
    );
  }
  console.log('Every booth is on its image and can be reached.');
}
