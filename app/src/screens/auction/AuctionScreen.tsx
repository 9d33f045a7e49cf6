import {StyleSheet} from 'react-native';
import {useLots, type Lot} from '../../../data/auction/hooks';
import {useText} from '../../hooks/useText';
import {space} from '../../theme';
import {List, Screen, StaleNotice} from '../../ui';
import {LotCard} from './parts/LotCard';

const renderLot = ({item}: {item: Lot}) => <LotCard lot={item} />;

export function AuctionScreen() {
  const {t} = useText();
  const {lots, source} = useLots();
  return (
    <Screen title={t('common.auction')}>
      <StaleNotice style={styles.notice} />
      <List
        source={source}
        data={lots}
        renderItem={renderLot}
        initialNumToRender={5}
        windowSize={5}
        empty={{icon: 'gavel', title: t('auction.empty')}}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: space.margin, marginBottom: space.sm},
});
