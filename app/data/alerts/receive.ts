import {toIso} from '@companion/core';
import sortBy from 'lodash/sortBy';
import {platformName, randomId} from '../../src/device/phone';
import {localPush, push} from '../../src/device/push';
import {alerts as texts} from '../../src/locales/alerts';
import type {AppThunk} from '../../store';
import {heard} from '../../store/actions';
import {listen} from '../../store/listeners';
import {queuesCaughtUp} from '../connection/catchUp';
import {serverNow} from '../connection/slice';
import {notificationsApi} from '../notifications/api';
import {selectInbox} from '../notifications/inboxSlice';
import {raise} from './raise';
import {handleSent, listeningBegan} from './slice';

const registerPhone =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const pushHandle = await push.register();
    if (pushHandle === getState().personal.alerts.sentHandle) {
      return;
    }
    const {error} = await dispatch(
      notificationsApi.endpoints.registerDevice.initiate(
        {body: {pushHandle, platform: platformName()}, key: randomId()},
        {track: false},
      ),
    );
    if (!error) {
      dispatch(handleSent(pushHandle));
    }
  };

/** Offers again all that the socket may have lost. Queue alerts go last, and so end up on top. */
const replayInbox = (): AppThunk => (_dispatch, getState) =>
  sortBy(
    selectInbox(getState()),
    item => item.kind === 'called',
    item => item.category === 'queue',
    'createdAt',
  ).forEach(localPush.emit);

/** Turns the signed-in user's notifications into alerts, until the returned function is called. */
export const receiveAlerts =
  (): AppThunk<() => void> => (dispatch, getState) => {
    dispatch(listeningBegan(serverNow(getState())));
    const subscriptions = [
      push.onMessage(message => dispatch(raise(message))),
      listen({
        actionCreator: heard['notification:new'],
        effect: ({payload}) => localPush.emit(payload),
      }),
      listen({
        actionCreator: queuesCaughtUp,
        async effect() {
          dispatch(replayInbox());
          await dispatch(registerPhone());
        },
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };

export const sendTestAlert = (): AppThunk => (_dispatch, getState) =>
  localPush.emit({
    id: randomId(),
    category: 'important',
    kind: 'announcement',
    targetId: null,
    title: texts.testTitle,
    body: texts.testBody,
    silent: false,
    createdAt: toIso(serverNow(getState())),
    readAt: null,
  });
