import {shallowEqual} from 'react-redux';
import type {RootState} from '../../store';
import {toFailure} from '../../store/failure';
import {useAppSelector} from '../../store/hooks';
import {selectUser} from '../account/slice';
import {selectBooth} from '../catalogue/slice';
import {selectIsLive} from '../connection/slice';
import {useBoothConsoleQuery} from './api';
import './follow';
import {selectConsole, selectIsBehind} from './slice';

/** In a rush, one broadcast may cover a scan as well as many joins. */
const WHILE_BEHIND_MS = 3000;

/** The booths whose queues the user may run. */
export const selectStaffedBooths = (state: RootState): string[] =>
  selectUser(state)?.boothIds.filter(
    id => selectBooth(state, id)?.queueEnabled !== false,
  ) ?? [];

export const useStaffedBooths = () =>
  useAppSelector(selectStaffedBooths, shallowEqual);

/** A booth's queue as its staff see it, kept current for as long as it is shown. */
export function useConsole(boothId: string) {
  const isBehind = useAppSelector(state => selectIsBehind(state, boothId));
  const isLive = useAppSelector(selectIsLive);
  const source = useBoothConsoleQuery(
    {id: boothId},
    {
      pollingInterval: isBehind ? WHILE_BEHIND_MS : 0,
      selectFromResult: ({error}) => ({error}),
    },
  );
  return {
    queue: useAppSelector(state => selectConsole(state, boothId)),
    source,
    /** Why the called cards are out of date, although broadcasts get through. */
    stalled:
      isLive && isBehind && source.error ? toFailure(source.error) : null,
  };
}
