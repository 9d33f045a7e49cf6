import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useText} from '../../../hooks/useText';
import {radius, space, TOUCH, useColors} from '../../../theme';
import {RoundButton, Row, Screen, Scroll, Text} from '../../../ui';

const STEPS = 2;

interface Props {
  number: number;
  title: string;
  lead: string;
  onBack?(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** One page of the first launch. */
export function Step({number, title, lead, onBack, footer, children}: Props) {
  const {t} = useText();
  const colors = useColors();
  return (
    <Screen footer={footer}>
      <Row style={styles.top}>
        {onBack && (
          <RoundButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <View
          role="progressbar"
          aria-label={t('welcome.progress')}
          aria-valuemin={0}
          aria-valuenow={number}
          aria-valuemax={STEPS}
          style={[styles.track, {backgroundColor: colors.outline}]}>
          <View
            style={[
              styles.progress,
              {
                width: `${(100 * number) / STEPS}%`,
                backgroundColor: colors.accent.fill,
              },
            ]}
          />
        </View>
      </Row>
      <Scroll>
        <Text variant="title" role="heading" centred>
          {title}
        </Text>
        <Text ink="quiet" centred style={styles.lead}>
          {lead}
        </Text>
        {children}
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: {
    minHeight: TOUCH,
    marginHorizontal: space.margin,
    marginVertical: space.lg,
  },
  track: {flex: 1, borderRadius: radius.round},
  progress: {height: 4, borderRadius: radius.round},
  lead: {marginBottom: space.md},
});
