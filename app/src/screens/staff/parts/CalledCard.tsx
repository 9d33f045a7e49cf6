import {callDeadline, type ConsoleCard} from '@companion/core';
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

const WITH_BUZZ = {onDone: () => buzz('success')};

export function CalledCard({
  boothId,
  card,
}: {
  boothId: string;
  card: ConsoleCard;
}) {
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
        <Text variant="title">{`#${number}`}</Text>
        <Pill tone="go" icon="bullhorn-outline" label={t('console.called')} />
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

const styles = StyleSheet.create({
  card: {paddingVertical: space.md, gap: space.sm},
  button: {flexGrow: 1, maxWidth: '100%'},
});
