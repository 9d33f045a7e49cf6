import {
  CALL_WINDOW_MS,
  HOUR_MS,
  isActive,
  isInLine,
  type InboxItem,
} from '@companion/core';
import type {RootState} from '../../store';
import {itemsOf} from '../../store/ledger';
import {serverNow} from '../connection/slice';
import {readCards, type LiveCard} from '../queue/liveCards';
import {selectWantsQueueAlerts} from './access';

/** Anything older waits in the inbox, unread. */
const WORTH_A_BUZZ_MS = HOUR_MS;

/** The phone's copy of a card may lag behind its alert, so only a later state withdraws one. */
const HOLDS_WHILE = {near: isInLine, called: isActive};
type TurnKind = keyof typeof HOLDS_WHILE;

const isAboutTurn = (kind: string): kind is TurnKind => kind in HOLDS_WHILE;
const turnAlertId = (kind: string, cardId: string | null) =>
  `${kind}-${cardId}`;

/** A card's alerts are named after it, so that a later launch can take them down. */
export const alertIdOf = ({id, kind, targetId}: InboxItem): string =>
  isAboutTurn(kind) ? turnAlertId(kind, targetId) : id;

/** The alerts that this card has not yet outlived. */
export const standingAlertIds = ({
  id,
  status,
}: Pick<LiveCard, 'id' | 'status'>): string[] =>
  Object.entries(HOLDS_WHILE)
    .filter(([, holds]) => holds(status))
    .map(([kind]) => turnAlertId(kind, id));

const isOvertaken = (state: RootState, item: InboxItem) =>
  item.kind !== 'announcement' &&
  itemsOf(state.personal.inbox.byId).some(
    later =>
      later.targetId === item.targetId && later.createdAt > item.createdAt,
  );

function stillHolds(state: RootState, {kind, targetId, createdAt}: InboxItem) {
  const sentAt = Date.parse(createdAt);
  const age = serverNow(state) - sentAt;
  if (!isAboutTurn(kind)) {
    return (
      age < WORTH_A_BUZZ_MS && sentAt >= (state.personal.alerts.since ?? 0)
    );
  }
  const card = readCards(state).find(({id}) => id === targetId);
  return (
    selectWantsQueueAlerts(state) &&
    (card ? HOLDS_WHILE[kind](card.status) : age < CALL_WINDOW_MS)
  );
}

/** Whether a notification, however it came and however late, should alert now. */
export const isDue = (state: RootState, item: InboxItem): boolean =>
  !item.silent &&
  item.readAt === null &&
  !state.personal.alerts.raisedIds.includes(item.id) &&
  stillHolds(state, item) &&
  !isOvertaken(state, item);
