import {useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import type {Lot} from '../../../../data/auction/hooks';
import {useText} from '../../../hooks/useText';
import {Card, Fill, Row, Text, Thumbnail} from '../../../ui';
import {Credit} from '../../gallery/parts/Credit';
import {LeadNotice, priceOf, StatusLine} from './LotFacts';
import {PriceLine} from './Lines';

export const LotCard = memo(function Listed({lot}: {lot: Lot}) {
  const {t, local} = useText();
  const navigation = useNavigation();
  const {label, amount} = priceOf(lot);
  return (
    <Card onPress={() => navigation.navigate('Lot', {lotId: lot.id})}>
      <StatusLine lot={lot} />
      <Row>
        <Thumbnail path={lot.artwork.thumbnailUrl} icon="palette-outline" />
        <Fill>
          <Text variant="strong" numberOfLines={2}>
            {local(lot.artwork.title)}
          </Text>
          <Credit artwork={lot.artwork} />
        </Fill>
      </Row>
      <PriceLine label={t(label)} amount={amount} />
      <LeadNotice lot={lot} />
    </Card>
  );
}, isEqual);
