import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {shallowEqual} from 'react-redux';
import {isDue} from '../../data/alerts/due';
import {dismissToastsTo} from '../../data/alerts/raise';
import {selectIsLive} from '../../data/connection/slice';
import {useMarkReadMutation} from '../../data/notifications/api';
import {selectInbox} from '../../data/notifications/inboxSlice';
import type {RootState} from '../../store';
import {useAppSelector} from '../../store/hooks';
import {randomId} from '../device/phone';
import {useIsForeground} from '../device/useIsForeground';

/** Leaves out any that has yet to buzz. */
const unreadIds = (state: RootState, targetId: string) =>
  (selectInbox(state) ?? [])
    .filter(item => item.targetId === targetId && !item.readAt)
    .filter(item => !isDue(state, item))
    .map(item => item.id);

/** Looking at a card or a lot reads its notifications, and clears the toasts that lead to it. */
export function useAlertsSeen(targetId: string) {
  const [markRead] = useMarkReadMutation();
  const inFront = useIsForeground();
  const inView = useIsFocused() && inFront;
  const isLive = useAppSelector(selectIsLive);
  const ids = useAppSelector(state => unreadIds(state, targetId), shallowEqual);

  useEffect(() => {
    if (inView) {
      dismissToastsTo(targetId);
      if (isLive && ids.length > 0) {
        void markRead({body: {ids}, key: randomId()});
      }
    }
  }, [inView, isLive, ids, targetId, markRead]);
}
