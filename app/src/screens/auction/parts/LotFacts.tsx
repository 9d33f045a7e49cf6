import type {AuctionLot} from '@companion/core';
import {StyleSheet} from 'react-native';
import {selectUserId} from '../../../../data/account/slice';
import {useLotStatus} from '../../../../data/auction/hooks';
import {useAppSelector} from '../../../../store/hooks';
import {useMoment} from '../../../hooks/useMoment';
import {useText} from '../../../hooks/useText';
import {Pill, Row, Strip, Text} from '../../../ui';

const STATUS_LOOKS = {
  scheduled: {icon: 'clock-outline', tone: 'accent'},
  live: {icon: 'gavel', tone: 'go'},
  closed: {icon: 'lock-outline', tone: 'neutral'},
} as const;

/** The figure that heads a lot, and the key of its label. */
export function priceOf({currentBid, startPrice, status}: AuctionLot) {
  const bidLabel = status === 'closed' ? 'finalBid' : 'currentBid';
  return {
    amount: currentBid ?? startPrice,
    label: `auction.${currentBid === null ? 'startPrice' : bidLabel}`,
  } as const;
}

export function StatusLine({lot}: {lot: AuctionLot}) {
  const {t} = useText();
  const moment = useMoment();
  const status = useLotStatus(lot);
  const times = [
    ...(status === 'scheduled'
      ? [t('auction.starts', {time: moment(lot.startsAt)})]
      : []),
    t(status === 'closed' ? 'auction.ended' : 'auction.ends', {
      time: moment(lot.endsAt),
    }),
  ];
  return (
    <Row wrap gap="sm" style={styles.line}>
      <Pill {...STATUS_LOOKS[status]} label={t(`auction.${status}`)} />
      <Text variant="caption" ink="quiet" style={styles.times}>
        {times.join('\n')}
      </Text>
    </Row>
  );
}

/** Nothing, unless the user leads. Only the server's word makes that a win: the phone may have missed a late bid. */
export function LeadNotice({lot}: {lot: AuctionLot}) {
  const {t} = useText();
  if (useAppSelector(selectUserId) !== lot.leaderUserId) {
    return null;
  }
  return lot.status === 'closed' ? (
    <Strip tone="gold" icon="trophy-outline" text={t('auction.won')} />
  ) : (
    <Strip tone="go" icon="check-circle-outline" text={t('auction.leading')} />
  );
}

const styles = StyleSheet.create({
  line: {justifyContent: 'space-between'},
  times: {flexShrink: 1, textAlign: 'right'},
});
