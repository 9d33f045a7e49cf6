import {memo} from 'react';
import {View} from 'react-native';
import {useBids} from '../../../../data/auction/hooks';
import {useText} from '../../../hooks/useText';
import {Card, Pending, Section, Text} from '../../../ui';
import {PriceLine} from './Lines';

export const BidHistory = memo(function History({lotId}: {lotId: string}) {
  const {t, moment} = useText();
  const {bids, source} = useBids(lotId);
  return (
    <Section icon="history" title={t('auction.history')}>
      {!bids && <Pending source={source} />}
      {bids?.length === 0 && <Text ink="quiet">{t('auction.noBids')}</Text>}
      {bids && bids.length > 0 && (
        <Card role="list">
          {bids.map(({id, alias, amount, createdAt}) => (
            <View key={id} accessible role="listitem">
              <PriceLine
                label={`${t('auction.bidder', {alias})} · ${moment(createdAt)}`}
                amount={amount}
              />
            </View>
          ))}
        </Card>
      )}
    </Section>
  );
});
