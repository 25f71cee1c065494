import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import type { ZoomProps } from './zoom-port';

export function Zoom({ ref, maxScale, isClose, onScale, children }: ZoomProps): ReactElement {
  const zoom = useRef<ResumableZoomRefType>(null);
  useImperativeHandle(ref, () => ({ zoom: (scale) => zoom.current?.zoom(scale) }));
  return (
    <ResumableZoom
      ref={zoom}
      style={{ flex: 1, alignSelf: 'stretch' }}
      maxScale={maxScale}
      extendGestures
      panEnabled={isClose}
      onGestureEnd={() => onScale(zoom.current?.getState().scale ?? 1)}
    >
      {children}
    </ResumableZoom>
  );
}
