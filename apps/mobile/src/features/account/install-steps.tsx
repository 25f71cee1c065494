import type { ReactElement } from 'react';

import type { Phone } from '@/platform/home-screen';
import { Inline, Stack, Text } from '@/ui';

const STEPS: Record<Phone, string[]> = {
  iphone: [
    'In Safari, tap Share: the square with an arrow. It may be under the ••• button.',
    'Tap Add to Home Screen, and then Add.',
  ],
  android: ['In Chrome, tap the ⋮ menu.', 'Tap Add to Home screen, and then Install.'],
};

/** How to put the web app on a phone's home screen. `last` is what to do once it is there. */
export function InstallSteps({ phone, last }: { phone: Phone; last: string }): ReactElement {
  return (
    <Stack gap="md">
      {[...STEPS[phone], last].map((step, at) => (
        <Inline key={step} gap="md" align="flex-start" wrap={false}>
          <Text variant="strong">{at + 1}</Text>
          <Stack grow>
            <Text>{step}</Text>
          </Stack>
        </Inline>
      ))}
    </Stack>
  );
}
