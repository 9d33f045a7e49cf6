import type {Booth, Place} from '../contract/catalogue';
import {eachInSlices, prepare, type Sliced, type Warmable} from '../warming';
import {isDoorway, passagesOf, type Passage} from './doors';
import {drawPlan, type Floors} from './plan';
import {Stop} from './stop';

export interface Venue extends Warmable {
  /** The same object for the same id. */
  stop(id: string): Stop | undefined;
  /** The doors that can be walked to from a stop, each with its other side. */
  waysOut(from: Stop): {door: Stop; beyond: Stop}[];
}

/** Each hall's plan is drawn when it is first needed, or by `warm`. */
export function openVenue(floors: Floors): Venue {
  const plans = new Map(
    floors.halls.map(hall => [hall.code, prepare(drawPlan(hall, floors))]),
  );
  const directory = prepare(listById());
  const stops = new Map<string, Stop>();
  let passages: Passage[] | undefined;

  function* listById(): Sliced<Map<string, Booth | Place>> {
    const byId = new Map<string, Booth | Place>();
    const all = [...floors.booths, ...floors.places];
    yield* eachInSlices(all, 2000, item => byId.set(item.id, item));
    return byId;
  }

  function* warmUp(): Sliced<void> {
    yield* directory.slices();
    for (const plan of plans.values()) {
      yield* (yield* plan.slices()).graph.link();
    }
    // Most walks start at an entrance or pass a door.
    for (const {id} of floors.places.filter(isDoorway)) {
      yield* stop(id)?.learnWays() ?? [];
    }
  }

  function stop(id: string): Stop | undefined {
    const item = directory.get().get(id);
    const plan = item && plans.get(item.hall)?.get();
    if (plan && !stops.has(id)) {
      stops.set(id, new Stop(plan, item));
    }
    return stops.get(id);
  }

  function waysOut(from: Stop) {
    passages ??= passagesOf(floors.places);
    return passages
      .filter(passage => passage.door.hall === from.plan.hall)
      .flatMap(passage => {
        const door = stop(passage.door.id);
        const beyond =
          door && from.sharesFloorWith(door) && stop(passage.beyond.id);
        return beyond ? {door, beyond} : [];
      });
  }

  return {stop, waysOut, warm: prepare(warmUp()).warm};
}
