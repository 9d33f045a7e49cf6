import {formatMoney} from '@companion/core';
import {StyleSheet} from 'react-native';
import {useText} from '../../../hooks/useText';
import {Row, Text} from '../../../ui';

export function PriceLine({label, amount}: {label: string; amount: string}) {
  const {t} = useText();
  return (
    <Row wrap gap="xs" style={styles.line}>
      <Text variant="small" ink="quiet">
        {label}
      </Text>
      <Text variant="strong">{`${formatMoney(amount)} ${t('auction.currency')}`}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({line: {justifyContent: 'space-between'}});
