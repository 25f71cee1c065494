import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';

import type { Camera, CameraOptions } from './camera-port';

export function useCamera({ isOn, torch }: CameraOptions): Camera {
  const [permission, askAgain, lookAgain] = useCameraPermissions({ request: true });
  const [state, setState] = useState<Camera['state']>('starting');
  const camera = useRef<CameraView>(null);
  if (!isOn && state === 'ready') setState('starting');

  // The person may be coming back from the system's settings.
  useEffect(() => {
    const waking = AppState.addEventListener('change', (next) => next === 'active' && void lookAgain());
    return () => waking.remove();
  }, [lookAgain]);

  return {
    state: permission?.status === 'denied' ? 'denied' : state,
    view: isOn && permission?.granted && state !== 'missing' && (
      <CameraView
        ref={camera}
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={torch}
        onCameraReady={() => setState('ready')}
        onMountError={() => setState('missing')}
      />
    ),
    hasTorch: true,
    async takePhoto() {
      if (!camera.current) throw new Error('The camera is off');
      const { uri, width, height } = await camera.current.takePictureAsync({ quality: 0.95 });
      return { uri, width, height };
    },
    openSettings: () => Linking.openSettings(),
    tryAgain() {
      setState('starting');
      void askAgain();
    },
  };
}
