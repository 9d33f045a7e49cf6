import type {InboxItem} from '@companion/core';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {linkOf} from '../../../../data/alerts/targets';
import {useMarkReadMutation} from '../../../../data/notifications/api';
import {useAction} from '../../../hooks/useAction';
import {useMoment} from '../../../hooks/useMoment';
import {useText} from '../../../hooks/useText';
import {openLink} from '../../../navigation/links';
import {space} from '../../../theme';
import {Card, Icon, Pill, Row, Text} from '../../../ui';
import {CATEGORY_LOOKS} from './categoryLooks';

export const InboxCard = memo(function Listed({item}: {item: InboxItem}) {
  const {t, local} = useText();
  const moment = useMoment();
  const {id, category, targetId, readAt} = item;
  const body = local(item.body);
  const [markRead] = useMarkReadMutation();
  // Without signal it stays unread, and no toast covers the card that it opened.
  const {run} = useAction(markRead, {inline: targetId !== null});

  function open() {
    if (!readAt) {
      void run({body: {ids: [id]}});
    }
    if (targetId) {
      openLink(linkOf(item));
    }
  }

  return (
    <Card onPress={open} style={styles.card}>
      <Row wrap gap="sm">
        <Pill {...CATEGORY_LOOKS[category]} label={t(`alerts.${category}`)} />
        {!readAt && (
          <Row gap="xs">
            <Icon name="circle" size={10} ink="accent" />
            <Text variant="caption" ink="accent">
              {t('inbox.unread')}
            </Text>
          </Row>
        )}
        <Text variant="caption" ink="quiet" style={styles.time}>
          {moment(item.createdAt)}
        </Text>
      </Row>
      <Text variant={readAt ? 'body' : 'strong'}>{local(item.title)}</Text>
      {body !== '' && (
        <Text variant="small" ink="quiet">
          {body}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: space.sm},
  time: {marginLeft: 'auto'},
});
