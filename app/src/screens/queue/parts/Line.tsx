import times from 'lodash/times';
import {StyleSheet, View} from 'react-native';
import {radius, space, surface, useColors, type Tone} from '../../../theme';
import {Fill, Icon, Row, Text} from '../../../ui';

const MOST_DRAWN = 7;
const DRAWN_IN_A_CROWD = 5;

/** The queue as it would stand in the aisle: the holder moves up to the booth as those ahead leave. */
export function Line({ahead, tone}: {ahead: number; tone: Tone}) {
  const colors = useColors();
  const drawn = ahead > MOST_DRAWN ? DRAWN_IN_A_CROWD : ahead;
  return (
    <Row gap="xs" aria-hidden style={styles.line}>
      <Fill style={[styles.walked, {backgroundColor: colors[tone].outline}]} />
      <View style={[styles.end, {backgroundColor: colors[tone].fill}]}>
        <Icon name="paw" ink="onFill" />
      </View>
      {ahead > drawn && (
        <Text variant="caption" ink="quiet" maxFontSizeMultiplier={1}>
          {`+${ahead - drawn}`}
        </Text>
      )}
      <View style={styles.people}>
        {times(drawn, place => (
          <Icon key={place} name="account" size={22} ink="quiet" />
        ))}
      </View>
      <View style={[styles.end, surface(colors, tone)]}>
        <Icon name="storefront-outline" ink={tone} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {marginTop: space.xs},
  walked: {height: 4, borderRadius: radius.round},
  people: {flexDirection: 'row'},
  end: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
