import {useWindowDimensions} from 'react-native';
import {space} from '../theme';

/** Equal tiles across a screen, `space.md` apart: as many as fit, so fewer with large text. */
export function useGrid(narrowestTile: number) {
  const {width, fontScale} = useWindowDimensions();
  const room = width - 2 * space.margin + space.md;
  const columns = Math.max(
    1,
    Math.floor(room / (narrowestTile * fontScale + space.md)),
  );
  return {columns, width: Math.floor(room / columns) - space.md};
}
