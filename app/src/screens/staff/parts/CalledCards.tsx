import {callDeadline, type ConsoleCard} from '@companion/core';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  useServeNumberMutation,
  useSkipNoShowMutation,
} from '../../../../data/staff/api';
import {buzz} from '../../../device/buzz';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../hooks/useText';
import {space} from '../../../theme';
import {Button, Card, Countdown, Fill, Pill, Row, Text} from '../../../ui';
import {STATUS_LOOKS} from '../../queue/parts/statusLooks';

/** A booth that never scans piles up called cards, which would bury the controls below. */
const SHOWN_AT_FIRST = 4;
const WITH_BUZZ = {onDone: () => buzz('success')};

function CalledCard({boothId, card}: {boothId: string; card: ConsoleCard}) {
  const {t} = useText();
  const [skipNoShow] = useSkipNoShowMutation();
  const [serveNumber] = useServeNumberMutation();
  const skip = useAction(skipNoShow, WITH_BUZZ);
  const serve = useAction(serveNumber, WITH_BUZZ);
  const {number, calledAt} = card;
  const input = {id: boothId, body: {number}};
  const name = t('console.card', {number});
  return (
    <Card tone="go" role="group" aria-label={name} style={styles.card}>
      <Row wrap>
        <Text variant="title">{t('queue.number', {number})}</Text>
        <Pill {...STATUS_LOOKS.called} label={t('queue.called')} />
        <Fill />
        {calledAt && (
          <Countdown until={callDeadline(calledAt)} variant="heading" />
        )}
      </Row>
      <Row wrap gap="sm">
        <Button
          kind="outlined"
          label={t('console.skip')}
          accessibilityHint={name}
          busy={skip.busy}
          disabled={serve.busy}
          onPress={() => skip.run(input)}
          style={styles.button}
        />
        <Button
          tone="go"
          label={t('console.serve')}
          accessibilityHint={name}
          busy={serve.busy}
          disabled={skip.busy}
          onPress={() => serve.run(input)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

export function CalledCards({
  boothId,
  cards,
}: {
  boothId: string;
  cards: ConsoleCard[];
}) {
  const {t} = useText();
  const [all, setAll] = useState(false);
  const rows = cards.map(card => (
    <CalledCard key={card.number} boothId={boothId} card={card} />
  ));
  return (
    <>
      {rows.slice(0, SHOWN_AT_FIRST)}
      {cards.length > SHOWN_AT_FIRST && (
        <Button
          kind="plain"
          label={
            all
              ? t('console.showFewer')
              : t('console.showAll', {cards: cards.length})
          }
          onPress={() => setAll(!all)}
        />
      )}
      {all && rows.slice(SHOWN_AT_FIRST)}
    </>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: space.md, gap: space.sm},
  button: {flexGrow: 1, maxWidth: '100%'},
});
