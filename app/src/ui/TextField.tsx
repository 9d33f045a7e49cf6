import {useContext, useState, type ReactNode} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {fontFor} from '../device/fonts';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useText} from '../hooks/useText';
import {radius, space, TOUCH, typeScale, useColors} from '../theme';
import {Icon} from './Icon';
import {Fill, Row} from './Row';
import {Text, TypefaceContext} from './Text';
import {useTextScale} from './TextSize';
import {Touchable} from './Touchable';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
}

function Input({
  label,
  leading,
  trailing,
  ...rest
}: Props & {leading?: ReactNode; trailing?: ReactNode}) {
  const colors = useColors();
  const fontSize = typeScale.body.size * useTextScale(typeScale.body.maxScale);
  const [focused, setFocused] = useState(false);
  return (
    <Row
      gap="sm"
      style={[
        styles.box,
        {
          backgroundColor: colors.bar,
          borderColor: focused ? colors.accent.fill : colors.outline,
        },
      ]}>
      {leading}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        allowFontScaling={false}
        placeholderTextColor={colors.quiet}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          fontFor(useContext(TypefaceContext), 'regular'),
          {color: colors.text, fontSize},
        ]}
        {...rest}
      />
      {trailing}
    </Row>
  );
}

interface FieldProps extends Props {
  error?: string | null;
  /** A button on the same line as the box. */
  action?: ReactNode;
}

export function TextField({error, action, ...input}: FieldProps) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label" ink="quiet" aria-hidden>
        {input.label}
      </Text>
      <Row gap="sm">
        <Fill>
          <Input {...input} />
        </Fill>
        {action}
      </Row>
      {error ? (
        <Text variant="label" ink="urgent" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

export function SearchField(input: Props) {
  const clear = (
    <Touchable
      aria-label={useText().t('common.clear')}
      onPress={() => input.onChangeText?.('')}
      style={styles.clear}>
      <Icon name="close-circle" ink="quiet" />
    </Touchable>
  );
  return (
    <Input
      role="searchbox"
      enterKeyHint="search"
      maxLength={100}
      leading={<Icon name="magnify" ink="quiet" />}
      trailing={input.value ? clear : null}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  field: {gap: space.xs},
  box: {paddingLeft: space.md, borderWidth: 1, borderRadius: radius.button},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clear: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
