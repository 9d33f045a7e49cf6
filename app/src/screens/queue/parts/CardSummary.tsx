import {useNavigation} from '@react-navigation/native';
import type {LiveCard} from '../../../../data/queue/liveCards';
import {Card, Text} from '../../../ui';

export function CardSummary({card}: {card: LiveCard}) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('QueueCard', {cardId: card.id})}>
      <Text variant="title">{card.number}</Text>
    </Card>
  );
}
