import type {Catalogue, Hall} from '../contract/catalogue';
import {eachInSlices, type Sliced} from '../warming';
import {indexBoxes, type BoxIndex} from './boxIndex';
import {cutIntoCells, type Cell} from './cells';
import {CornerGraph, type Corner} from './corners';
import {toBox, type Box} from './geometry';

export type Floors = Pick<Catalogue, 'halls' | 'booths' | 'places'>;

/** One hall, ready to be walked. */
export interface Plan {
  hall: string;
  mmPerPixel: number;
  boothsIn: BoxIndex<Box>;
  blockedIn: BoxIndex<Box>;
  cellsIn: BoxIndex<Cell>;
  cornersIn: BoxIndex<Corner>;
  graph: CornerGraph;
}

export function* drawPlan(hall: Hall, floors: Floors): Sliced<Plan> {
  const mmPerPixel = hall.metresPerPixel * 1000;
  const blocked = floors.places
    .filter(place => place.hall === hall.code && place.kind === 'blocked')
    .map(place => toBox(place, mmPerPixel));
  const booths: Box[] = [];
  yield* eachInSlices(floors.booths, 1000, booth => {
    if (booth.hall === hall.code) {
      booths.push(toBox(booth, mmPerPixel));
    }
  });
  const floor = toBox({x: 0, y: 0, w: hall.width, h: hall.height}, mmPerPixel);
  const cells = yield* cutIntoCells(floor, booths.concat(blocked));
  const graph = new CornerGraph();
  yield* graph.findCorners(cells);
  return {
    hall: hall.code,
    mmPerPixel,
    boothsIn: yield* indexBoxes(booths),
    blockedIn: yield* indexBoxes(blocked),
    cellsIn: yield* indexBoxes(cells),
    cornersIn: yield* indexBoxes(graph.corners),
    graph,
  };
}
