import {callDeadline, eventTime} from '@companion/core';
import {createSelector} from '@reduxjs/toolkit';
import type {TFunction} from 'i18next';
import {i18n} from '../../src/locales';
import {selectLocale} from '../preferences/slice';
import type {LiveCard} from '../queue/liveCards';

/** For texts that are written while no screen is. */
export const selectTranslator = createSelector(selectLocale, locale =>
  i18n.getFixedT(locale),
);

/** Where an active card stands, in one line. */
export function describePlace(
  t: TFunction,
  {calledAt, queue, peopleAhead}: LiveCard,
): string {
  if (calledAt) {
    return t('queue.comeBy', {time: eventTime(callDeadline(calledAt))});
  }
  const ahead =
    peopleAhead > 0
      ? t('queue.aheadCount', {people: peopleAhead})
      : t('queue.next');
  return queue.nowServing > 0
    ? `${t('queue.nowServingNumber', {number: queue.nowServing})} · ${ahead}`
    : ahead;
}
