import {formatMoney, minimumBid} from '@companion/core';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useLots, useLotStatus, type Lot} from '../../../data/auction/hooks';
import {useText} from '../../hooks/useText';
import type {ScreenProps} from '../../navigation/routes';
import {
  Card,
  Countdown,
  DetailScreen,
  MissingScreen,
  RoundButton,
  Row,
  StatTile,
  StatTiles,
  Text,
  type Source,
} from '../../ui';
import {Credit} from '../gallery/parts/Credit';
import {BidForm} from './parts/BidForm';
import {BidHistory} from './parts/BidHistory';
import {LeadNotice, priceOf, StatusLine} from './parts/LotFacts';
import {PriceLine} from './parts/PriceLine';

function LotDetail({lot, source}: {lot: Lot; source: Source}) {
  const {t, local} = useText();
  const navigation = useNavigation();
  const status = useLotStatus(lot);
  const isLive = status === 'live';
  const {label, amount} = priceOf(lot);
  return (
    <DetailScreen
      banner={lot.artwork.imageUrl}
      title={local(lot.artwork.title)}
      source={source}
      action={
        <RoundButton
          icon="arrow-expand"
          label={t('auction.viewArtwork')}
          onPress={() =>
            navigation.navigate('Artwork', {artworkId: lot.artworkId})
          }
        />
      }
      footer={<BidForm lot={lot} isLive={isLive} />}>
      <Credit artwork={lot.artwork} />
      <Card>
        <StatusLine lot={lot} />
        <LeadNotice lot={lot} />
        <StatTiles>
          <StatTile
            label={t(label)}
            value={formatMoney(amount)}
            unit={t('auction.currency')}
          />
        </StatTiles>
        {isLive && (
          <PriceLine label={t('auction.minimumBid')} amount={minimumBid(lot)} />
        )}
        {status !== 'closed' && (
          <Row wrap gap="xs" style={styles.clock}>
            <Text variant="small" ink="quiet">
              {t(isLive ? 'auction.endsIn' : 'auction.startsIn')}
            </Text>
            <Countdown
              variant="strong"
              until={isLive ? lot.endsAt : lot.startsAt}
            />
          </Row>
        )}
      </Card>
      <Text variant="small" ink="quiet">
        {t('auction.terms')}
      </Text>
      <BidHistory lotId={lot.id} />
    </DetailScreen>
  );
}

export function LotScreen({route}: ScreenProps<'Lot'>) {
  const {lots, source} = useLots();
  const lot = lots?.find(({id}) => id === route.params.lotId);
  return lot ? (
    // An alert can swap the lot, and an amount typed for one must not carry over.
    <LotDetail key={lot.id} lot={lot} source={source} />
  ) : (
    <MissingScreen loaded={Boolean(lots)} source={source} />
  );
}

const styles = StyleSheet.create({clock: {justifyContent: 'space-between'}});
