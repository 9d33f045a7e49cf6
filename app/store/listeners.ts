import {createListenerMiddleware} from '@reduxjs/toolkit';
import type {AppDispatch, RootState} from '.';

export const listeners = createListenerMiddleware();

/** Runs an effect after each matching action, such as a socket event. */
export const listen = listeners.startListening.withTypes<
  RootState,
  AppDispatch
>();
