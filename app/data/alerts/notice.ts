import type {OngoingNotice} from '../../src/device/types';
import {formatMoment} from '../../src/locales/dates';
import type {RootState} from '../../store';
import {selectBooth} from '../catalogue/slice';
import {selectStaleSince, serverNow} from '../connection/slice';
import {selectLocale} from '../preferences/slice';
import type {LiveCard} from '../queue/liveCards';
import {cardLink} from './targets';
import {describePlace, selectTranslator} from './wording';

/** What Android's service shows for these active cards, the most urgent first. Null for none. */
export function noticeFor(
  state: RootState,
  [first, ...others]: LiveCard[],
): OngoingNotice | null {
  if (!first) {
    return null;
  }
  const t = selectTranslator(state);
  const nameOf = ({boothId, number}: LiveCard) =>
    [
      t('common.booth', {code: selectBooth(state, boothId)?.code ?? ''}),
      t('queue.number', {number}),
    ].join(' · ');
  const lines = [
    describePlace(t, first),
    ...others.map(card => `${nameOf(card)} · ${describePlace(t, card)}`),
  ];
  const staleSince = selectStaleSince(state);
  if (staleSince !== null) {
    const time = formatMoment(
      staleSince,
      selectLocale(state),
      serverNow(state),
    );
    lines[0] = `${t('queue.asOf', {time})} · ${lines[0]}`;
  }
  return {
    title: nameOf(first),
    body: lines.join('\n'),
    link: cardLink(first.id),
    channelName: t('alerts.placeChannel'),
  };
}
