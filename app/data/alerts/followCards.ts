import {isActive, isInLine, type QueueCard} from '@companion/core';
import difference from 'lodash/difference';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import {alerts} from '../../src/device/alerts';
import type {AppStore, RootState} from '../../store';
import {itemsOf} from '../../store/ledger';
import {watch} from '../../store/watch';
import {readCards} from '../queue/liveCards';
import {selectQueueReach, selectWantsQueueAlerts} from './access';
import {standingAlertIds} from './due';
import {noticeFor} from './notice';
import {takeDown} from './raise';
import {reminderFor, reminderId} from './reminder';

const alertIdsOf = (cards: QueueCard[]) =>
  cards.flatMap(card => [
    ...standingAlertIds(card),
    ...(isInLine(card.status) ? [reminderId(card.id)] : []),
  ]);

/** All that the phone should be showing, or holding ready, for the user's cards. */
function planOf(state: RootState) {
  const cards = selectWantsQueueAlerts(state)
    ? readCards(state).filter(card => isActive(card.status))
    : [];
  const means = selectQueueReach(state) === 'granted' && alerts.background;
  return {
    alertIds: alertIdsOf(cards),
    notice: means === 'service' ? noticeFor(state, cards) : null,
    reminders: cards
      .filter(card => means === 'reminder' && isInLine(card.status))
      .map(card => reminderFor(state, card)),
  };
}

/** Keeps Android's service and iOS's reminders in step with the cards, and takes down the alerts that these outlive. */
export function followCards(store: AppStore): () => void {
  const leftByLastLaunch = alertIdsOf(
    itemsOf(store.getState().personal.cards.byId),
  );
  return watch(store, planOf, (plan, before) => {
    difference(before?.alertIds ?? leftByLastLaunch, plan.alertIds).forEach(
      takeDown,
    );
    if (!isEqual(plan.notice, before?.notice)) {
      void alerts.keepAlive(plan.notice);
    }
    differenceWith(plan.reminders, before?.reminders ?? [], isEqual)
      // A time that has passed comes from an old cache, and has had its reminder.
      .filter(reminder => reminder.at > Date.now())
      .forEach(reminder => alerts.schedule(reminder));
  });
}
