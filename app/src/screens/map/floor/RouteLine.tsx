import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useMapColors} from '../../../theme/map';
import type {Stroke} from '../layout/strokes';

const THICKNESS = 9;
const ARROW = 5;

interface Props {
  lines: Stroke[];
  arrows: Stroke[];
  scale: number;
}

/** Made of views, which unlike an Svg can reach far off the screen at no cost. */
export const RouteLine = memo(function Line({lines, arrows, scale}: Props) {
  const {route, onRoute} = useMapColors();
  const lay = (
    {at, angle}: Stroke,
    width: number,
    height: number,
    turn = 0,
  ) => ({
    left: at.x * scale - width / 2,
    top: at.y * scale - height / 2,
    width,
    height,
    transform: [{rotate: `${(angle + turn).toFixed(4)}rad`}],
  });
  return (
    <>
      {lines.map(line => (
        <View
          key={line.key}
          testID="route"
          style={[
            styles.line,
            lay(line, line.length * scale + THICKNESS, THICKNESS),
            {backgroundColor: route},
          ]}
        />
      ))}
      {arrows.map(arrow => (
        <View
          key={arrow.key}
          style={[
            styles.arrow,
            lay(arrow, ARROW, ARROW, Math.PI / 4),
            {borderColor: onRoute},
          ]}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  line: {position: 'absolute', borderRadius: THICKNESS / 2},
  arrow: {position: 'absolute', borderTopWidth: 1.5, borderRightWidth: 1.5},
});
