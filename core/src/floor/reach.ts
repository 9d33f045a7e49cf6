import type {Booth} from '../contract/catalogue';
import {mainEntrance} from './doors';
import type {Floors} from './plan';
import {openVenue, type Venue} from './venue';

function cutOffFrom(venue: Venue, startId: string, booths: Booth[]): Booth[] {
  const start = venue.stop(startId);
  const arrivals = new Set(start && [start]);
  arrivals.forEach(arrival =>
    venue.waysOut(arrival).forEach(({beyond}) => arrivals.add(beyond)),
  );
  const reached = [...arrivals];
  return booths.filter(({id}) => {
    const booth = venue.stop(id);
    return !booth || !reached.some(arrival => arrival.sharesFloorWith(booth));
  });
}

/** The booths with no route from the main entrance or, without one, from the bulk of the others. */
export function unreachableBooths(catalogue: Floors): Booth[] {
  const {booths} = catalogue;
  const venue = openVenue(catalogue);
  const entrance = mainEntrance(catalogue);
  if (entrance) {
    return cutOffFrom(venue, entrance.id, booths);
  }
  let fewest = booths;
  let untried = booths.filter(({id}) => venue.stop(id)?.spots.length);
  while (untried.length > booths.length - fewest.length) {
    const cutOff = new Set(cutOffFrom(venue, untried[0]!.id, booths));
    untried = untried.filter(booth => cutOff.has(booth));
    if (cutOff.size < fewest.length) {
      fewest = [...cutOff];
    }
  }
  return fewest;
}
