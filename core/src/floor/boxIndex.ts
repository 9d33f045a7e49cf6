import Flatbush from 'flatbush';
import {eachInSlices, type Sliced} from '../warming';
import {overlap, type Box} from './geometry';

/** Gives the items that reach into an area. */
export type BoxIndex<Item> = (area: Box) => Item[];

export function* indexBoxes<Item extends Box>(
  items: Item[],
): Sliced<BoxIndex<Item>> {
  if (!items.length) {
    return () => [];
  }
  const tree = new Flatbush(items.length);
  yield* eachInSlices(items, 2000, box =>
    tree.add(box.left, box.top, box.right, box.bottom),
  );
  tree.finish();
  yield;
  return area =>
    tree
      .search(area.left, area.top, area.right, area.bottom)
      .map(at => items[at]!)
      .filter(item => overlap(item, area));
}
