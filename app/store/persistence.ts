import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer, type PersistConfig} from 'redux-persist';
import {storage} from '../src/device/storage';

/** Raise this, with a migration, whenever the shape of a kept slice changes. */
const CACHE_FORMAT = 1;

/** Keeps a slice on the phone, under a key of its own. */
export const kept = <State>(
  key: string,
  reducer: Reducer<State>,
  options?: Pick<PersistConfig<State>, 'whitelist' | 'throttle'>,
) =>
  // With a timeout, a slow read would count as empty and then be overwritten.
  persistReducer(
    {key, storage, version: CACHE_FORMAT, timeout: 0, ...options},
    reducer,
  ) as unknown as Reducer<State>;
