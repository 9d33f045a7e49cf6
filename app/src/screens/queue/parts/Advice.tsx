import {StyleSheet, View} from 'react-native';
import {radius, surface, useColors, type Tone} from '../../../theme';
import {Fill, Icon, Row, Text, type IconName} from '../../../ui';

interface Props {
  icon: IconName;
  tone: Tone;
  title?: string;
  detail?: string;
}

/** One thing for the holder to do or know. */
export function Advice({icon, tone, title, detail}: Props) {
  return (
    <Row accessible>
      <View style={[styles.tile, surface(useColors(), tone)]}>
        <Icon name={icon} size={22} ink={tone} />
      </View>
      <Fill>
        {title ? <Text variant="strong">{title}</Text> : null}
        {detail ? (
          <Text variant="small" ink="quiet">
            {detail}
          </Text>
        ) : null}
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
