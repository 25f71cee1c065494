import type { ReactNode } from 'react';

import type { PickedPhoto, Size } from './photo';

export interface Camera {
  /** `missing`: there is no camera, or another app has it. `insecure`: the page is not on HTTPS. */
  state: 'starting' | 'ready' | 'denied' | 'missing' | 'insecure';
  /** The live picture. It fills its parent. */
  view: ReactNode;
  /** The picture's size, where it is shown whole and so may leave bands beside it. */
  shape?: Size;
  hasTorch: boolean;
  takePhoto(): Promise<PickedPhoto>;
  /** Null where the app cannot open them, as in a browser. */
  openSettings: (() => Promise<void>) | null;
  tryAgain(): void;
}

export interface CameraOptions {
  /** False turns the camera off: the screen is covered, or busy with a photo. */
  isOn: boolean;
  torch: boolean;
}
