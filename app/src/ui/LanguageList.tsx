import {LOCALES, type Locale} from '@companion/core';
import {StyleSheet, View} from 'react-native';
import {LANGUAGE_NAMES} from '../locales';
import {space} from '../theme';
import {Card} from './Card';
import {Icon} from './Icon';
import {Fill, Row} from './Row';
import {Text, TypefaceContext} from './Text';

interface Props {
  chosen: Locale | null;
  onChoose(locale: Locale): void;
}

export function LanguageList({chosen, onChoose}: Props) {
  return (
    <View style={styles.list}>
      {LOCALES.map(locale => (
        <Card
          key={locale}
          tone={locale === chosen ? 'accent' : undefined}
          accessibilityLanguage={locale}
          onPress={() => onChoose(locale)}>
          <Row>
            <Fill>
              <TypefaceContext value={locale}>
                <Text variant="heading">{LANGUAGE_NAMES[locale]}</Text>
              </TypefaceContext>
            </Fill>
            <Icon
              name={locale === chosen ? 'check' : 'chevron-right'}
              size={24}
              ink={locale === chosen ? 'accent' : 'quiet'}
            />
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({list: {gap: space.md}});
