import type {Catalogue, Place} from '../contract/catalogue';
import {LOCALES} from '../language';

const isEntrance = (place: Place) => place.kind === 'entrance';

export const isDoorway = (place: Place): boolean =>
  isEntrance(place) || Boolean(place.leadsTo);

/** Where routes start until someone says where they are: the first entrance from outside. */
export const mainEntrance = ({
  places,
}: Pick<Catalogue, 'places'>): Place | undefined =>
  places.find(place => isEntrance(place) && !place.leadsTo) ??
  places.find(isEntrance);

const namesakes = (door: Place, doors: Place[]) =>
  doors.filter(({name}) =>
    LOCALES.some(locale => name[locale] && name[locale] === door.name[locale]),
  );

/** The door on the far side with this one's name, if no other door has it. */
function namesake(door: Place, near: Place[], far: Place[]) {
  const found = namesakes(door, far);
  return found.length === 1 && namesakes(door, near).length === 1
    ? found[0]
    : undefined;
}

function otherSide(door: Place, places: Place[]): Place | undefined {
  const beyond = places.filter(place => place.hall === door.leadsTo);
  const far = beyond.filter(place => place.leadsTo === door.hall);
  const near = places.filter(
    place => place.hall === door.hall && place.leadsTo === door.leadsTo,
  );
  const nearLeft = near.filter(one => !namesake(one, near, far));
  const farLeft = far.filter(one => !namesake(one, far, near));
  return (
    namesake(door, near, far) ??
    farLeft[nearLeft.indexOf(door)] ??
    far[far.length - 1] ??
    mainEntrance({places: beyond})
  );
}

export interface Passage {
  door: Place;
  beyond: Place;
}

/** Every way from one hall into another. Doors work in both directions. */
export function passagesOf(places: Place[]): Passage[] {
  const passages = new Map<string, Passage>();
  for (const door of places) {
    const isDoor = door.leadsTo && door.leadsTo !== door.hall;
    const beyond = isDoor && otherSide(door, places);
    if (beyond) {
      passages.set(`${door.id} ${beyond.id}`, {door, beyond});
      passages.set(`${beyond.id} ${door.id}`, {door: beyond, beyond: door});
    }
  }
  return [...passages.values()];
}
