import {
  LOCALES,
  queueLength,
  type Locale,
  type QueueState,
} from '@companion/core';
import {useEffect} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useConsole} from '../../../../data/staff/hooks';
import {loadFonts} from '../../../device/fonts';
import {useSize} from '../../../hooks/useSize';
import {useText} from '../../../hooks/useText';
import {queue as queueTexts} from '../../../locales/groups';
import {space} from '../../../theme';
import {
  BackButton,
  Button,
  Fill,
  Icon,
  Pending,
  Row,
  Screen,
  StaleNotice,
  Text,
  TypefaceContext,
} from '../../../ui';
import {fitNumber} from './fitNumber';
import {useBoothTitle} from './useBoothTitle';
import {useCalling} from './useCalling';
import {useUnserved} from './useUnserved';

const ALSO_CALLED_SHOWN = 3;
/** Below this width, five large captions take a third line from the number. */
const NARROW = 380;

/** Passers-by have not chosen this phone's language. */
function InEveryLanguage({text}: {text: Record<Locale, string>}) {
  const variant =
    useWindowDimensions().width < NARROW ? 'heading' : 'sheetTitle';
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
  return (
    <Fill onLayout={onLayout} style={styles.middle}>
      {size && (
        <TypefaceContext value="en">
          <Text
            role="status"
            variant="number"
            centred
            style={fitNumber(digits, size)}>
            {digits}
          </Text>
        </TypefaceContext>
      )}
    </Fill>
  );
}

/** For a booth with one phone. It is quiet, so as not to invite guests to press it. */
function CallComing({queue}: {queue: QueueState}) {
  const {t} = useText();
  const {call, calling, coming, steady} = useCalling(queue);
  return (
    <Button
      kind="outlined"
      label={
        coming ? t('console.call', {number: coming}) : t('failures.queue_empty')
      }
      busy={calling !== null}
      disabled={!steady || !coming}
      onPress={() => coming && call(coming)}
    />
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
    <Screen>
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
              text={over ? queueTexts.closed : queueTexts.nowServing}
            />
            <HugeNumber digits={String((!over && queue.nowServing) || '–')} />
          </>
        ) : (
          <Pending source={source} />
        )}
        {earlier.length > 0 && (
          <Row style={styles.middle}>
            <Icon name="bullhorn-outline" size={32} ink="go" />
            <Text
              variant="screenTitle"
              ink="go"
              allowFontScaling={false}
              style={styles.earlier}>
              {earlier.slice(0, ALSO_CALLED_SHOWN).reverse().join(' · ')}
            </Text>
          </Row>
        )}
        {queue && <CallComing queue={queue} />}
      </Fill>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sign: {gap: space.md, padding: space.lg},
  languages: {justifyContent: 'center', rowGap: 0, columnGap: space.lg},
  middle: {justifyContent: 'center'},
  earlier: {flexShrink: 1},
});
