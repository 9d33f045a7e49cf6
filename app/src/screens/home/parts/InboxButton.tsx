import {useNavigation} from '@react-navigation/native';
import {selectInbox} from '../../../../data/notifications/inboxSlice';
import {useAppSelector} from '../../../../store/hooks';
import {useText} from '../../../hooks/useText';
import {useColors} from '../../../theme';
import {RoundButton} from '../../../ui';

export function InboxButton() {
  const {t} = useText();
  const colors = useColors();
  const navigation = useNavigation();
  const unread = useAppSelector(
    state => selectInbox(state)?.filter(item => !item.readAt).length,
  );
  return (
    <RoundButton
      icon={unread ? 'bell-badge' : 'bell-outline'}
      color={unread ? colors.gold.fill : colors.text}
      label={unread ? t('home.unread', {unread}) : t('common.inbox')}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
