import type {Booth, Place} from '../contract/catalogue';
import {eachInSlices, prepare, type Sliced, type Warmable} from '../warming';
import type {Spot} from './cells';
import {passagesOf, type Passage} from './doors';
import {drawPlan, type Floors, type Plan} from './plan';
import {spotsAt} from './spots';

/** A booth or place, as somewhere to walk to. */
export interface Stop {
  id: string;
  plan: Plan;
  spots: Spot[];
}

export interface Venue extends Warmable {
  /** The same object for the same id. */
  stop(id: string): Stop | undefined;
  /** The doors that can be walked to from a stop, each with its other side. */
  waysOut(from: Stop): {door: Stop; beyond: Stop}[];
}

/** Whether a walk joins two stops without leaving their hall. */
export const shareFloor = (a: Stop, b: Stop): boolean =>
  a.plan === b.plan &&
  a.spots.some(one =>
    b.spots.some(other => one.cell.region === other.cell.region),
  );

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
  }

  function stop(id: string): Stop | undefined {
    const item = directory.get().get(id);
    const plan = item && plans.get(item.hall)?.get();
    if (plan && !stops.has(id)) {
      stops.set(id, {id, plan, spots: spotsAt(plan, item)});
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
          door && shareFloor(from, door) && stop(passage.beyond.id);
        return beyond ? {door, beyond} : [];
      });
  }

  return {stop, waysOut, warm: prepare(warmUp()).warm};
}
