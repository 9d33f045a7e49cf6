import {formatMoney} from '@companion/core';
import {useNavigation} from '@react-navigation/native';
import {useLots, type Lot} from '../../../data/auction/hooks';
import {useAlertsSeen} from '../../hooks/useAlertsSeen';
import {useText} from '../../hooks/useText';
import type {ScreenProps} from '../../navigation/routes';
import {
  Card,
  DetailScreen,
  MissingScreen,
  RoundButton,
  StatTile,
  StatTiles,
  Text,
  type Source,
} from '../../ui';
import {Credit} from '../gallery/parts/Credit';
import {BidBar} from './parts/BidBar';
import {BidHistory} from './parts/BidHistory';
import {LeadNotice, priceOf, StatusLine} from './parts/LotFacts';

function LotDetail({lot, source}: {lot: Lot; source: Source}) {
  const {t, local} = useText();
  const navigation = useNavigation();
  const {label, amount} = priceOf(lot);
  useAlertsSeen(lot.id);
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
      footer={<BidBar lot={lot} />}>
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
