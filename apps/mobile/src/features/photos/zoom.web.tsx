import { type CSSProperties, type ReactElement, useImperativeHandle, useRef } from 'react';
import { type ReactZoomPanPinchContentRef, TransformComponent, TransformWrapper } from 'react-zoom-pan-pinch';

import type { ZoomProps } from './zoom-port';

const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };
const OFF = { disabled: true };
const KEYS = { disabled: false, animationTime: 0 };
const TAPPED_SCALE = 3;

export function Zoom({ ref, maxScale, isClose, onScale, children }: ZoomProps): ReactElement {
  const zoom = useRef<ReactZoomPanPinchContentRef>(null);
  const scaleNow = (): number => zoom.current?.instance.state.scale ?? 1;
  useImperativeHandle(ref, () => ({
    // Its step is added to the scale, and may be below zero.
    zoom: (scale) => void zoom.current?.zoomIn(scale - scaleNow(), 0),
  }));
  return (
    <>
      <TransformWrapper
        ref={zoom}
        maxScale={maxScale}
        disablePadding
        panning={{ disabled: !isClose }}
        trackPadPanning={{ disabled: !isClose }}
        keyboard={KEYS}
        wheel={OFF}
        doubleClick={OFF}
        onPinchStop={() => onScale(scaleNow())}
      >
        <TransformComponent
          wrapperProps={{
            role: 'group',
            'aria-label': 'Plus and minus zoom, and the arrows move the photo',
            onKeyUp: () => onScale(scaleNow()),
          }}
          wrapperStyle={{ ...FILL, cursor: 'grab' }}
          contentStyle={{ ...FILL, alignItems: 'center', justifyContent: 'center' }}
        >
          {children}
        </TransformComponent>
      </TransformWrapper>
      {/* The gestures would swallow a drag meant to scroll the screen, so they wait under this. */}
      {!isClose && (
        <div
          aria-hidden
          style={{ ...FILL, cursor: 'zoom-in' }}
          onClick={({ clientX, clientY }) => {
            void zoom.current?.zoomToPoint(TAPPED_SCALE, clientX, clientY, 0);
            onScale(TAPPED_SCALE);
          }}
        />
      )}
    </>
  );
}
