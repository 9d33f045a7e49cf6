import type {LiveCard} from '../../../../data/queue/liveCards';
import {useText} from '../../../hooks/useText';
import {Pass, StaleNotice, Text} from '../../../ui';
import {CardNumber} from './CardNumber';
import {STATUS_LOOKS} from './statusLooks';

/** A served, cancelled or no-show card. It has no QR, since a scan would be refused. */
export function FinishedView({card}: {card: LiveCard}) {
  const {t} = useText();
  const {status, endReason} = card;
  const outcome =
    status === 'served' || status === 'noshow'
      ? status
      : (endReason ?? 'cancelled');
  return (
    <>
      <StaleNotice />
      <Pass
        {...STATUS_LOOKS[status]}
        title={t(`queue.${status}`)}
        stub={
          <>
            <Text variant="heading" centred>
              {t(`card.${outcome}`)}
            </Text>
            <Text ink="quiet" centred>
              {t(`card.${outcome}Hint`)}
            </Text>
          </>
        }>
        <CardNumber card={card} />
      </Pass>
    </>
  );
}
