import type { ReactElement, Ref } from 'react';

export interface Zooming {
  zoom: (scale: number) => void;
}

/** Fills its parent with a picture that can be pinched and, once it is close, dragged. */
export interface ZoomProps {
  ref: Ref<Zooming>;
  maxScale: number;
  isClose: boolean;
  /** A gesture has changed the scale. */
  onScale: (scale: number) => void;
  children: ReactElement;
}
