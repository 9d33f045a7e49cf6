import {useState} from 'react';
import {exportData} from '../../../../data/account/exportData';
import {useAppDispatch} from '../../../../store/hooks';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../hooks/useText';
import {SettingsRow} from '../../../ui';
import {PrivacyNotice} from '../../welcome/parts/PrivacyNotice';

export function NoticeRow() {
  const [reading, setReading] = useState(false);
  return (
    <>
      <SettingsRow
        icon="shield-lock-outline"
        title={useText().t('privacy.notice')}
        onPress={() => setReading(true)}
      />
      {reading && <PrivacyNotice onClose={() => setReading(false)} />}
    </>
  );
}

export function ExportRow() {
  const {t} = useText();
  const dispatch = useAppDispatch();
  const {run, busy} = useAction(() => ({unwrap: () => dispatch(exportData())}));
  return (
    <SettingsRow
      icon="tray-arrow-down"
      title={t('profile.export')}
      subtitle={t('profile.exportHint')}
      busy={busy}
      onPress={() => run({})}
    />
  );
}
