import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ageDeclined, noticeAccepted} from '../../../data/preferences/slice';
import {useAppDispatch} from '../../../store/hooks';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {useSteady} from '../../hooks/useSteady';
import {useText} from '../../hooks/useText';
import {Button, CheckRow, Sheet, Strip} from '../../ui';
import {AnalyticsSwitch} from './parts/AnalyticsSwitch';
import {PrivacyNotice} from './parts/PrivacyNotice';
import {Step} from './parts/Step';

export function ConsentScreen({onBack}: {onBack(): void}) {
  const {t} = useText();
  const dispatch = useAppDispatch();
  const [adult, setAdult] = useState(false);
  const [accepted, setAccepted] = useState(false);
  const [sheet, setSheet] = useState<'notice' | 'underage' | null>(null);
  // The second half of a double tap must neither give consent nor lock the app.
  const steady = useSteady(String(sheet));
  useHardwareBack(onBack);

  return (
    <Step
      number={2}
      title={t('welcome.ageTitle')}
      lead={t('welcome.ageLead')}
      onBack={onBack}
      footer={
        <Button
          label={t('welcome.continue')}
          disabled={!adult || !accepted}
          onPress={() => dispatch(noticeAccepted())}
        />
      }>
      <CheckRow
        icon="account-check-outline"
        title={t('welcome.adult')}
        value={adult}
        onChange={setAdult}
      />
      <CheckRow
        icon="shield-lock-outline"
        title={t('welcome.acceptNotice')}
        value={accepted}
        onChange={setAccepted}
      />
      <Button
        kind="plain"
        label={t('welcome.readNotice')}
        onPress={() => setSheet('notice')}
      />
      <View collapsable={false} style={!steady && styles.shifting}>
        <AnalyticsSwitch />
      </View>
      <Button
        kind="plain"
        tone="neutral"
        label={t('welcome.underage')}
        onPress={() => setSheet('underage')}
      />

      {sheet === 'notice' && <PrivacyNotice onClose={() => setSheet(null)} />}
      {sheet === 'underage' && (
        <Sheet
          title={t('welcome.underage')}
          onClose={() => setSheet(null)}
          confirm={{
            label: t('welcome.underageConfirm'),
            tone: 'urgent',
            disabled: !steady,
            onPress: () => dispatch(ageDeclined()),
          }}>
          <Strip text={t('welcome.underageWarning')} />
        </Sheet>
      )}
    </Step>
  );
}

const styles = StyleSheet.create({shifting: {pointerEvents: 'none'}});
