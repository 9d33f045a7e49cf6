import compact from 'lodash/compact';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useText} from '../../../hooks/useText';
import {space, useColors} from '../../../theme';
import {Button, Card, Fill, Icon, Row, StaleNotice, Text} from '../../../ui';
import {useBoothTitle} from './useBoothTitle';
import type {useScanning, Verdict} from './useScanning';
import {useVerdictWords} from './useVerdictWords';

const LOOKS = {
  valid: {tone: 'go', icon: 'check-circle'},
  already_used: {tone: 'gold', icon: 'history'},
  wrong_booth: {tone: 'gold', icon: 'store-remove'},
  invalid: {tone: 'urgent', icon: 'close-octagon'},
  not_yours: {tone: 'neutral', icon: 'account-lock'},
} as const;

function VerdictCard({verdict}: {verdict: Verdict}) {
  const {name, cause, subject} = useVerdictWords(verdict);
  const {tone, icon} = LOOKS[verdict.result];
  const {fill} = useColors()[tone];
  // Only Valid is solid, so that it stands apart without its colour too.
  const passed = verdict.result === 'valid';
  const ink = passed ? 'onFill' : tone;
  const spoken = compact([name, cause, subject]).join('. ');
  useAnnouncement(spoken);
  return (
    <Card
      accessible
      role="alert"
      tone={tone}
      style={[
        styles.panel,
        styles.verdict,
        {borderColor: fill},
        passed && {backgroundColor: fill},
      ]}>
      <Row>
        <Icon name={icon} size={48} ink={ink} />
        <Fill>
          <Text variant="screenTitle" ink={ink}>
            {name}
          </Text>
        </Fill>
      </Row>
      {compact([cause, subject]).map((line, index) => (
        <Text key={line} variant={index ? 'body' : 'heading'} ink={ink}>
          {line}
        </Text>
      ))}
    </Card>
  );
}

interface Props {
  boothId: string | undefined;
  scanning: ReturnType<typeof useScanning>;
}

/** What there is to say about the code in hand, and never about an earlier one. */
export function ScanStatus({boothId, scanning}: Props) {
  const {t, explain} = useText();
  const colors = useColors();
  const booth = useBoothTitle(boothId);
  const {inHand, current, busy, failure, retry} = scanning;
  useAnnouncement(failure && explain(failure));
  if (current) {
    return <VerdictCard verdict={current} />;
  }
  if (failure) {
    return (
      <Card role="alert" style={styles.panel}>
        <Row>
          <Icon name="cloud-off-outline" size={40} ink="gold" />
          <Fill>
            <Text variant="heading">{explain(failure)}</Text>
            <Text ink="quiet">{t('scan.noResult')}</Text>
            <Text variant="label" numberOfLines={2}>
              {inHand}
            </Text>
          </Fill>
        </Row>
        {retry && <Button label={t('common.retry')} onPress={retry} />}
      </Card>
    );
  }
  return (
    <Card style={styles.panel}>
      <Row>
        {busy ? (
          <ActivityIndicator size="large" color={colors.accent.fill} />
        ) : (
          <Icon name="qrcode-scan" size={36} ink="quiet" />
        )}
        <Fill>
          <Text variant="sheetTitle">
            {t(busy ? 'scan.checking' : 'scan.ready')}
          </Text>
          {booth ? <Text ink="quiet">{booth}</Text> : null}
        </Fill>
      </Row>
      <StaleNotice />
    </Card>
  );
}

export function PreviousScan({verdict}: {verdict: Verdict}) {
  const {t} = useText();
  const {name, cause, subject} = useVerdictWords(verdict);
  return (
    <View accessible>
      <Row wrap gap="sm">
        <Text variant="small" ink="quiet">
          {t('scan.previous')}
        </Text>
        <Text variant="label">{name}</Text>
      </Row>
      {compact([cause, subject]).map(line => (
        <Text key={line} variant="small" ink="quiet">
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {minHeight: 156, justifyContent: 'center', gap: space.sm},
  verdict: {borderWidth: 3, paddingVertical: space.sm},
});
