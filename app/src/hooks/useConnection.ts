import {useEffect} from 'react';
import {selectUserId} from '../../data/account/slice';
import {stayCurrent} from '../../data/connection/stayCurrent';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

let disconnect: (() => void) | undefined;

/**
 * Owns the socket, with a new one for each account. Unmounting leaves it open:
 * Android may close the screens while the queue's service runs on.
 */
export function useConnection() {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  useEffect(() => {
    disconnect?.();
    disconnect = dispatch(stayCurrent());
  }, [dispatch, userId]);
}
