import {createAction} from '@reduxjs/toolkit';
import type {AppThunk} from '../../store';
import {api, TAGS} from '../../store/api';
import {toFailure} from '../../store/failure';
import {accountApi} from '../account/api';
import {selectUser} from '../account/slice';
import {catalogueApi} from '../catalogue/api';
import {selectCatalogue} from '../catalogue/slice';
import {favouritesApi} from '../favourites/api';
import {notificationsApi} from '../notifications/api';
import {queueApi} from '../queue/api';
import {ticketsApi} from '../tickets/api';
import {catchUpEnded, synced} from './slice';

const AFRESH = {forceRefetch: true, subscribe: false};

/** The queues, the cards and the inbox have all been fetched, so each can be judged by the others. */
export const queuesCaughtUp = createAction('queuesCaughtUp');

interface Source {
  name: string;
  initiate(
    argument: undefined,
    options: typeof AFRESH,
  ): AppThunk<{unwrap(): Promise<unknown>}>;
}

const {queues, myCards} = queueApi.endpoints;
const {news, inbox} = notificationsApi.endpoints;
const {me} = accountApi.endpoints;
const {myTickets} = ticketsApi.endpoints;
const {favourites} = favouritesApi.endpoints;

/** A call that is already under way may have been answered before the change that we are after. */
const reload =
  (source: Source): AppThunk<Promise<unknown>> =>
  async dispatch => {
    await dispatch(
      api.util.getRunningQueryThunk(source.name as never, undefined as never),
    );
    return dispatch(source.initiate(undefined, AFRESH)).unwrap();
  };

/**
 * Fetches all that the phone keeps, the queues first: `onQueues` is called once
 * those are current. Resolves to whether everything arrived.
 */
export const catchUp =
  (onQueues?: () => void): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const reloadAll = (open: Source[], personal: Source[]) =>
      Promise.all(
        [...open, ...(selectUser(getState()) ? personal : [])].map(source =>
          dispatch(reload(source)),
        ),
      );
    try {
      await reloadAll([queues], [myCards, inbox, myTickets]);
      dispatch(synced(Date.now()));
      onQueues?.();
      dispatch(queuesCaughtUp());
      dispatch(api.util.invalidateTags([...TAGS]));
      const version = selectCatalogue(getState())?.version;
      await Promise.all([
        dispatch(
          catalogueApi.endpoints.catalogue.initiate(version, AFRESH),
        ).unwrap(),
        reloadAll([news], [me, favourites]),
      ]);
      dispatch(catchUpEnded(null));
      return true;
    } catch (error) {
      dispatch(catchUpEnded(toFailure(error)));
      return false;
    }
  };

/** Fetches the one thing of the user's that the server says has changed. Rejects if it cannot. */
export const reloadTopic =
  (topic: 'profile' | 'tickets' | 'rally'): AppThunk<Promise<unknown>> =>
  async dispatch =>
    topic === 'rally'
      ? dispatch(api.util.invalidateTags(['Rally']))
      : dispatch(reload(topic === 'profile' ? me : myTickets));
