import {Image} from 'expo-image';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Gradient} from '../device/Gradient';
import {settings} from '../device/settings';
import {radius, useColors} from '../theme';
import {Icon, type IconName} from './Icon';

interface Props {
  /** A path on our server. */
  path: string | null | undefined;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A cached image over a gradient, which shows while there is none. */
export function Picture({path, icon = 'paw', style}: Props) {
  const {accent} = useColors();
  return (
    <Gradient
      colors={[accent.outline, accent.tint]}
      style={[styles.frame, style]}>
      <Icon name={icon} size={32} ink="accent" />
      {path ? (
        <Image
          source={settings.apiUrl + path}
          recyclingKey={path}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Gradient>
  );
}

export function Thumbnail(props: Omit<Props, 'style'>) {
  return <Picture {...props} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  thumbnail: {width: 72, height: 72, borderRadius: radius.button},
});
