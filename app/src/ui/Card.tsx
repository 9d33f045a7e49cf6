import {StyleSheet, View, type ViewProps} from 'react-native';
import {radius, space, surface, useColors, type Tone} from '../theme';
import {Touchable} from './Touchable';

interface Props extends ViewProps {
  tone?: Tone;
  onPress?: () => void;
}

export function Card({tone, onPress, style, ...rest}: Props) {
  const look = [styles.card, surface(useColors(), tone), style];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radius.card, padding: space.lg, gap: space.md},
});
