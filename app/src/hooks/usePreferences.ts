import {useEffect} from 'react';
import {useUpdateMeMutation} from '../../data/account/api';
import {selectUser} from '../../data/account/slice';
import {selectIsLive} from '../../data/connection/slice';
import {selectLocale} from '../../data/preferences/slice';
import {useAppSelector} from '../../store/hooks';
import {setCrashReporting} from '../device/crashReports';
import {randomId} from '../device/phone';

/** Consent and language take effect at once, offline too, and reach the account when it can be reached. */
export function usePreferences() {
  const [updateMe] = useUpdateMeMutation();
  const locale = useAppSelector(selectLocale);
  const {analyticsConsent, unsent} = useAppSelector(state => state.preferences);
  const reachable = useAppSelector(
    state => selectIsLive(state) && selectUser(state) !== null,
  );

  useEffect(() => setCrashReporting(analyticsConsent), [analyticsConsent]);

  useEffect(() => {
    if (unsent && reachable) {
      void updateMe({body: {locale, analyticsConsent}, key: randomId()});
    }
  }, [unsent, reachable, locale, analyticsConsent, updateMe]);
}
