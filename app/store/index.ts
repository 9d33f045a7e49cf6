import {
  combineReducers,
  configureStore,
  type Reducer,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {accountSlice, selectUser, userArrived} from '../data/account/slice';
import {alertAccessSlice} from '../data/alerts/access';
import {alertsSlice} from '../data/alerts/slice';
import {auctionSlice} from '../data/auction/slice';
import {catalogueSlice} from '../data/catalogue/slice';
import {connectionSlice} from '../data/connection/slice';
import {favouritesSlice, favouriteTapsSlice} from '../data/favourites/slice';
import {positionSlice} from '../data/floor/slice';
import {inboxSlice} from '../data/notifications/inboxSlice';
import {newsSlice} from '../data/notifications/newsSlice';
import {preferencesSlice} from '../data/preferences/slice';
import {cardsSlice} from '../data/queue/cardsSlice';
import {queuesSlice} from '../data/queue/queuesSlice';
import {rallySlice} from '../data/rally/slice';
import {consolesSlice} from '../data/staff/slice';
import {ticketsSlice} from '../data/tickets/slice';
import {signedOut} from './actions';
import {api} from './api';
import {listeners} from './listeners';
import {kept} from './persistence';
import {holdTokens} from './tokens';

/** For what changes with every queue in the hall. */
const SELDOM = {throttle: 1500};

const personalSlices = combineReducers({
  account: accountSlice.reducer,
  alerts: alertsSlice.reducer,
  cards: cardsSlice.reducer,
  consoles: consolesSlice.reducer,
  favourites: favouritesSlice.reducer,
  inbox: inboxSlice.reducer,
  position: positionSlice.reducer,
  rally: rallySlice.reducer,
  tickets: ticketsSlice.reducer,
});

const personal: Reducer<ReturnType<typeof personalSlices>> = (
  state,
  action,
) => {
  const owner = state?.account.user;
  const ownerHasGone =
    signedOut.match(action) ||
    (owner && userArrived(action) && action.payload.id !== owner.id);
  return personalSlices(ownerHasGone ? undefined : state, action);
};

const createReducer = () =>
  combineReducers({
    alertAccess: alertAccessSlice.reducer,
    api: api.reducer,
    auction: auctionSlice.reducer,
    // Each launch writes back what it read, which can wait until the first screen is up.
    catalogue: kept('catalogue', catalogueSlice.reducer, {throttle: 400}),
    connection: kept('connection', connectionSlice.reducer, {
      whitelist: ['syncedAt', 'clockOffset'],
    }),
    favouriteTaps: favouriteTapsSlice.reducer,
    news: kept('news', newsSlice.reducer),
    personal: kept('personal', personal),
    preferences: kept('preferences', preferencesSlice.reducer),
    queues: kept('queues', queuesSlice.reducer, SELDOM),
  });

const createStore = () =>
  configureStore({
    reducer: createReducer(),
    // The development checks would walk the whole catalogue on every action.
    middleware: defaults =>
      defaults({immutableCheck: false, serializableCheck: false})
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

/** A store, filled from the phone's storage by the time that `persistor` has bootstrapped. */
export function openStore() {
  const store = createStore();
  const persistor = persistStore(store, null, () => {
    // On iOS the keychain outlives an uninstall.
    if (!selectUser(store.getState())) {
      holdTokens(null).catch(() => {});
    }
  });
  return {store, persistor};
}

export type RootState = ReturnType<ReturnType<typeof createReducer>>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  undefined,
  UnknownAction
>;
