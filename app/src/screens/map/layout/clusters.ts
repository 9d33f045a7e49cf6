import type {Booth, Hall, Rect} from '@companion/core';
import meanBy from 'lodash/meanBy';
import Supercluster from 'supercluster';
import {middleOf, type Point} from '../../../ui';

/** Markers closer than this many screen points would cover each other. */
const RADIUS = 58;
/** Each coarser level doubles the radius. */
const FINEST = 5;
/** The floor is laid on the globe at the equator, small enough to count as flat. */
const DEGREES = 4;

export interface Cluster {
  at: Point;
  booths: Booth[];
}

/** Groups the booths' markers for one scale. An area that has more than `most` gets larger groups. */
export function clusterBooths(booths: Booth[], hall: Hall, scale: number) {
  const degreesPerPixel = DEGREES / Math.max(hall.width, hall.height);
  const onGlobe = ({x, y}: Point): [number, number] => [
    x * degreesPerPixel,
    y * degreesPerPixel,
  ];
  const index = new Supercluster<{booth: Booth}, object>({
    radius: RADIUS,
    maxZoom: FINEST,
    extent: ((360 / degreesPerPixel) * scale) / 2 ** FINEST,
  }).load(
    booths.map(booth => ({
      type: 'Feature',
      properties: {booth},
      geometry: {type: 'Point', coordinates: onGlobe(middleOf(booth))},
    })),
  );

  return function within(area: Rect, most: number, level = FINEST): Cluster[] {
    const corner = {x: area.x + area.w, y: area.y + area.h};
    const found = index.getClusters(
      [...onGlobe(area), ...onGlobe(corner)],
      level,
    );
    if (found.length > most && level > 0) {
      return within(area, most, level - 1);
    }
    return found.map(({properties}) => {
      const members =
        'cluster' in properties
          ? index
              .getLeaves(properties.cluster_id, Infinity)
              .map(leaf => leaf.properties.booth)
          : [properties.booth];
      const middles = members.map(middleOf);
      return {
        at: {x: meanBy(middles, 'x'), y: meanBy(middles, 'y')},
        booths: members,
      };
    });
  };
}
