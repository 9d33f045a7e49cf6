import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {useInk, type Ink} from './Text';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** A colour from the theme, in place of `ink`. */
  color?: string;
}

/** Never read aloud: whatever holds an icon carries the label. */
export function Icon({name, size = 20, ink = 'text', color}: Props) {
  const inkColor = useInk(ink);
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={color ?? inkColor}
      aria-hidden
    />
  );
}
