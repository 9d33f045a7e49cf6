import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space, useColors} from '../theme';
import {BackButton} from './BackButton';
import {Fill, Row} from './Row';
import {Text} from './Text';
import {TextSize} from './TextSize';

interface Props {
  /** With a title comes a header, and outside the tabs a back button. */
  title?: string;
  subtitle?: string;
  /** At the header's right. */
  action?: ReactNode;
  /** Pinned at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. It does not scroll: put a `Scroll` or a `List` in it. */
export function Screen({title, subtitle, action, footer, children}: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const clear = {
    paddingTop: insets.top,
    paddingBottom: isTab || footer ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, and may cover the room left for it.
      keyboardVerticalOffset={isTab ? 0 : -insets.bottom}
      style={[styles.screen, {backgroundColor: colors.page}]}>
      <Fill style={clear}>
        {title !== undefined && (
          <Row style={styles.header}>
            {!isTab && <BackButton />}
            <Fill>
              <TextSize pinned>
                <Text
                  variant={isTab ? 'screenTitle' : 'sheetTitle'}
                  role="heading">
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" ink="quiet">
                    {subtitle}
                  </Text>
                ) : null}
              </TextSize>
            </Fill>
            {action}
          </Row>
        )}
        <Fill>{children}</Fill>
        {footer ? (
          <View
            style={[
              styles.footer,
              {
                backgroundColor: colors.bar,
                borderColor: colors.outline,
                paddingBottom: space.md + insets.bottom,
              },
            ]}>
            <TextSize pinned>{footer}</TextSize>
          </View>
        ) : null}
      </Fill>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  header: {
    minHeight: 76,
    paddingHorizontal: space.margin,
    paddingTop: space.lg,
    paddingBottom: space.md,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.margin,
    paddingTop: space.md,
    borderTopWidth: 1,
  },
});
