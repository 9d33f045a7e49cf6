import {
  changeFavourite,
  selectFavourites,
} from '../../../../data/favourites/slice';
import {useAppDispatch, useAppSelector} from '../../../../store/hooks';
import {useAction} from '../../../hooks/useAction';

export function useFavourite(id: string) {
  const dispatch = useAppDispatch();
  const on = useAppSelector(state => selectFavourites(state).has(id));
  const {run} = useAction(
    (change: Parameters<typeof changeFavourite>[0]) => ({
      unwrap: () => dispatch(changeFavourite(change)),
    }),
    {overlapping: true},
  );
  return {on, toggle: () => run({id, on: !on})};
}
