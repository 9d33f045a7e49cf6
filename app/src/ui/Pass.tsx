import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {radius, space, useColors, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {QrCode} from './QrCode';
import {Fill, Row} from './Row';
import {Text} from './Text';

const NOTCH = 20;

interface Props {
  /** The state, across the top. */
  title: string;
  icon: IconName;
  tone: Tone;
  /** Fills the top with the tone, for a state that must be seen from across an aisle. */
  loud?: boolean;
  /** Goes across from the title. */
  aside?: ReactNode;
  /** Goes under the perforation. */
  stub: ReactNode;
  children: ReactNode;
}

function Perforation({edge}: {edge: string}) {
  const {page, quiet} = useColors();
  const notch = (
    <View style={[styles.notch, {backgroundColor: page, borderColor: edge}]} />
  );
  return (
    <Row gap="xs" style={styles.perforation} aria-hidden>
      {notch}
      <Fill style={styles.holes}>
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={quiet}
            strokeOpacity={0.35}
            strokeWidth={1.5}
            strokeDasharray="6 6"
          />
        </Svg>
      </Fill>
      {notch}
    </Row>
  );
}

/** Something to hand over at a gate or a booth, cut like a paper ticket. */
export function Pass({title, icon, tone, loud, aside, stub, children}: Props) {
  const colors = useColors();
  const {fill, tint, outline} = colors[tone];
  const edge = loud ? fill : outline;
  const ink = loud ? 'onFill' : tone;
  return (
    <View
      style={[styles.pass, {backgroundColor: colors.card, borderColor: edge}]}>
      <Row gap="sm" style={[styles.top, {backgroundColor: loud ? fill : tint}]}>
        <Icon name={icon} size={22} ink={ink} />
        <Fill>
          <Text
            variant="heading"
            ink={ink}
            role="heading"
            aria-live="polite"
            maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </Fill>
        {aside}
      </Row>
      <View style={styles.body}>{children}</View>
      <Perforation edge={edge} />
      <View style={styles.stub}>{stub}</View>
    </View>
  );
}

/** A QR, over the same code in letters for staff to type. */
export function PassCode(qr: ComponentProps<typeof QrCode>) {
  return (
    <View style={styles.code}>
      <QrCode {...qr} />
      <Text variant="caption" ink="quiet" centred>
        {qr.value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pass: {borderWidth: 1, borderRadius: radius.sheet},
  top: {
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopLeftRadius: radius.sheet - 1,
    borderTopRightRadius: radius.sheet - 1,
  },
  body: {gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md},
  perforation: {marginHorizontal: -1, overflow: 'hidden'},
  holes: {marginHorizontal: NOTCH / 2},
  notch: {
    width: NOTCH,
    height: NOTCH,
    marginHorizontal: -NOTCH / 2,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  code: {gap: space.xs, marginTop: space.xs},
  stub: {gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg},
});
