import type {EventPayload} from '@companion/core';
import type {UnknownAction} from '@reduxjs/toolkit';
import random from 'lodash/random';
import throttle from 'lodash/throttle';
import {AppState} from 'react-native';
import {floorImages} from '../../src/device/floorImages';
import {onConnectivity} from '../../src/device/network';
import type {AppThunk} from '../../store';
import {api} from '../../store/api';
import {toFailure} from '../../store/failure';
import {listen} from '../../store/listeners';
import {selectUser} from '../account/slice';
import {selectCatalogue} from '../catalogue/slice';
import {catchUp, reloadTopic} from './catchUp';
import {selectIsCutOff, selectIsLive, statusChanged, synced} from './slice';
import {openSocket} from './socket';

const FIRST_POLL_MS = 2000;
const SLOWEST_POLL_MS = 20_000;
/** A whole hall hears of an import or an announcement in the same instant. */
const CROWD_SPREAD_MS = 5000;
/** The server pings every 25 seconds. */
const LONGEST_SILENCE_MS = 30_000;
/** A busy hall sends many events a second, and each need not be two actions. */
const NOTE_LIFE_EVERY_MS = 5000;

/** The write may have gone through, and the socket may be dead without knowing it. */
const isUnansweredWrite = (action: UnknownAction) =>
  action.type === `${api.reducerPath}/executeMutation/rejected` &&
  ['offline', 'timeout'].includes(toFailure(action.payload).reason);

/**
 * Keeps the cache current until the returned function is called: by socket,
 * with a catch-up after each gap, and by polling while the socket is down.
 */
export const stayCurrent = (): AppThunk<() => void> => (dispatch, getState) => {
  const socket = openSocket(dispatch, selectUser(getState()) !== null);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pollMs = FIRST_POLL_MS;
  let stopped = false;
  let heardAt = 0;

  function syncIn(delayMs: number) {
    if (!stopped) {
      timer ??= setTimeout(sync, delayMs);
    }
  }

  function poll() {
    syncIn(random(pollMs / 2, pollMs));
  }

  function report(live: boolean) {
    if (!stopped) {
      dispatch(statusChanged(live ? 'live' : 'lost'));
    }
  }

  const keepFloors = () =>
    floorImages
      .keep(selectCatalogue(getState())?.halls.map(hall => hall.imageUrl) ?? [])
      .then(
        () => true,
        () => false,
      );

  async function sync() {
    clearTimeout(timer);
    timer = undefined;
    const {id} = socket;
    const wasCutOff = selectIsCutOff(getState());
    let reached = false;
    const caughtUp = await dispatch(
      catchUp(() => {
        reached = true;
        // On another connection than this one began with, a later catch-up has the say.
        if (socket.id === id) {
          report(socket.connected);
        }
        // A socket that the server dropped or refused waits for us, and the token has now
        // been renewed. One that failed with the signal need not sit out its backoff.
        if (!socket.connected && (wasCutOff || !socket.active) && !stopped) {
          socket.disconnect().connect();
        }
      }),
    );
    if (!reached && socket.id === id) {
      report(false);
    }
    if (caughtUp && (await keepFloors()) && socket.connected) {
      pollMs = FIRST_POLL_MS;
    } else {
      pollMs = Math.min(pollMs * 2, SLOWEST_POLL_MS);
      poll();
    }
  }

  /** Skips whatever is left of the backoff. A socket that has been silent died while the app slept. */
  function wake() {
    pollMs = FIRST_POLL_MS;
    if (!socket.connected || Date.now() - heardAt > LONGEST_SILENCE_MS) {
      socket.disconnect().connect();
    }
    void sync();
  }

  function lose() {
    report(false);
    poll();
  }

  const markSynced = throttle(
    () => selectIsLive(getState()) && dispatch(synced(Date.now())),
    NOTE_LIFE_EVERY_MS,
    {trailing: false},
  );

  function noteLife() {
    heardAt = Date.now();
    markSynced();
  }

  socket
    .on('connect', noteLife)
    .on('connect', sync)
    .on('disconnect', lose)
    .on('connect_error', lose)
    .on('content:update', () => syncIn(random(CROWD_SPREAD_MS)))
    .on('me:update', ({topic}: EventPayload<'me:update'>) =>
      dispatch(reloadTopic(topic)).catch(poll),
    )
    .onAny(noteLife);
  socket.io.on('ping', noteLife);
  poll();
  const patience = setTimeout(
    () => report(selectIsLive(getState())),
    FIRST_POLL_MS,
  );

  let hadNetwork = true;
  const foreground = AppState.addEventListener(
    'change',
    state => state === 'active' && wake(),
  );
  const subscriptions = [
    () => foreground.remove(),
    markSynced.cancel,
    listen({predicate: isUnansweredWrite, effect: poll}),
    onConnectivity(hasNetwork => {
      if (!hasNetwork) {
        socket.disconnect();
        void sync();
      } else if (!hadNetwork) {
        wake();
      }
      hadNetwork = hasNetwork;
    }),
  ];

  return () => {
    stopped = true;
    clearTimeout(timer);
    clearTimeout(patience);
    subscriptions.forEach(unsubscribe => unsubscribe());
    socket.disconnect();
    dispatch(statusChanged('starting'));
  };
};
