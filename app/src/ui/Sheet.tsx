import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useText} from '../hooks/useText';
import {radius, space, useColors, type Tone} from '../theme';
import {Button} from './Button';
import {Row} from './Row';
import {Text} from './Text';
import {TextSize} from './TextSize';

interface Props {
  title: string;
  onClose(): void;
  closeLabel?: string;
  /** The main button, paired with the one that closes. */
  confirm?: {
    label: string;
    onPress(): void;
    tone?: Tone;
    busy?: boolean;
    disabled?: boolean;
  };
  children?: ReactNode;
}

/** A question or a short form, shown for as long as it is mounted. It covers the toasts. */
export function Sheet({title, onClose, closeLabel, confirm, children}: Props) {
  const {t} = useText();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  // It would stay on top of the card that a tapped alert opens.
  useEffect(
    () => navigation?.addListener('blur', onClose),
    [navigation, onClose],
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.scrim,
          {backgroundColor: colors.scrim, paddingTop: insets.top},
        ]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.outside}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.card,
              paddingBottom: space.margin + insets.bottom,
            },
          ]}>
          <View style={[styles.handle, {backgroundColor: colors.outline}]} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <TextSize>
              <Text variant="sheetTitle" role="heading">
                {title}
              </Text>
              {children}
              <Row wrap gap="sm">
                <Button
                  kind="outlined"
                  label={
                    closeLabel ?? t(confirm ? 'common.cancel' : 'common.close')
                  }
                  onPress={onClose}
                  style={styles.button}
                />
                {confirm && <Button {...confirm} style={styles.button} />}
              </Row>
            </TextSize>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1},
  outside: {flex: 1, minHeight: space.xl},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.md,
    borderRadius: radius.round,
  },
  content: {gap: space.lg, paddingHorizontal: space.margin},
  button: {flexGrow: 1, maxWidth: '100%', minWidth: '45%'},
});
