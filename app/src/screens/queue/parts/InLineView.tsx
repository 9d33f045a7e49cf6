import {StyleSheet, View} from 'react-native';
import {minutesToSpare, type LiveCard} from '../../../../data/queue/liveCards';
import {useText} from '../../../hooks/useText';
import {space} from '../../../theme';
import {Pass, PassCode, Row, StaleNotice, Text} from '../../../ui';
import {Advice} from './Advice';
import {AlertPromise, AlertWarning} from './AlertReach';
import {CardNumber, useIsShortScreen} from './CardNumber';
import {Figures} from './Figures';
import {Freshness} from './Freshness';
import {Line} from './Line';
import {STATUS_LOOKS} from './statusLooks';
import {useWalk} from './useWalk';

const QR_SIZE = 132;

function WhenToGo({card}: {card: LiveCard}) {
  const {t} = useText();
  const walk = useWalk(card.boothId);
  const minutes = minutesToSpare(card, walk?.minutes ?? 0);
  return minutes > 0 ? (
    <Advice
      icon="coffee-outline"
      tone="accent"
      title={t('card.setOffIn', {minutes})}
      detail={walk?.words}
    />
  ) : (
    <Advice
      icon="walk"
      tone="urgent"
      title={t(card.peopleAhead > 0 ? 'card.setOffNow' : 'card.stayClose')}
      detail={walk?.words}
    />
  );
}

/** A waiting or near card. */
export function InLineView({card}: {card: LiveCard}) {
  const {t} = useText();
  const isShort = useIsShortScreen();
  const isNear = card.status === 'near';
  const look = STATUS_LOOKS[card.status];
  const state = isNear ? 'card.near' : 'card.waiting';
  return (
    <>
      <StaleNotice />
      <AlertWarning />
      <Pass
        {...look}
        loud={isNear}
        title={t(card.peopleAhead > 0 ? state : 'queue.next')}
        aside={<Freshness ink={isNear ? 'onFill' : look.tone} />}
        stub={
          <Row wrap gap="lg" style={styles.stub}>
            <PassCode
              value={card.code}
              size={QR_SIZE}
              label={t('card.qr', {number: card.number})}
            />
            <Text variant="small" ink="quiet" style={styles.hint}>
              {t('card.qrHint')}
            </Text>
          </Row>
        }>
        <View>
          <CardNumber card={card} />
          {!isShort && <Line ahead={card.peopleAhead} tone={look.tone} />}
        </View>
        <Figures queue={card.queue} number={card.number} />
        <View style={styles.advice}>
          <WhenToGo card={card} />
          <AlertPromise />
        </View>
      </Pass>
    </>
  );
}

const styles = StyleSheet.create({
  advice: {gap: space.sm, marginBottom: space.xs},
  stub: {justifyContent: 'center'},
  hint: {flexGrow: 1, flexBasis: 100},
});
