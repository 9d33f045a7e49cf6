import {MINUTE_MS} from '@companion/core';
import type {Alert} from '../../src/device/types';
import type {RootState} from '../../store';
import {selectBooth} from '../catalogue/slice';
import {serverNow} from '../connection/slice';
import {minutesUntilNear, type LiveCard} from '../queue/liveCards';
import {cardLink} from './targets';
import {selectTranslator} from './wording';

/** Longer than the socket's heartbeat, so that a running app always moves a reminder before it rings. */
const SOONEST_MIN = 1;

export const reminderId = (cardId: string) => `reminder-${cardId}`;

/** Stands in for a card's next alert on a phone that will not hear it, counting from when its figures were last current. */
export function reminderFor(
  state: RootState,
  card: LiveCard,
): Alert & {at: number} {
  const t = selectTranslator(state);
  const {syncedAt, clockOffset} = state.connection;
  const untilNear = minutesUntilNear(card);
  const minutes = untilNear || card.waitMinutes;
  return {
    id: reminderId(card.id),
    title: t(untilNear > 0 ? 'alerts.maybeNear' : 'alerts.maybeCalled'),
    body: t('alerts.estimate', {
      number: card.number,
      code: selectBooth(state, card.boothId)?.code ?? '',
    }),
    link: cardLink(card.id),
    channel: {id: 'queue', name: t('alerts.queue')},
    at:
      (syncedAt ?? serverNow(state)) -
      clockOffset +
      Math.max(minutes, SOONEST_MIN) * MINUTE_MS,
  };
}
