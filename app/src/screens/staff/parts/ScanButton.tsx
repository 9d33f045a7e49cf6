import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useText} from '../../../hooks/useText';
import {space} from '../../../theme';
import {Card, Icon, Text} from '../../../ui';

export function ScanButton({boothId}: {boothId: string}) {
  const {t} = useText();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('StaffScan', {boothId})}
      style={styles.button}>
      <Icon name="qrcode-scan" size={32} />
      <Text variant="label" centred maxFontSizeMultiplier={1.3}>
        {t('common.scan')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xs,
  },
});
