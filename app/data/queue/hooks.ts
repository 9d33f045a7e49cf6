import {callDeadline, isActive} from '@companion/core';
import isEqual from 'lodash/isEqual';
import {useEffect, useReducer} from 'react';
import {useAppSelector} from '../../store/hooks';
import {useNow} from '../connection/hooks';
import {readCards, type LiveCard} from './liveCards';
import {selectQueue} from './queuesSlice';

export const useQueue = (boothId: string | undefined) =>
  useAppSelector(state => selectQueue(state, boothId));

/** The user's cards, or those that are `wanted`, the most urgent first. */
export function useCards(
  wanted: (card: LiveCard) => boolean = () => true,
): LiveCard[] {
  // An inline selector runs on each render, so a render at the deadline turns a called card into a no-show.
  const cards = useAppSelector(
    state => readCards(state).filter(wanted),
    isEqual,
  );
  const [, render] = useReducer((renders: number) => renders + 1, 0);
  const now = useNow(null);
  const calledAt = cards.find(card => card.status === 'called')?.calledAt;
  useEffect(() => {
    const timer = calledAt
      ? setTimeout(render, callDeadline(calledAt) - now)
      : undefined;
    return () => clearTimeout(timer);
  });
  return cards;
}

/** The user's active card for a booth, if they hold one. */
export const useCardAt = (boothId: string): LiveCard | undefined =>
  useCards(card => card.boothId === boothId && isActive(card.status))[0];
