import {AppState} from 'react-native';
import {forgetSharedFiles} from '../../src/device/shareFile';
import type {AppStore} from '../../store';
import {watch} from '../../store/watch';
import {selectUserId} from '../account/slice';
import {checkAlertAccess} from '../alerts/access';
import {followCards} from '../alerts/followCards';
import {takeAllDown} from '../alerts/raise';
import {receiveAlerts} from '../alerts/receive';
import {stayCurrent} from './stayCurrent';

const callEach = (stops: (() => void)[]) => stops.forEach(stop => stop());

/**
 * The socket and the alerts, anew for each account. They follow the store alone,
 * since Android may close the screens while the queue's service runs on.
 */
export function runServices(store: AppStore): () => void {
  const {dispatch} = store;
  let forAccount: (() => void)[] = [];

  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') {
      void dispatch(checkAlertAccess());
    }
  });
  void dispatch(checkAlertAccess());

  const forPhone = [
    () => foreground.remove(),
    followCards(store),
    watch(store, selectUserId, (userId, formerUserId) => {
      callEach(forAccount);
      forAccount = [
        dispatch(stayCurrent()),
        ...(userId ? [dispatch(receiveAlerts())] : []),
      ];
      if (formerUserId) {
        takeAllDown();
        forgetSharedFiles();
      }
    }),
  ];
  return () => callEach([...forPhone, ...forAccount]);
}
