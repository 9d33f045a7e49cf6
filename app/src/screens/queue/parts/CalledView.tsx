import {callDeadline, eventTime} from '@companion/core';
import clamp from 'lodash/clamp';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {LiveCard} from '../../../../data/queue/liveCards';
import {useBrightScreen} from '../../../hooks/useBrightScreen';
import {useText} from '../../../hooks/useText';
import {Countdown, Pass, PassCode, StaleNotice, Text} from '../../../ui';
import {CardNumber} from './CardNumber';
import {STATUS_LOOKS} from './statusLooks';
import {useWalk} from './useWalk';

/** The header, the top of the pass with its number, and the pinned button. */
const AROUND_THE_QR = 392;
const ADDED_AT_DOUBLE_TEXT = 120;
const [SMALLEST_QR, LARGEST_QR] = [140, 248];

interface Props {
  card: LiveCard;
  calledAt: string;
}

/** Nothing comes before the pass, so that its QR never needs a scroll. */
export function CalledView({card, calledAt}: Props) {
  const {t} = useText();
  const {height, fontScale} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const walk = useWalk(card.boothId);
  const deadline = callDeadline(calledAt);
  const largeTextTakes = ADDED_AT_DOUBLE_TEXT * clamp(fontScale - 1, 0, 1);
  const room = height - top - bottom - AROUND_THE_QR - largeTextTakes;
  useBrightScreen();
  return (
    <>
      <Pass
        {...STATUS_LOOKS.called}
        loud
        title={t('card.called')}
        aside={
          <Countdown
            until={deadline}
            variant="sheetTitle"
            ink="onFill"
            maxFontSizeMultiplier={1.2}
          />
        }
        stub={
          <>
            <PassCode
              value={card.code}
              label={t('card.qr', {number: card.number})}
              size={clamp(room, SMALLEST_QR, LARGEST_QR)}
            />
            <Text variant="strong" centred>
              {t('card.showBy', {time: eventTime(deadline)})}
            </Text>
            {walk && (
              <Text variant="small" ink="quiet" centred>
                {walk.words}
              </Text>
            )}
          </>
        }>
        <CardNumber card={card} />
      </Pass>
      <StaleNotice />
    </>
  );
}
