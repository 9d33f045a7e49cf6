import type {AppThunk} from '../../store';
import {signedOut} from '../../store/actions';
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
