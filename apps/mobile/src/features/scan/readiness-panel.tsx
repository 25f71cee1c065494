import type { ReactElement } from 'react';

import { useFetched } from '@/features/session';
import { checkReadiness, type Readiness } from '@/platform/readiness';
import { Button, Chip, Fact, Panel } from '@/ui';

const LABELS: Record<keyof Readiness, string> = {
  app: 'The app opens',
  reader: 'Tickets are read',
  storage: 'Unsent work is kept',
};

export function ReadinessPanel(): ReactElement | null {
  const { value: ready, reload } = useFetched(checkReadiness, []);
  if (!ready) return null;
  return (
    <>
      <Panel title="With no signal" rows>
        {(Object.keys(LABELS) as (keyof Readiness)[]).map((part) => (
          <Fact key={part} label={LABELS[part]}>
            <Chip tone={ready[part] ? 'good' : 'warning'} label={ready[part] ? 'Ready' : 'Not yet'} />
          </Fact>
        ))}
      </Panel>
      {Object.values(ready).includes(false) && <Button label="Check again" onPress={reload} />}
    </>
  );
}
