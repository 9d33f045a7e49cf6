import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useConsole} from '../../../../data/staff/hooks';
import {useSteady} from '../../../hooks/useSteady';
import {useText} from '../../../hooks/useText';
import {space} from '../../../theme';
import {
  Pending,
  RoundButton,
  Screen,
  Scroll,
  StaleNotice,
  Strip,
} from '../../../ui';
import {CallButtons} from './CallButtons';
import {CalledCards} from './CalledCards';
import {EndQueueSheet} from './EndQueueSheet';
import {LastNumberSheet} from './LastNumberSheet';
import {LineCard} from './LineCard';
import {QueueControls, type SheetName} from './QueueControls';
import {ServeSheet} from './ServeSheet';
import {useUnserved} from './useUnserved';

const SHEETS = {
  serve: ServeSheet,
  lastNumber: LastNumberSheet,
  end: EndQueueSheet,
};

interface Props {
  boothId: string;
  switcher: ReactNode;
}

export function BoothConsole({boothId, switcher}: Props) {
  const {t, explain} = useText();
  const navigation = useNavigation();
  const {queue, source, stalled} = useConsole(boothId);
  const {called} = useUnserved(queue);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const OpenSheet = sheet && SHEETS[sheet];
  // When a card or a sheet goes, another control takes its place under the thumb.
  const steady = useSteady(
    [
      sheet,
      queue?.queueOpen,
      queue?.nowServing,
      called.map(card => card.number),
    ].join(),
  );

  return (
    <Screen
      title={t('common.boothConsole')}
      action={
        <RoundButton
          icon="fullscreen"
          label={t('console.tableSign')}
          onPress={() => navigation.navigate('NowServing', {boothId})}
        />
      }
      footer={queue && <CallButtons queue={queue} covered={sheet !== null} />}>
      {switcher}
      <StaleNotice style={styles.notice} />
      {queue && stalled && (
        <Strip tone="gold" text={explain(stalled)} style={styles.notice} />
      )}
      {queue ? (
        <Scroll source={source}>
          <View
            collapsable={false}
            style={[styles.content, !steady && styles.shifting]}>
            <LineCard queue={queue} />
            <CalledCards boothId={boothId} cards={called} />
            <QueueControls queue={queue} onOpen={setSheet} />
          </View>
        </Scroll>
      ) : (
        <Pending source={source} />
      )}
      {queue && OpenSheet && (
        <OpenSheet queue={queue} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: space.margin, marginVertical: space.xs},
  content: {gap: space.md},
  shifting: {pointerEvents: 'none'},
});
