// In a browser expo-camera gives 640×480, which is too little to read.
import { type CSSProperties, useEffect, useRef, useState } from 'react';

import type { Camera, CameraOptions } from './camera-port';
import { blankCanvas } from './canvas';

const WANTED: MediaTrackConstraints = {
  facingMode: 'environment',
  width: { ideal: 2560 },
  height: { ideal: 1920 },
  // Not yet in TypeScript's declarations. It keeps the browser from cropping the picture to that shape.
  ...{ resizeMode: 'none' },
};
const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

function close(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export function useCamera({ isOn, torch }: CameraOptions): Camera {
  const [state, setState] = useState<Camera['state']>('starting');
  const [stream, setStream] = useState<MediaStream>();
  const [shape, setShape] = useState<Camera['shape']>();
  const [attempt, setAttempt] = useState(0);
  const video = useRef<HTMLVideoElement>(null);
  const track = stream?.getVideoTracks()[0];
  const hasTorch = Boolean(track && Reflect.get(track.getCapabilities(), 'torch'));

  useEffect(() => {
    if (!isOn || !window.isSecureContext) return undefined;
    let isLive = true;
    const opening = navigator.mediaDevices.getUserMedia({ video: WANTED });
    opening.then(
      (opened) => isLive && setStream(opened),
      (error: Error) => isLive && setState(error.name === 'NotAllowedError' ? 'denied' : 'missing'),
    );
    return () => {
      isLive = false;
      opening.then(close, () => undefined);
      setStream(undefined);
      setState((last) => (last === 'ready' ? 'starting' : last));
    };
  }, [isOn, attempt]);

  useEffect(() => {
    if (video.current && stream) video.current.srcObject = stream;
  }, [stream]);

  useEffect(() => {
    const light = { advanced: [{ torch } as MediaTrackConstraintSet] };
    if (hasTorch) track?.applyConstraints(light).catch(() => undefined);
  }, [track, hasTorch, torch]);

  return {
    state: window.isSecureContext ? state : 'insecure',
    view: stream && (
      <video
        ref={video}
        style={FILL}
        autoPlay
        muted
        playsInline
        aria-hidden
        onResize={({ currentTarget: { videoWidth: width, videoHeight: height } }) =>
          setShape({ width, height })
        }
        onLoadedData={() => setState('ready')}
      />
    ),
    shape,
    hasTorch,
    async takePhoto() {
      if (!video.current) throw new Error('The camera is off');
      const context = blankCanvas(video.current.videoWidth, video.current.videoHeight);
      context.drawImage(video.current, 0, 0);
      const frame = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
      return { uri: URL.createObjectURL(frame) };
    },
    openSettings: null,
    tryAgain() {
      setState('starting');
      setAttempt(attempt + 1);
    },
  };
}
