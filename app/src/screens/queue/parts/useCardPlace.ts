import {
  useBooth,
  useCirclesAt,
  useHall,
} from '../../../../data/catalogue/hooks';
import {useText} from '../../../hooks/useText';

/** Who a queue is for, and where. The booth is undefined once the organiser has removed it. */
export function useCardPlace(boothId: string) {
  const {t, local, nameOf} = useText();
  const booth = useBooth(boothId);
  const hall = useHall(booth?.hall);
  const boothName = booth
    ? t('common.booth', {code: booth.code})
    : t('card.title');
  return {
    booth,
    boothName,
    hallName: local(hall?.name ?? {}),
    circleNames: useCirclesAt(boothId).map(nameOf).join(' · ') || boothName,
  };
}
