import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from './types';

/** From top to bottom. */
export function Gradient({colors, ...rest}: GradientProps) {
  return <LinearGradient colors={[...colors]} {...rest} />;
}
