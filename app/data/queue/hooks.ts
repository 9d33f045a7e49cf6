import isEqual from 'lodash/isEqual';
import {useAppSelector} from '../../store/hooks';
import {useNow} from '../connection/hooks';
import {readCards, type LiveCard} from './liveCards';
import {selectQueue} from './queuesSlice';

export const useQueue = (boothId: string | undefined) =>
  useAppSelector(state => selectQueue(state, boothId));

/** The user's cards, the most urgent first. */
export function useCards(): LiveCard[] {
  // An inline selector runs on each render, so a tick can turn a called card into a no-show.
  const cards = useAppSelector(state => readCards(state), isEqual);
  useNow(cards.some(card => card.status === 'called') ? 1000 : null);
  return cards;
}
