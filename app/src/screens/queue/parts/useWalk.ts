import {walkMinutes} from '@companion/core';
import {useEffect, useState} from 'react';
import {selectRouteFinder} from '../../../../data/catalogue/indexes';
import {selectStart, selectWalk} from '../../../../data/floor/slice';
import {useAppSelector} from '../../../../store/hooks';
import {useText} from '../../../hooks/useText';
import {useSpotName} from '../../map/parts/spotNames';

/** The walk to a booth. Null if there is none, and until the floor has been prepared between frames. */
export function useWalk(boothId: string) {
  const {t} = useText();
  const nameOf = useSpotName();
  const findRoute = useAppSelector(selectRouteFinder);
  const [warmed, setWarmed] = useState<typeof findRoute>(null);

  useEffect(() => {
    let timer = setTimeout(function step() {
      if (!findRoute || findRoute.warm()) {
        setWarmed(() => findRoute);
      } else {
        timer = setTimeout(step, 1);
      }
    }, 1);
    return () => clearTimeout(timer);
  }, [findRoute]);

  const start = useAppSelector(selectStart);
  const metres = useAppSelector(state =>
    warmed === selectRouteFinder(state)
      ? selectWalk(state, boothId)?.metres
      : undefined,
  );
  if (!start || start.id === boothId || metres === undefined) {
    return null;
  }
  const minutes = walkMinutes(metres);
  return {minutes, words: t('card.walk', {minutes, start: nameOf(start)})};
}
