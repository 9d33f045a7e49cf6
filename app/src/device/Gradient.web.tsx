import {View, type ViewStyle} from 'react-native';
import type {GradientProps} from './types';

export function Gradient({colors, style, children}: GradientProps) {
  const fill = {backgroundImage: `linear-gradient(${colors.join()})`};
  return <View style={[style, fill as ViewStyle]}>{children}</View>;
}
