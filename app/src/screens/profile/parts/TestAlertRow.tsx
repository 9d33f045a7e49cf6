import {sendTestAlert} from '../../../../data/alerts/receive';
import {useAppDispatch} from '../../../../store/hooks';
import {useText} from '../../../hooks/useText';
import {SettingsRow} from '../../../ui';

export function TestAlertRow() {
  const dispatch = useAppDispatch();
  return (
    <SettingsRow
      icon="vibrate"
      title={useText().t('alerts.sendTest')}
      onPress={() => dispatch(sendTestAlert())}
    />
  );
}
