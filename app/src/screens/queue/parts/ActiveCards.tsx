import {isActive} from '@companion/core';
import {useNavigation} from '@react-navigation/native';
import {useCards} from '../../../../data/queue/hooks';
import {useText} from '../../../hooks/useText';
import {SettingsRow} from '../../../ui';
import {CardSummary} from './CardSummary';

export function ActiveCards() {
  const {t} = useText();
  const navigation = useNavigation();
  const cards = useCards(card => isActive(card.status));
  return cards.length > 0 ? (
    cards.map(card => <CardSummary key={card.id} card={card} />)
  ) : (
    <SettingsRow
      icon="ticket-outline"
      title={t('home.noCards')}
      subtitle={t('home.noCardsHint')}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'Circles',
          params: {queueOpen: true},
        })
      }
    />
  );
}
