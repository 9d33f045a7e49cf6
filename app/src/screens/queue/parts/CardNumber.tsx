import {isActive} from '@companion/core';
import {useWindowDimensions, View} from 'react-native';
import type {LiveCard} from '../../../../data/queue/liveCards';
import {useText} from '../../../hooks/useText';
import {typeScale} from '../../../theme';
import {Text} from '../../../ui';
import {useCardPlace} from './useCardPlace';

const SHORT_SCREEN = 720;
const LARGEST = 128;

export const useIsShortScreen = () =>
  useWindowDimensions().height < SHORT_SCREEN;

/** Whose queue this is, over a number that reads at arm's length. */
export function CardNumber({card}: {card: LiveCard}) {
  const {t} = useText();
  const {number, status} = card;
  const fontSize =
    useIsShortScreen() || number > 999 ? typeScale.number.size : LARGEST;
  return (
    <View accessible>
      <Text
        variant="strong"
        centred
        numberOfLines={status === 'called' ? 1 : 2}
        maxFontSizeMultiplier={1.3}>
        {useCardPlace(card.boothId).circleNames}
      </Text>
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
