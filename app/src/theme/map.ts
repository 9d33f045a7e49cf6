import {useColors} from '.';
import {dark, light} from './palette';

/** The organiser's plan can be any colours, so each mark brings its own ground. */
const darkMap = {
  /** Beyond the plan's edges. */
  ground: '#2B303D',
  /** Under the plan: it shows through a transparent one, and stands in for a missing one. */
  paper: '#DDE0E7',
  /** Over the plan. */
  veil: '#080D1BB3',
  booth: '#1B2130E0',
  boothEdge: '#7C869C',
  code: dark.text,
  favourite: '#6B5514',
  card: '#24427F',
  route: '#8FB3FF',
  onRoute: dark.onFill,
  /** The line round a marker. */
  rim: dark.page,
  halo: '#8FB3FF4D',
  shadow: '0 2px 8px #00000066',
  chipShadow: '0 1px 4px #00000080',
};

export type MapColors = typeof darkMap;

const lightMap: MapColors = {
  ground: '#D5D9E1',
  paper: '#DDE0E7',
  veil: '#F4F5F84D',
  booth: '#FFFFFFD9',
  boothEdge: '#7B8496',
  code: light.text,
  favourite: '#F7DE8B',
  card: '#C3D5FB',
  route: light.accent.fill,
  onRoute: light.onFill,
  rim: light.card,
  halo: '#2F5FCC3D',
  shadow: '0 2px 8px #11182733',
  chipShadow: '0 1px 4px #1118274D',
};

export const useMapColors = (): MapColors =>
  useColors().isDark ? darkMap : lightMap;
