import {isActive} from '@companion/core';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {LiveCard} from '../../../../data/queue/liveCards';
import {useText} from '../../../hooks/useText';
import {radius, typeScale} from '../../../theme';
import {Picture, Row, Text} from '../../../ui';
import {useCardPlace} from './useCardPlace';

const SHORT_SCREEN = 720;
const LARGEST = 128;

export const useIsShortScreen = () =>
  useWindowDimensions().height < SHORT_SCREEN;

/** Whose queue this is, over a number that reads at arm's length. */
export function CardNumber({card}: {card: LiveCard}) {
  const {t} = useText();
  const {number, status} = card;
  const {picture, circleNames} = useCardPlace(card.boothId);
  const fontSize =
    useIsShortScreen() || number > 999 ? typeScale.number.size : LARGEST;
  return (
    <View accessible>
      <Row gap="sm" style={styles.circle}>
        {picture ? <Picture path={picture} style={styles.picture} /> : null}
        <Text
          variant="strong"
          numberOfLines={status === 'called' ? 1 : 2}
          maxFontSizeMultiplier={1.3}
          style={styles.name}>
          {circleNames}
        </Text>
      </Row>
      <Text
        variant="number"
        ink={isActive(status) || status === 'noshow' ? 'text' : 'quiet'}
        centred
        aria-label={t('card.yourNumber', {number})}
        style={{
          fontSize,
          lineHeight: Math.ceil(fontSize * typeScale.number.leading),
        }}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {justifyContent: 'center'},
  picture: {width: 32, height: 32, borderRadius: radius.round},
  name: {flexShrink: 1},
});
