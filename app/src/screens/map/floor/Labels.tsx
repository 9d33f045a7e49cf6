import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useMapColors} from '../../../theme/map';
import {Text} from '../../../ui';
import type {Label} from '../layout/labels';

const LINE = 24;

const Lettering = memo(function Letters({
  label: {kind, text, at, size, width, upright},
  scale,
  color,
}: {
  label: Label;
  scale: number;
  color: string;
}) {
  return (
    <Text
      variant={kind === 'name' ? 'small' : 'label'}
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.label,
        upright && styles.upright,
        {
          left: at.x * scale - width / 2,
          top: at.y * scale - LINE / 2,
          width,
          fontSize: size,
          color,
        },
      ]}>
      {text}
    </Text>
  );
}, isEqual);

interface Props {
  labels: Label[];
  scale: number;
  selectedId?: string;
}

/** These grow by zooming, not with the system's text size. */
export const Labels = memo(function All({labels, scale, selectedId}: Props) {
  const {code, onRoute} = useMapColors();
  return labels.map(label => (
    <Lettering
      key={label.key}
      label={label}
      scale={scale}
      color={selectedId && label.boothId === selectedId ? onRoute : code}
    />
  ));
});

const styles = StyleSheet.create({
  label: {position: 'absolute', lineHeight: LINE, textAlign: 'center'},
  upright: {transform: [{rotate: '-90deg'}]},
});
