import {localize} from '@companion/core';
import {groupBy, sortBy} from 'lodash-es';
import {fromJson, toJson} from '../../db/columns';
import type {Row} from '../../db/tables';
import {idFor} from '../ids';
import {toLocalText} from '../read/columns';
import type {Context, Draft} from './context';

type Place = Omit<Row<'places'>, 'id' | 'position' | 'leadsTo'>;

const spot = ({hall, kind, x, y, w, h}: Place) =>
  [hall, kind, x, y, w, h].join();
const title = ({hall, kind, name}: Place) =>
  [hall, kind, localize(fromJson(name), 'en')].join();
const both = (place: Place) => `${spot(place)} ${title(place)}`;

/** Places have no key. A row is the stored place that it equals, else the one it renames, else the one it moves. */
function identify(places: Place[], stored: Row<'places'>[]) {
  const ids = new Map<Place, string>();
  const unmatched = new Set(sortBy(stored, 'position'));
  for (const likeness of [both, spot, title]) {
    const candidates = groupBy([...unmatched], likeness);
    for (const place of places.filter(each => !ids.has(each))) {
      const match = candidates[likeness(place)]?.shift();
      if (match) {
        ids.set(place, match.id);
        unmatched.delete(match);
      }
    }
  }
  const taken = new Set(stored.map(place => place.id));
  for (const place of places.filter(each => !ids.has(each))) {
    let id = idFor('places', both(place));
    while (taken.has(id)) {
      id = idFor('places', id);
    }
    taken.add(id);
    ids.set(place, id);
  }
  return ids;
}

export function draftPlaces({
  folder,
  stored,
  findings,
  refer,
}: Context): Draft<'places'>[] {
  const places = (folder.places?.entries ?? []).map(
    ({at, leads_to: door, ...entry}) => {
      const hall = refer('halls', entry.hall, at, 'hall');
      const leadsTo = door && refer('halls', door, at, 'leads_to');
      if (leadsTo === hall) {
        findings.problem(
          {...at, column: 'leads_to'},
          "is the door's own hall. Name the hall behind it.",
        );
      }
      if (!entry.name && entry.kind !== 'blocked') {
        findings.problem({...at, column: 'name'}, 'is empty.');
      }
      return {...entry, hall, leadsTo, name: toJson(toLocalText(entry.name))};
    },
  );
  const ids = identify(places, stored.places);
  return places.map(place => ({...place, id: ids.get(place)}));
}
