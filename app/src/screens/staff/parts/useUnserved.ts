import {statusAt, type BoothConsole} from '@companion/core';
import partition from 'lodash/partition';
import {useNow} from '../../../../data/connection/hooks';

/** Called cards and no-shows by the server's clock, the latest number first. */
export function useUnserved(queue: BoothConsole | undefined) {
  const now = useNow(queue?.called.length ? 1000 : null);
  const [called, noShows] = partition(
    [...(queue?.called ?? []), ...(queue?.noShows ?? [])].sort(
      (a, b) => b.number - a.number,
    ),
    card => statusAt(card, now) === 'called',
  );
  return {called, noShows};
}
