import {INBOX_LIMIT, type InboxItem} from '@companion/core';
import {StyleSheet} from 'react-native';
import {selectUserId} from '../../../data/account/slice';
import {useCatchUp} from '../../../data/connection/hooks';
import {useMarkReadMutation} from '../../../data/notifications/api';
import {selectInbox} from '../../../data/notifications/inboxSlice';
import {useAppSelector} from '../../../store/hooks';
import {useAction} from '../../hooks/useAction';
import {useText} from '../../hooks/useText';
import {space} from '../../theme';
import {Button, List, Screen, StaleNotice, VisitorScreen} from '../../ui';
import {InboxCard} from './parts/InboxCard';

const renderItem = ({item}: {item: InboxItem}) => <InboxCard item={item} />;

export function InboxScreen() {
  const {t} = useText();
  const source = useCatchUp();
  const userId = useAppSelector(selectUserId);
  const items = useAppSelector(selectInbox);
  const [markRead] = useMarkReadMutation();
  const {run, busy} = useAction(markRead);
  const ids = (items ?? [])
    .flatMap(item => (item.readAt ? [] : item.id))
    .slice(0, INBOX_LIMIT);
  if (!userId) {
    return <VisitorScreen of="inbox" />;
  }
  return (
    <Screen
      title={t('common.inbox')}
      footer={
        ids.length > 0 && (
          <Button
            kind="outlined"
            icon="check-all"
            label={t('inbox.markAll')}
            busy={busy}
            onPress={() => run({body: {ids}})}
          />
        )
      }>
      <StaleNotice style={styles.notice} />
      <List
        source={source}
        data={items}
        renderItem={renderItem}
        empty={{
          icon: 'bell-outline',
          title: t('inbox.empty'),
          hint: t('inbox.emptyHint'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: space.margin, marginBottom: space.sm},
});
