import {isInLine} from '@companion/core';
import {selectUserId} from '../../../data/account/slice';
import {useCatchUp} from '../../../data/connection/hooks';
import {useCards} from '../../../data/queue/hooks';
import type {LiveCard} from '../../../data/queue/liveCards';
import {useAppSelector} from '../../../store/hooks';
import {useAlertsSeen} from '../../hooks/useAlertsSeen';
import type {ScreenProps} from '../../navigation/routes';
import {MissingScreen, Screen, Scroll, VisitorScreen} from '../../ui';
import {CalledView} from './parts/CalledView';
import {CardActions} from './parts/CardActions';
import {FinishedView} from './parts/FinishedView';
import {InLineView} from './parts/InLineView';
import {useCardPlace} from './parts/useCardPlace';

function StateView({card}: {card: LiveCard}) {
  if (card.status === 'called' && card.calledAt) {
    return <CalledView card={card} calledAt={card.calledAt} />;
  }
  return isInLine(card.status) ? (
    <InLineView card={card} />
  ) : (
    <FinishedView card={card} />
  );
}

function CardDetail({card}: {card: LiveCard}) {
  const {boothName, hallName} = useCardPlace(card.boothId);
  useAlertsSeen(card.id);
  return (
    <Screen
      title={boothName}
      subtitle={hallName}
      footer={<CardActions card={card} />}>
      {/* Each new state starts from the top, wherever the last one was scrolled to. */}
      <Scroll key={card.status} source={useCatchUp()}>
        <StateView card={card} />
      </Scroll>
    </Screen>
  );
}

export function QueueCardScreen({route}: ScreenProps<'QueueCard'>) {
  const [card] = useCards(({id}) => id === route.params.cardId);
  const userId = useAppSelector(selectUserId);
  const loaded = useAppSelector(state => state.personal.cards.loaded);
  const source = useCatchUp();
  if (!userId) {
    return <VisitorScreen of="tickets" />;
  }
  return card ? (
    <CardDetail key={card.id} card={card} />
  ) : (
    <MissingScreen loaded={loaded} source={source} />
  );
}
