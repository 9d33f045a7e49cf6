import type {Bid} from '@companion/core';
import {memo} from 'react';
import {View} from 'react-native';
import {useBids} from '../../../../data/auction/hooks';
import {useMoment} from '../../../hooks/useMoment';
import {useText} from '../../../hooks/useText';
import {Card, Pending, Section, Text} from '../../../ui';
import {PriceLine} from './Lines';

const BidRow = memo(function Listed({bid}: {bid: Bid}) {
  const {t} = useText();
  const moment = useMoment();
  const bidder = t('auction.bidder', {alias: bid.alias});
  return (
    <View accessible role="listitem">
      <PriceLine
        label={`${bidder} · ${moment(bid.createdAt)}`}
        amount={bid.amount}
      />
    </View>
  );
});

export function BidHistory({lotId}: {lotId: string}) {
  const {t} = useText();
  const {bids, source} = useBids(lotId);
  return (
    <Section icon="history" title={t('auction.history')}>
      {!bids && <Pending source={source} />}
      {bids?.length === 0 && <Text ink="quiet">{t('auction.noBids')}</Text>}
      {bids && bids.length > 0 && (
        <Card role="list">
          {bids.map(bid => (
            <BidRow key={bid.id} bid={bid} />
          ))}
        </Card>
      )}
    </Section>
  );
}
