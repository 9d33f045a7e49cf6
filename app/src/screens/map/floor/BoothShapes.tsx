import type {Booth, Rect} from '@companion/core';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../../theme';
import {useMapColors} from '../../../theme/map';
import type {Sight} from '../layout/framing';

interface Props {
  /** Those in sight. */
  booths: Booth[];
  sight: Sight;
  favouriteIds: string[];
  cardIds: string[];
  selectedId?: string;
}

const tenths = (value: number) => Math.round(value * 10) / 10;

function outline(rect: Rect, {area, scale}: Sight): string {
  const x = tenths((rect.x - area.x) * scale);
  const y = tenths((rect.y - area.y) * scale);
  const r = Math.min(6, Math.floor((Math.min(rect.w, rect.h) * scale) / 10));
  const w = tenths(rect.w * scale - 2 * r);
  const h = tenths(rect.h * scale - 2 * r);
  return r
    ? `M${x} ${y}m${r} 0h${w}q${r} 0 ${r} ${r}v${h}q0 ${r} -${r} ${r}h-${w}q-${r} 0 -${r} -${r}v-${h}q0 -${r} ${r} -${r}z`
    : `M${x} ${y}h${w}v${h}h-${w}z`;
}

/** Every booth in sight, as one path for each colour. Android draws an Svg into a bitmap, so it is never much larger than the screen. */
export const BoothShapes = memo(function Shapes({
  booths,
  sight,
  favouriteIds,
  cardIds,
  selectedId,
}: Props) {
  const {gold} = useColors();
  const map = useMapColors();
  const {area, scale} = sight;
  const pathOf = (chosen: Booth[]) =>
    chosen.map(booth => outline(booth, sight)).join('');
  const marked = [
    {ids: new Set(favouriteIds), fill: map.favourite, stroke: gold.fill},
    {ids: new Set(cardIds), fill: map.card, stroke: map.route},
    {ids: new Set([selectedId]), fill: map.route, stroke: map.route},
  ];
  const side = Math.min(booths[0]?.w ?? 0, booths[0]?.h ?? 0) * scale;
  return (
    <Svg
      width={Math.round(area.w * scale)}
      height={Math.round(area.h * scale)}
      style={[styles.sheet, {left: area.x * scale, top: area.y * scale}]}>
      <Path
        d={pathOf(booths)}
        fill={map.booth}
        stroke={map.boothEdge}
        strokeWidth={Math.min(1, side / 12)}
      />
      {marked.map(({ids, ...paint}) => (
        <Path
          key={paint.fill}
          d={pathOf(booths.filter(({id}) => ids.has(id)))}
          strokeWidth={1.5}
          {...paint}
        />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({sheet: {position: 'absolute'}});
