import {isActive, isInLine} from '@companion/core';
import difference from 'lodash/difference';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import {alerts} from '../../src/device/alerts';
import type {AppStore, RootState} from '../../store';
import {itemsOf} from '../../store/ledger';
import {watch} from '../../store/watch';
import {selectIsCutOff} from '../connection/slice';
import {readCards} from '../queue/liveCards';
import {selectQueueReach, selectWantsQueueAlerts} from './access';
import {standingAlertIds} from './due';
import {noticeFor} from './notice';
import {takeDown} from './raise';
import {reminderFor, reminderId} from './reminder';

const isFetching = ({api}: RootState) =>
  Object.values(api.queries).some(query => query?.status === 'pending');

/** All that the phone should be showing, or holding ready, for the user's cards. */
function planOf(state: RootState) {
  const cards = selectWantsQueueAlerts(state)
    ? readCards(state).filter(card => isActive(card.status))
    : [];
  const means = selectQueueReach(state) === 'granted' && alerts.background;
  const mustGuess =
    means === 'reminder' || (means === 'service' && selectIsCutOff(state));
  const reminders = cards
    .filter(card => mustGuess && isInLine(card.status))
    .map(card => reminderFor(state, card));
  const notice = means === 'service' ? noticeFor(state, cards) : null;
  return {
    alertIds: [
      ...cards.flatMap(standingAlertIds),
      ...reminders.map(reminder => reminder.id),
    ],
    // Undefined leaves the service as it is: the catch-up that ends the last card may yet bring its alert.
    notice: notice ?? (isFetching(state) ? undefined : null),
    reminders,
  };
}

/** Keeps Android's service and the reminders in step with the cards, and takes down the alerts that these outlive. */
export function followCards(store: AppStore): () => void {
  const leftByLastLaunch = itemsOf(store.getState().personal.cards.byId)
    .filter(card => isActive(card.status))
    .flatMap(card => [...standingAlertIds(card), reminderId(card.id)]);
  return watch(store, planOf, (plan, before) => {
    difference(before?.alertIds ?? leftByLastLaunch, plan.alertIds).forEach(
      takeDown,
    );
    if (plan.notice !== undefined && !isEqual(plan.notice, before?.notice)) {
      void alerts.keepAlive(plan.notice);
    }
    differenceWith(plan.reminders, before?.reminders ?? [], isEqual)
      // A time that has passed comes from an old cache, and has had its reminder.
      .filter(reminder => reminder.at > Date.now())
      .forEach(reminder => alerts.schedule(reminder));
  });
}
