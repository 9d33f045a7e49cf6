import {formatMoney} from '@companion/core';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useText} from '../../../hooks/useText';
import {Countdown, Row, Text} from '../../../ui';

function Line({label, children}: {label: string; children: ReactNode}) {
  return (
    <Row wrap gap="xs" style={styles.line}>
      <Text variant="small" ink="quiet">
        {label}
      </Text>
      {children}
    </Row>
  );
}

export function PriceLine({label, amount}: {label: string; amount: string}) {
  const {t} = useText();
  return (
    <Line label={label}>
      <Text variant="strong">{`${formatMoney(amount)} ${t('auction.currency')}`}</Text>
    </Line>
  );
}

export function ClockLine({label, until}: {label: string; until: string}) {
  return (
    <Line label={label}>
      <Countdown variant="strong" until={until} />
    </Line>
  );
}

const styles = StyleSheet.create({line: {justifyContent: 'space-between'}});
