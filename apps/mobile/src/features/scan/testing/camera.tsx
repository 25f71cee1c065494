/** expo-camera, with a ticket in front of the lens. */
import path from 'node:path';

import { type Ref, useEffect, useImperativeHandle } from 'react';

import { FIXTURES, uriOf } from '@/platform/testing/files';

export const TICKET = { uri: uriOf(path.join(FIXTURES, 'clear-corn.jpg')), width: 1600, height: 1200 };
export const permission = { status: 'granted' };

const ask = async () => undefined;

export function useCameraPermissions() {
  return [{ ...permission, granted: permission.status === 'granted' }, ask, ask];
}

export function CameraView({ ref, onCameraReady }: { ref: Ref<unknown>; onCameraReady: () => void }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => TICKET }));
  useEffect(onCameraReady, [onCameraReady]);
  return null;
}
