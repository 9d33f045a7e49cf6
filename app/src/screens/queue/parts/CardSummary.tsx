import {callDeadline, isActive, isInLine} from '@companion/core';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {describePlace} from '../../../../data/alerts/wording';
import type {LiveCard} from '../../../../data/queue/liveCards';
import {useMoment} from '../../../hooks/useMoment';
import {useText} from '../../../hooks/useText';
import {radius, space, surface, useColors} from '../../../theme';
import {Card, Countdown, Fill, Pill, Row, Text} from '../../../ui';
import {STATUS_LOOKS} from './statusLooks';
import {useCardPlace} from './useCardPlace';

function KeyFact({card}: {card: LiveCard}) {
  const {t} = useText();
  const moment = useMoment();
  const minutes = Math.ceil(card.waitMinutes);
  if (card.status === 'called' && card.calledAt) {
    return (
      <Countdown
        until={callDeadline(card.calledAt)}
        variant="heading"
        ink="go"
      />
    );
  }
  return isInLine(card.status) ? (
    <Text variant="label">
      {minutes > 0 ? t('queue.about', {minutes}) : t('queue.soon')}
    </Text>
  ) : (
    <Text variant="caption" ink="quiet">
      {moment(card.calledAt ?? card.createdAt)}
    </Text>
  );
}

/** A card in a list. A tap opens it. */
export function CardSummary({card}: {card: LiveCard}) {
  const {t} = useText();
  const colors = useColors();
  const navigation = useNavigation();
  const {boothName, hallName, circleNames} = useCardPlace(card.boothId);
  const {id, number, status} = card;
  const {icon, tone} = STATUS_LOOKS[status];
  const isUrgent = status === 'near' || status === 'called';
  const restingTone = isActive(status) ? tone : 'neutral';
  return (
    <Card
      style={isUrgent && {borderColor: colors[tone].fill}}
      onPress={() => navigation.navigate('QueueCard', {cardId: id})}>
      <Row wrap gap="sm" style={styles.top}>
        <Pill icon={icon} tone={tone} label={t(`queue.${status}`)} />
        <KeyFact card={card} />
      </Row>
      <Row>
        <View
          style={[
            styles.tile,
            surface(colors, restingTone),
            isUrgent && {backgroundColor: colors[tone].fill},
          ]}>
          <Text
            variant="screenTitle"
            ink={isUrgent ? 'onFill' : restingTone}
            aria-label={t('queue.yourCard', {number})}>
            {number}
          </Text>
        </View>
        <Fill style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {circleNames}
          </Text>
          <Text variant="small" ink="quiet">
            {[boothName, hallName].filter(Boolean).join(' · ')}
          </Text>
          {isActive(status) && (
            <Text variant="label" ink={tone}>
              {describePlace(t, card)}
            </Text>
          )}
        </Fill>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {justifyContent: 'space-between'},
  tile: {
    minWidth: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
  },
  words: {gap: 2},
});
