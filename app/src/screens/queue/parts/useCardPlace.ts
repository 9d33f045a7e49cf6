import {
  useBooth,
  useCirclesAt,
  useHall,
} from '../../../../data/catalogue/hooks';
import {useText} from '../../../hooks/useText';

/** Who a queue is for, and where. A card can arrive before the catalogue that lists its booth. */
export function useCardPlace(boothId: string) {
  const {t, local, nameOf} = useText();
  const booth = useBooth(boothId);
  const circles = useCirclesAt(boothId);
  const hall = useHall(booth?.hall);
  const boothName = booth
    ? t('common.booth', {code: booth.code})
    : t('card.title');
  return {
    picture: circles[0]?.thumbnailUrl,
    boothName,
    hallName: local(hall?.name ?? {}),
    circleNames: circles.map(nameOf).join(' · ') || boothName,
  };
}
