import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { type ReactZoomPanPinchContentRef, TransformComponent, TransformWrapper } from 'react-zoom-pan-pinch';

import type { ZoomProps } from './zoom-port';

const FILL = { width: '100%', height: '100%' };
const OFF = { disabled: true };

export function Zoom({ ref, maxScale, isClose, onScale, children }: ZoomProps): ReactElement {
  const zoom = useRef<ReactZoomPanPinchContentRef>(null);
  useImperativeHandle(ref, () => ({
    // Its step is added to the scale, and may be below zero.
    zoom: (scale) => void zoom.current?.zoomIn(scale - zoom.current.instance.state.scale, 0),
  }));
  return (
    <TransformWrapper
      ref={zoom}
      maxScale={maxScale}
      disablePadding
      panning={{ disabled: !isClose }}
      wheel={OFF}
      doubleClick={OFF}
      onPinchStop={({ state }) => onScale(state.scale)}
    >
      <TransformComponent
        wrapperStyle={{ ...FILL, position: 'absolute' }}
        contentStyle={{ ...FILL, alignItems: 'center', justifyContent: 'center' }}
      >
        {children}
      </TransformComponent>
    </TransformWrapper>
  );
}
