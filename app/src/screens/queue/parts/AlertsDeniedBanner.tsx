import {selectQueueReach} from '../../../../data/alerts/access';
import {useAppSelector} from '../../../../store/hooks';
import {alerts} from '../../../device/alerts';
import {useText} from '../../../hooks/useText';
import {SettingsRow} from '../../../ui';

/** Leads to the system's settings. Nothing, unless these block alerts. */
export function AlertsDeniedBanner() {
  const {t} = useText();
  const denied = useAppSelector(state =>
    [state.alertAccess.permission, selectQueueReach(state)].includes('denied'),
  );
  return denied ? (
    <SettingsRow
      tone="urgent"
      icon="bell-off-outline"
      title={t('alerts.denied')}
      subtitle={t('alerts.deniedHint')}
      onPress={alerts.openSettings}
    />
  ) : null;
}
