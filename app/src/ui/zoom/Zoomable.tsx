import {useEffect, useMemo, type ReactNode} from 'react';
import {useSize} from '../../hooks/useSize';
import {Fill} from '../Row';
import {confine, rectOf, scaleToFit, type Size} from './camera';
import {PanZoom} from './PanZoom';
import {usePanZoom} from './usePanZoom';

const MOST_ZOOM = 5;

interface Props extends Size {
  children: ReactNode;
}

function Fitted({frame, width, height, children}: Props & {frame: Size}) {
  const options = useMemo(() => {
    const content = {width, height};
    const scale = scaleToFit(rectOf(content), rectOf(frame));
    const limits = {
      frame,
      content,
      minScale: scale,
      maxScale: scale * MOST_ZOOM,
      slack: {x: 0, y: 0},
    };
    return {limits, initial: confine({x: 0, y: 0, scale}, limits)};
  }, [frame, width, height]);
  const control = usePanZoom(options);
  useEffect(() => control.moveTo(options.initial), [control, options]);
  return <PanZoom control={control}>{children}</PanZoom>;
}

/** Fits content of the given size into the room that is left, to be pinched, dragged and double-tapped. */
export function Zoomable(props: Props) {
  const [frame, onLayout] = useSize();
  return (
    <Fill onLayout={onLayout}>
      {frame && <Fitted frame={frame} {...props} />}
    </Fill>
  );
}
