import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useText} from '../../../hooks/useText';
import {space} from '../../../theme';
import {Card, Divider, Icon, Row, Text} from '../../../ui';

const TILES = [
  {screen: 'Rally', label: 'common.rally', icon: 'stamper', tone: 'go'},
  {
    screen: 'Gallery',
    label: 'common.gallery',
    icon: 'palette-outline',
    tone: 'accent',
  },
  {screen: 'Auction', label: 'common.auction', icon: 'gavel', tone: 'gold'},
] as const;

export function MiniApps() {
  const {t} = useText();
  const navigation = useNavigation();
  return (
    <>
      <Divider label={t('home.atTheShow')} />
      <Row wrap gap="sm" style={styles.tiles}>
        {TILES.map(({screen, label, icon, tone}) => (
          <Card
            key={screen}
            onPress={() => navigation.navigate(screen)}
            style={styles.tile}>
            <Icon name={icon} size={30} ink={tone} />
            <Text variant="label" centred>
              {t(label)}
            </Text>
          </Card>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {alignItems: 'stretch'},
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
});
