import {isActive} from '@companion/core';
import {useCards} from '../../../../data/queue/hooks';
import {useText} from '../../../hooks/useText';
import {Divider} from '../../../ui';
import {ActiveCards} from '../../queue/parts/ActiveCards';
import {CardSummary} from '../../queue/parts/CardSummary';

const EARLIER_SHOWN = 10;

export function QueueCards() {
  const {t} = useText();
  const earlier = useCards(card => !isActive(card.status));
  return (
    <>
      <Divider label={t('tickets.cards')} />
      <ActiveCards />
      {earlier.length > 0 && <Divider label={t('tickets.earlier')} />}
      {earlier.slice(0, EARLIER_SHOWN).map(card => (
        <CardSummary key={card.id} card={card} />
      ))}
    </>
  );
}
