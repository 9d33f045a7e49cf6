import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {radius, useColors} from '../theme';

/** The smallest code is 21 modules wide, so this border is at least four of any code's modules. */
const BORDER = 4 / 21;

interface Props {
  value: string;
  size: number;
  /** For screen readers. */
  label: string;
}

export function QrCode({value, size, label}: Props) {
  const {paper, ink} = useColors();
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode
        value={value}
        size={size}
        quietZone={size * BORDER}
        color={ink}
        backgroundColor={paper}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', overflow: 'hidden', borderRadius: radius.card},
});
