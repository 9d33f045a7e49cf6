import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {openAppSettings} from '../device/phone';
import {Scanner, useCameraAccess} from '../device/Scanner';
import {useText} from '../hooks/useText';
import {radius, useColors} from '../theme';
import {EmptyState} from './EmptyState';

/** A code that has been out of sight for this long is being shown anew. */
const OUT_OF_SIGHT_MS = 2500;

interface Props extends Pick<ViewProps, 'style'> {
  /** Called once for each showing of a code. */
  onCode(text: string): void;
  /** Holds back new codes, while one is being checked. */
  paused?: boolean;
}

/** The camera, or the way to allow it. */
export function Viewfinder({onCode, paused, style}: Props) {
  const {t} = useText();
  const colors = useColors();
  const {status, request} = useCameraAccess();
  const focused = useIsFocused();
  // With two codes in view, the camera reports now one and now the other.
  const seenAt = useRef(new Map<string, number>());

  function see(text: string) {
    const stillThere =
      Date.now() - (seenAt.current.get(text) ?? 0) < OUT_OF_SIGHT_MS;
    if (stillThere || !paused) {
      seenAt.current.set(text, Date.now());
    }
    if (!stillThere && !paused) {
      onCode(text);
    }
  }

  switch (status) {
    case 'undecided':
      return (
        <EmptyState
          icon="camera-outline"
          title={t('common.cameraNeeded')}
          action={{label: t('common.cameraAllow'), onPress: request}}
        />
      );
    case 'denied':
      return (
        <EmptyState
          icon="camera-off-outline"
          title={t('common.cameraDenied')}
          action={{label: t('common.openSettings'), onPress: openAppSettings}}
        />
      );
    case 'missing':
      return (
        <EmptyState
          icon="camera-off-outline"
          title={t('common.cameraMissing')}
        />
      );
    case 'granted':
      return (
        <View style={[styles.frame, {backgroundColor: colors.ink}, style]}>
          <Scanner
            active={focused}
            onCode={see}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.target, {borderColor: colors.paper}]} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  target: {
    width: 160,
    height: 160,
    borderWidth: 3,
    borderRadius: radius.card,
    opacity: 0.8,
  },
});
