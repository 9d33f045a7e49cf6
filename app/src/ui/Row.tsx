import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Moves what does not fit onto another line. */
  wrap?: boolean;
}

export function Row({gap = 'md', wrap, style, ...rest}: Props) {
  return (
    <View
      style={[styles.row, {gap: space[gap]}, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

/** Takes the room that is left in a row or a column. */
export function Fill({style, ...rest}: ViewProps) {
  return <View style={[styles.fill, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  fill: {flex: 1},
});
