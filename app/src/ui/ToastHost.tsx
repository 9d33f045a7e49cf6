import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useText} from '../hooks/useText';
import {radius, space, TOUCH, useColors} from '../theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {Fill, Row} from './Row';
import {Text} from './Text';
import {TextSize} from './TextSize';
import {dismissToast, useToasts, type Toast} from './toasts';
import {Touchable} from './Touchable';

const TIME_TO_READ_MS = 6000;
const TIME_TO_ACT_MS = 30_000;

function ToastCard({toast}: {toast: Toast}) {
  const {title, body, icon, tone, action} = toast;
  const colors = useColors();

  useEffect(() => {
    const timer = setTimeout(
      () => dismissToast(toast),
      toast.action ? TIME_TO_ACT_MS : TIME_TO_READ_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    dismissToast(toast);
    action?.onPress();
  }

  return (
    <View
      role="alert"
      style={[
        styles.toast,
        {backgroundColor: colors.raised, borderColor: colors[tone].fill},
      ]}>
      <Row>
        <Icon name={icon} size={24} ink={tone} />
        <Fill style={styles.words}>
          <Text variant="strong">{title}</Text>
          {body ? <Text variant="small">{body}</Text> : null}
        </Fill>
        <Touchable
          aria-label={useText().t('common.close')}
          onPress={() => dismissToast(toast)}
          style={styles.close}>
          <Icon name="close" ink="quiet" />
        </Touchable>
      </Row>
      {action && (
        <Button
          kind="outlined"
          label={action.label}
          onPress={act}
          style={styles.action}
        />
      )}
    </View>
  );
}

export function ToastHost() {
  const top = useSafeAreaInsets().top + space.sm;
  return (
    <View style={[styles.host, {top}]}>
      <TextSize pinned>
        {useToasts().map(toast => (
          <ToastCard key={toast.title + toast.body} toast={toast} />
        ))}
      </TextSize>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    paddingLeft: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  words: {paddingVertical: space.sm},
  close: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: {minHeight: TOUCH, marginRight: space.lg, marginBottom: space.sm},
});
