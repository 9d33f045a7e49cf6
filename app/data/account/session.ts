import {createAction} from '@reduxjs/toolkit';
import type {AppThunk} from '../../store';
import {sessionRefused, signedOut} from '../../store/actions';
import {api} from '../../store/api';
import {listen} from '../../store/listeners';
import {holdTokens, revokeTokens} from '../../store/tokens';
import {oidc} from '../../src/device/oidc';
import {randomId} from '../../src/device/phone';
import {selectLocale} from '../preferences/slice';
import {accountApi} from './api';

/** Signs in through the system browser. False if the user backed out; rejects if it failed. */
export const signIn =
  (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
    const locale = selectLocale(getState());
    const tokens = await oidc.signIn(locale);
    if (tokens === 'cancelled') {
      return false;
    }
    const {age, analyticsConsent, noticeVersion} = getState().preferences;
    const body = {
      locale,
      birthConfirmed: age === 'adult',
      analyticsConsent,
      noticeVersion,
    };
    try {
      await holdTokens(tokens);
      await dispatch(
        accountApi.endpoints.signIn.initiate(
          {body, key: randomId()},
          {track: false},
        ),
      ).unwrap();
      return true;
    } catch (error) {
      await revokeTokens();
      throw error;
    }
  };

listen({
  actionCreator: signedOut,
  async effect(_action, {dispatch}) {
    // A reply still on its way must not refill the cache.
    [
      ...dispatch(api.util.getRunningQueriesThunk()),
      ...dispatch(api.util.getRunningMutationsThunk()),
    ].forEach(call => call.abort());
    dispatch(api.util.resetApiState());
    await revokeTokens();
  },
});

/** Follows the sign-out, once a deletion that this phone asked for is known to have worked. */
export const accountDeleted = createAction('accountDeleted');

const leaveDeletedAccount = (): AppThunk => dispatch => {
  dispatch(signedOut({expired: false}));
  dispatch(accountDeleted());
};

listen({
  matcher: accountApi.endpoints.deleteMe.matchFulfilled,
  effect: (_action, {dispatch}) => dispatch(leaveDeletedAccount()),
});

listen({
  actionCreator: sessionRefused,
  effect({payload: {noAccount}}, {dispatch, getState}) {
    const {user, deletionAsked} = getState().personal.account;
    if (noAccount && deletionAsked) {
      dispatch(leaveDeletedAccount());
    } else if (user) {
      dispatch(signedOut({expired: true}));
    }
  },
});
