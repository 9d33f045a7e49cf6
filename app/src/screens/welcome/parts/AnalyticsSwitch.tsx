import {analyticsConsentSet} from '../../../../data/preferences/slice';
import {useAppDispatch, useAppSelector} from '../../../../store/hooks';
import {useText} from '../../../hooks/useText';
import {SwitchRow} from '../../../ui';

export function AnalyticsSwitch() {
  const {t} = useText();
  const dispatch = useAppDispatch();
  return (
    <SwitchRow
      icon="bug-outline"
      title={t('privacy.analytics')}
      subtitle={t('privacy.analyticsHint')}
      value={useAppSelector(state => state.preferences.analyticsConsent)}
      onChange={on => dispatch(analyticsConsentSet(on))}
    />
  );
}
