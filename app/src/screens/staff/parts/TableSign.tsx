import {LOCALES, queueLength, type Locale} from '@companion/core';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useConsole} from '../../../../data/staff/hooks';
import {loadFonts} from '../../../device/fonts';
import {useSize} from '../../../hooks/useSize';
import {
  console as consoleTexts,
  queue as queueTexts,
} from '../../../locales/groups';
import {space} from '../../../theme';
import {
  BackButton,
  Card,
  Fill,
  Pending,
  Row,
  Screen,
  StaleNotice,
  Text,
  TypefaceContext,
} from '../../../ui';
import {CallButtons} from './CallButtons';
import {useBoothTitle} from './useBoothTitle';
import {useUnserved} from './useUnserved';

/** Of the font's size: a bold digit's width with a little air, and a line's height. */
const DIGIT_WIDTH = 0.6;
const LEADING = 1.1;
const ALSO_CALLED_SHOWN = 4;

interface CaptionProps {
  text: Record<Locale, string>;
  variant: 'sheetTitle' | 'caption';
}

/** Passers-by have not chosen this phone's language. */
function InEveryLanguage({text, variant}: CaptionProps) {
  useEffect(() => LOCALES.forEach(locale => loadFonts(locale)), []);
  return (
    <Row wrap style={styles.languages}>
      {LOCALES.map(locale => (
        <TypefaceContext key={locale} value={locale}>
          <Text
            variant={variant}
            accessibilityLanguage={locale}
            allowFontScaling={false}>
            {text[locale]}
          </Text>
        </TypefaceContext>
      ))}
    </Row>
  );
}

/** As large as the room that is left allows. */
function HugeNumber({digits}: {digits: string}) {
  const [size, onLayout] = useSize();
  const fontSize = Math.floor(
    size
      ? Math.min(
          size.height / LEADING,
          size.width / digits.length / DIGIT_WIDTH,
        )
      : 0,
  );
  return (
    <Fill onLayout={onLayout} style={styles.middle}>
      {fontSize > 0 && (
        <TypefaceContext value="en">
          <Text
            role="status"
            variant="number"
            centred
            style={{fontSize, lineHeight: fontSize * LEADING}}>
            {digits}
          </Text>
        </TypefaceContext>
      )}
    </Fill>
  );
}

export function TableSign({boothId}: {boothId: string}) {
  const {queue, source} = useConsole(boothId);
  const called = useUnserved(queue).called.map(card => card.number);
  const earlier = called.filter(number => number !== queue?.nowServing);
  // Ending a queue moves it to its last number, whose holder is not being called.
  const over =
    queue &&
    !queue.queueOpen &&
    queueLength(queue) === 0 &&
    !called.includes(queue.nowServing);
  return (
    <Screen footer={queue && <CallButtons queue={queue} low />}>
      <Fill style={styles.sign}>
        <Row>
          <BackButton />
          <Fill>
            <Text
              variant="heading"
              role="heading"
              numberOfLines={2}
              allowFontScaling={false}>
              {useBoothTitle(boothId)}
            </Text>
          </Fill>
        </Row>
        <StaleNotice />
        {queue ? (
          <>
            <InEveryLanguage
              variant="sheetTitle"
              text={over ? queueTexts.closed : queueTexts.nowServing}
            />
            <HugeNumber digits={String((!over && queue.nowServing) || '–')} />
          </>
        ) : (
          <Pending source={source} />
        )}
        {earlier.length > 0 && (
          <Card tone="go" style={styles.earlier}>
            <InEveryLanguage variant="caption" text={consoleTexts.called} />
            <Text variant="screenTitle" ink="go" centred>
              {earlier.slice(0, ALSO_CALLED_SHOWN).reverse().join(' · ')}
            </Text>
          </Card>
        )}
      </Fill>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sign: {gap: space.md, padding: space.lg},
  languages: {justifyContent: 'center', rowGap: 0, columnGap: space.lg},
  middle: {justifyContent: 'center'},
  earlier: {gap: 0, paddingVertical: space.sm},
});
