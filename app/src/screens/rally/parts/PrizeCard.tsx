import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useClaimPrizeMutation} from '../../../../data/rally/api';
import type {PrizeTier} from '../../../../data/rally/slice';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../hooks/useText';
import {Button, Card, Pill, Row, Text} from '../../../ui';

const STAGE_LOOKS = {
  locked: {icon: 'lock-outline', tone: 'neutral'},
  unlocked: {icon: 'lock-open-variant-outline', tone: 'go'},
  outOfStock: {icon: 'package-variant-remove', tone: 'urgent'},
  issued: {icon: 'gift-outline', tone: 'gold'},
  redeemed: {icon: 'check-circle-outline', tone: 'neutral'},
} as const;

export function PrizeCard({prize}: {prize: PrizeTier}) {
  const {t, local} = useText();
  const navigation = useNavigation();
  const {id, stage, stock, requiredCount} = prize;
  const showCode = () => navigation.navigate('PrizeClaim', {prizeId: id});
  const [claimPrize] = useClaimPrizeMutation();
  const {run, busy} = useAction(claimPrize, {
    onDone: () => navigation.isFocused() && showCode(),
  });
  const name = local(prize.name);
  return (
    <Card role="group" aria-label={name}>
      <Row wrap gap="sm" style={styles.top}>
        <View style={styles.words}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" ink="quiet">
            {`${t('rally.needs', {count: requiredCount})} · ${t('rally.stock', {stock})}`}
          </Text>
        </View>
        <Pill {...STAGE_LOOKS[stage]} label={t(`rally.${stage}`)} />
      </Row>
      {stage === 'unlocked' && (
        <Button
          tone="go"
          icon="gift-outline"
          label={t('rally.claim')}
          busy={busy}
          onPress={() => run({id})}
        />
      )}
      {stage === 'issued' && (
        <Button
          kind="outlined"
          icon="qrcode"
          label={t('rally.showCode')}
          onPress={showCode}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {justifyContent: 'space-between'},
  words: {flexShrink: 1},
});
