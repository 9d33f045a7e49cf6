import {allOf} from '../../store/allOf';
import {useAppSelector} from '../../store/hooks';
import {selectUserId} from '../account/slice';
import {useMyRallyQuery, useRallyQuery} from './api';
import {selectRally} from './slice';

export function useRally() {
  const isVisitor = useAppSelector(selectUserId) === undefined;
  const course = useRallyQuery();
  const progress = useMyRallyQuery(undefined, {skip: isVisitor});
  return {
    isVisitor,
    rally: useAppSelector(selectRally),
    source: isVisitor ? course : allOf(course, progress),
  };
}
