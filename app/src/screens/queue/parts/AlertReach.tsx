import {useUpdateMeMutation} from '../../../../data/account/api';
import {askForAlerts, selectQueueReach} from '../../../../data/alerts/access';
import {selectIsCutOff} from '../../../../data/connection/slice';
import {useAppDispatch, useAppSelector} from '../../../../store/hooks';
import {alerts} from '../../../device/alerts';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../hooks/useText';
import {SettingsRow} from '../../../ui';
import {Advice} from './Advice';
import {AlertsDeniedBanner} from './AlertsDeniedBanner';

/** Says why an alert cannot reach the holder, and a tap mends it. Nothing when one can. */
export function AlertWarning() {
  const {t} = useText();
  const dispatch = useAppDispatch();
  const [updateMe] = useUpdateMeMutation();
  const ask = () => dispatch(askForAlerts());
  const {run, busy} = useAction(updateMe, {onDone: ask});
  switch (useAppSelector(selectQueueReach)) {
    case 'off':
      return (
        <SettingsRow
          tone="urgent"
          icon="bell-off-outline"
          title={t('alerts.queueOff')}
          subtitle={t('alerts.queueOffHint')}
          busy={busy}
          onPress={() => run({body: {notificationPrefs: {queue: true}}})}
        />
      );
    case 'undecided':
      return (
        <SettingsRow
          tone="urgent"
          icon="bell-plus-outline"
          title={t('alerts.allow')}
          subtitle={t('alerts.allowHint')}
          onPress={ask}
        />
      );
    default:
      return <AlertsDeniedBanner />;
  }
}

/** What this kind of phone can do once the holder leaves the app. */
export function AlertPromise() {
  const {t} = useText();
  const reach = useAppSelector(selectQueueReach);
  const isCutOff = useAppSelector(selectIsCutOff);
  if (reach !== 'granted') {
    return null;
  }
  return isCutOff ? (
    <Advice icon="bell-off-outline" tone="gold" detail={t('alerts.cutOff')} />
  ) : (
    <Advice
      icon="bell-outline"
      tone="neutral"
      detail={t(`alerts.${alerts.background}`)}
    />
  );
}
