import type { ReactElement } from 'react';
import { Toaster } from 'sonner-native';

import { textStyles } from './text';
import { useColors } from './theme';
import { useRoomForBack } from './toast-place';
import { size } from './tokens';

export { toast } from 'sonner-native';

export function Toasts(): ReactElement {
  const colors = useColors();
  const marginLeft = useRoomForBack();
  return (
    <Toaster
      position="top-center"
      duration={3000}
      visibleToasts={2}
      toastOptions={{
        toastContainerStyle: { maxWidth: 480, alignSelf: 'center' },
        style: {
          backgroundColor: colors.panel,
          borderColor: colors.edge,
          borderWidth: 1,
          borderRadius: size.radius,
          ...(marginLeft > 0 && { marginLeft }),
        },
        titleStyle: { ...textStyles.caption, fontWeight: 'normal', color: colors.ink },
        descriptionStyle: { ...textStyles.secondary, color: colors.muted },
      }}
    />
  );
}
