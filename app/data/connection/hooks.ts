import {useCallback, useEffect, useReducer} from 'react';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {catchUp} from './catchUp';

/** The server's time. Renders again at each interval, or never for null. */
export function useNow(everyMs: number | null): number {
  const clockOffset = useAppSelector(state => state.connection.clockOffset);
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = everyMs === null ? undefined : setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return Date.now() + clockOffset;
}

/** The loading state of all that the phone keeps, in the shape of a query's. */
export function useCatchUp() {
  const dispatch = useAppDispatch();
  return {
    error: useAppSelector(state => state.connection.failure),
    refetch: useCallback(() => dispatch(catchUp()), [dispatch]),
  };
}
