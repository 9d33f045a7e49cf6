import compact from 'lodash/compact';
import {useBooth, useCirclesAt} from '../../../../data/catalogue/hooks';
import {useText} from '../../../hooks/useText';

/** A booth's code and its Circles, such as "A-03 · Crème Bunny Atelier". */
export function useBoothTitle(boothId: string | undefined): string {
  const {nameOf} = useText();
  const code = useBooth(boothId)?.code;
  return compact([code, ...useCirclesAt(boothId).map(nameOf)]).join(' · ');
}
