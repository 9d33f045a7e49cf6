import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radius, space} from '../../../theme';
import {Fill, Picture, Text, Touchable, type IconName} from '../../../ui';

interface Props {
  picture?: string | null;
  icon?: IconName;
  title: string;
  detail: string;
  onPress(): void;
  /** Goes under the detail. */
  children?: ReactNode;
}

export function PictureRow({
  picture,
  icon,
  title,
  detail,
  onPress,
  children,
}: Props) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Picture path={picture} icon={icon} style={styles.picture} />
      <Fill>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" ink="quiet">
            {detail}
          </Text>
        ) : null}
        {children}
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  picture: {width: 52, height: 52, borderRadius: radius.button},
});
