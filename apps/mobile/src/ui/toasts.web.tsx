import type { ReactElement } from 'react';
import { Toaster } from 'sonner';

import { useColors } from './theme';
import { fonts, size } from './tokens';

export { toast } from 'sonner';

/** sonner-native's authors advise this one in a browser, where theirs would bring Reanimated and its megabyte. */
export function Toasts(): ReactElement {
  const colors = useColors();
  return (
    <Toaster
      position="top-center"
      duration={3000}
      visibleToasts={2}
      offset={8}
      mobileOffset={8}
      toastOptions={{
        style: {
          background: colors.panel,
          border: `1px solid ${colors.edge}`,
          borderRadius: size.radius,
          color: colors.ink,
          fontFamily: fonts.strong,
          fontSize: '1rem',
          // A toast covers the header, whose buttons must still work. Back stays in sight.
          pointerEvents: 'none',
          marginLeft: size.control,
          maxWidth: `calc(100vw - ${size.control + 16}px)`,
        },
      }}
    />
  );
}
