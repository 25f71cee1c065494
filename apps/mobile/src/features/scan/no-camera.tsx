import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import type { Camera } from '@/platform/camera-port';
import { Button, confirm, EmptyState } from '@/ui';

/** No page can open a browser's settings, so it says where they are. */
async function showBrowserSteps(camera: Camera): Promise<void> {
  const isDone = await confirm({
    title: 'Allow the camera',
    message:
      'Tap the icon beside the address at the top of the browser, open the settings for this site, and set Camera to Allow.',
    yes: 'Try again',
  });
  if (isDone) camera.tryAgain();
}

export function NoCamera({ camera, onLibrary }: { camera: Camera; onLibrary: () => unknown }): ReactElement {
  const library = { label: 'Pick from library', icon: Images, onPress: onLibrary };
  const settings = {
    label: 'Open settings',
    icon: Settings,
    onPress: camera.openSettings ?? (() => showBrowserSteps(camera)),
  };
  if (camera.state === 'insecure') {
    return (
      <EmptyState
        icon={CameraOff}
        title="The camera needs HTTPS"
        message="Browsers give the camera only to an address that starts with https. Ask whoever runs the farm’s server for one. Until then, take the photo with the phone’s own camera and pick it here."
      >
        <Button kind="primary" {...library} />
      </EmptyState>
    );
  }
  return camera.state === 'denied' ? (
    <EmptyState
      icon={CameraOff}
      title="Camera access is off"
      message="Grain Tickets needs the camera to photograph a ticket. Allow it in settings, or pick a photo that you already took."
    >
      <Button kind="primary" {...settings} />
      <Button {...library} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={CameraOff}
      title="The camera won’t start"
      message="There is none here, another app has it, or settings block it. You can still pick one photo of a ticket, or a whole glovebox of them."
    >
      <Button kind="primary" {...library} />
      <Button {...settings} />
      <Button label="Try the camera again" onPress={camera.tryAgain} />
    </EmptyState>
  );
}
