import {NOTICE_VERSION, type Locale} from '@companion/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {userArrived} from '../account/slice';

interface Preferences {
  locale: Locale | null;
  age: 'unasked' | 'adult' | 'underage';
  /** The version of the privacy notice that was accepted on this phone. */
  noticeVersion: number;
  analyticsConsent: boolean;
  /** The language or consent has changed since the server last heard. */
  unsent: boolean;
}

const initialState: Preferences = {
  locale: null,
  age: 'unasked',
  noticeVersion: 0,
  analyticsConsent: false,
  unsent: false,
};

/** What belongs to the phone, whoever is signed in. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    localeChosen(state, {payload}: PayloadAction<Locale>) {
      state.locale = payload;
      state.unsent = true;
    },
    noticeAccepted(state) {
      state.age = 'adult';
      state.noticeVersion = NOTICE_VERSION;
    },
    ageDeclined(state) {
      state.age = 'underage';
      state.analyticsConsent = false;
    },
    analyticsConsentSet(state, {payload}: PayloadAction<boolean>) {
      state.analyticsConsent = payload;
      state.unsent = true;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(userArrived, (state, {payload: user}) => {
      if (state.unsent) {
        state.unsent =
          user.locale !== state.locale ||
          user.analyticsConsent !== state.analyticsConsent;
      } else {
        // Consent withdrawn on another phone is withdrawn here too.
        state.analyticsConsent &&= user.analyticsConsent;
      }
    }),
});

export const {localeChosen, noticeAccepted, ageDeclined, analyticsConsentSet} =
  preferencesSlice.actions;

export const selectLocale = (state: RootState): Locale =>
  state.preferences.locale ?? 'en';

export const selectAdmitted = ({preferences}: RootState): boolean =>
  preferences.age === 'adult' && preferences.noticeVersion === NOTICE_VERSION;
