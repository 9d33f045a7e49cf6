import {useState} from 'react';
import {
  positionSet,
  selectStart,
  selectWalk,
} from '../../../../data/floor/slice';
import {selectSpot, type Spot} from '../../../../data/floor/spots';
import {useAppSelector, useAppStore} from '../../../../store/hooks';

/** What the map was last asked to show. Each new object moves the camera. */
export type Aim =
  | {on: 'hall' | 'nothing'; hall?: string}
  | {on: 'spot'; spot: Spot; scale?: number}
  /** One hall's part of the route. */
  | {on: 'step'; step: number};

interface Plan {
  aim: Aim;
  selectedId?: string;
  /** Where the user set out for. It outlasts a look at a booth on the way. */
  goalId?: string;
  unknownCode?: string;
}

export interface BoothLink {
  code: string;
  boothId: string | undefined;
}

const planFor = (spot: Spot): Plan => ({
  aim: {on: 'spot', spot},
  selectedId: spot.id,
  goalId: spot.id,
});

/** Where the user is, what they have picked, the way there and which hall shows. */
export function useJourney(link: BoothLink | undefined) {
  const store = useAppStore();
  function opening(): Plan {
    const booth = selectSpot(store.getState(), link?.boothId);
    return booth
      ? planFor(booth)
      : {aim: {on: 'hall'}, unknownCode: link?.code};
  }
  const [plan, setPlan] = useState(opening);
  const [followed, setFollowed] = useState(link);
  if (link !== followed) {
    setFollowed(link);
    setPlan(opening());
  }

  const {aim, selectedId, goalId, unknownCode} = plan;
  const start = useAppSelector(selectStart);
  const selected = useAppSelector(state => selectSpot(state, selectedId));
  const walk = useAppSelector(state =>
    selectedId === start?.id ? null : selectWalk(state, selectedId),
  );

  const halls = walk?.legs.map(leg => leg.hall) ?? [];
  const aimedAt =
    aim.on === 'step'
      ? halls[aim.step]
      : aim.on === 'spot'
        ? aim.spot.hall
        : aim.hall;
  const hall = aimedAt ?? start?.hall;
  const isGuiding = aim.on === 'step' && aimedAt !== undefined;
  const deselect = () => setPlan({aim: {on: 'nothing', hall}});

  return {
    aim,
    start,
    selected,
    walk,
    hall,
    isGuiding,
    unknownCode,
    /** Which of the walk's legs is in the hall that shows, or -1. */
    step: isGuiding ? aim.step : halls.lastIndexOf(hall ?? ''),

    goTo: (spot: Spot) => setPlan(planFor(spot)),
    look: (spot: Spot, scale?: number) =>
      setPlan({aim: {on: 'spot', spot, scale}, selectedId: spot.id, goalId}),
    follow: (step: number) =>
      setPlan({aim: {on: 'step', step}, selectedId, goalId: selectedId}),
    showHall: (code: string) =>
      setPlan({...plan, aim: {on: 'hall', hall: code}}),
    deselect,
    /** From the route to its goal's sheet, and from there to the bare map. */
    stepBack: () =>
      isGuiding && selected ? setPlan(planFor(selected)) : deselect(),

    /** "I'm here", or with null the entrance. A journey under way goes on from there. */
    standAt(id: string | null) {
      store.dispatch(positionSet(id));
      const spot = selectStart(store.getState());
      const onward = [selectedId, goalId].find(to => to && to !== spot?.id);
      if (onward) {
        setPlan({
          aim: {on: 'step', step: 0},
          selectedId: onward,
          goalId: onward,
        });
      } else if (spot) {
        setPlan({aim: {on: 'spot', spot}, selectedId});
      }
    },
  };
}

export type Journey = ReturnType<typeof useJourney>;
