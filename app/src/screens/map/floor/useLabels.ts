import type {Booth} from '@companion/core';
import sortBy from 'lodash/sortBy';
import {useMemo} from 'react';
import {selectCirclesAt} from '../../../../data/catalogue/slice';
import {useAppStore} from '../../../../store/hooks';
import {useText} from '../../../hooks/useText';
import {middleOf} from '../../../ui';
import type {Sight} from '../layout/framing';
import {boothLabels, rowLabels, rowsOf} from '../layout/labels';

const MOST_LABELS = 150;
/** No code fits a booth that is smaller than this on screen. */
const TINY = 14;

/** Codes where they can be read, and row letters until then. Of too many, the outermost are left out. */
export function useLabels(
  booths: Booth[],
  inSight: Booth[],
  {area, scale}: Sight,
) {
  const {nameOf} = useText();
  const store = useAppStore();
  const rows = useMemo(() => rowsOf(booths), [booths]);
  return useMemo(() => {
    const nameAt = ({id}: Booth) =>
      selectCirclesAt(store.getState(), id).map(nameOf).join(' / ');
    const labels = [
      ...rowLabels(rows, area, scale),
      ...inSight
        .filter(({w, h}) => Math.min(w, h) * scale > TINY)
        .flatMap(booth => boothLabels(booth, scale, nameAt)),
    ];
    const {x, y} = middleOf(area);
    const kept = new Set(
      sortBy(labels, ({at}) =>
        Math.max(Math.abs(at.x - x) / area.w, Math.abs(at.y - y) / area.h),
      ).slice(0, MOST_LABELS),
    );
    return labels.filter(label => kept.has(label));
  }, [rows, inSight, area, scale, nameOf, store]);
}
