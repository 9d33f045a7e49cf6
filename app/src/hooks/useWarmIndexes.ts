import {useEffect} from 'react';
import {
  selectCircleSearch,
  selectRouteFinder,
} from '../../data/catalogue/indexes';
import {useAppSelector} from '../../store/hooks';

const AFTER_FIRST_SCREEN_MS = 300;

/** Builds the search and route indexes a slice at a time, between taps. */
export function useWarmIndexes() {
  const search = useAppSelector(selectCircleSearch);
  const findRoute = useAppSelector(selectRouteFinder);
  useEffect(() => {
    let timer = setTimeout(function step() {
      if (search && findRoute && !(search.warm() && findRoute.warm())) {
        timer = setTimeout(step, 1);
      }
    }, AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [search, findRoute]);
}
