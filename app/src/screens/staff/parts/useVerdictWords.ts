import compact from 'lodash/compact';
import {useBooth} from '../../../../data/catalogue/hooks';
import {useMoment} from '../../../hooks/useMoment';
import {useText} from '../../../hooks/useText';
import {useBoothTitle} from './useBoothTitle';
import type {Verdict} from './useScanning';

/** A verdict's name, why it was given, and what was scanned. */
export function useVerdictWords(verdict: Verdict) {
  const {t, local} = useText();
  const moment = useMoment();
  const {result, reason, usedAt, ticketType, number, prizeName} = verdict;
  const booth = useBoothTitle(verdict.boothId);
  const boothCode = useBooth(verdict.boothId)?.code;
  const cause = {
    valid: undefined,
    already_used: usedAt && t('scan.usedAt', {time: moment(usedAt)}),
    wrong_booth: booth && t('scan.belongsAt', {booth}),
    invalid: reason && t(`scan.${reason}`),
    not_yours: t('scan.notYoursHint'),
  }[result];
  const subject = compact([
    verdict.kind === 'ticket' && t('tickets.entry'),
    ticketType,
    number && t('console.card', {number}),
    boothCode,
    prizeName && `${t('scan.prize')} · ${local(prizeName)}`,
  ]).join(' · ');
  return {name: t(`scan.${result}`), cause, subject};
}
