import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { Toaster } from 'sonner';

import { useColors } from './theme';
import { useRoomForBack } from './toast-place';
import { fonts, size } from './tokens';

export { toast } from 'sonner';

const CLEAR_OF_NOTCH = { top: 'calc(env(safe-area-inset-top) + 8px)', left: 8, right: 8 };

/** sonner-native's authors advise this one in a browser, where theirs would bring Reanimated and its megabyte. */
export function Toasts(): ReactElement {
  const colors = useColors();
  const marginLeft = useRoomForBack();
  return (
    <Toaster
      // Left to itself, it finds the direction by making the browser work out every style.
      dir="ltr"
      position="top-center"
      duration={3000}
      visibleToasts={2}
      theme={useColorScheme() === 'dark' ? 'dark' : 'light'}
      offset={CLEAR_OF_NOTCH}
      mobileOffset={CLEAR_OF_NOTCH}
      toastOptions={{
        style: {
          background: colors.panel,
          border: `1px solid ${colors.edge}`,
          borderRadius: size.radius,
          color: colors.ink,
          fontFamily: fonts.strong,
          fontSize: '1rem',
          whiteSpace: 'pre-line',
          // A toast covers the header, whose buttons must still work.
          pointerEvents: 'none',
          marginLeft,
          maxWidth: `calc(100vw - ${marginLeft + 16}px)`,
        },
      }}
    />
  );
}
