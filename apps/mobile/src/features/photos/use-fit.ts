import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/platform/photo';

/** The largest size at which a picture fits in the view that is given `onLayout`. Undefined until both are known. */
export function useFit(picture: Size | undefined): {
  fit: Size | undefined;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [room, setRoom] = useState<Size>();
  const scale = room && picture && Math.min(room.width / picture.width, room.height / picture.height);
  return {
    fit: picture && scale ? { width: picture.width * scale, height: picture.height * scale } : undefined,
    // A covered screen measures nothing, and should come back as it was.
    onLayout: ({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout),
  };
}
