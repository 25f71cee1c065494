import type { ReactElement } from 'react';

import { useEnterFarm } from '@/features/account/use-enter-farm';
import { request, type UnsentWork, useFarms } from '@/features/session';
import { Button, Notice } from '@/ui';

import { whatIsUnsent } from './sync-summary';

function whatBecomesOf({ farm, access, refused }: UnsentWork): string {
  if (access === 'removed')
    return `You are no longer on the team at ${farm.name}. It is kept on this device, and goes once you are invited again.`;
  if (access === 'suspended') return 'It is kept on this device, and goes once an Owner confirms you.';
  if (refused > 0) return 'The server turned some of it down. Open that farm to see why.';
  return 'It is kept on this device, and goes as soon as there is a signal.';
}

/** The work that waits for the person's other farms. */
export function UnsentElsewhere(): ReactElement {
  const enter = useEnterFarm();
  return (
    <>
      {useFarms().elsewhere.map((work) => (
        <Notice
          key={work.farm.id}
          tone="warning"
          title={`Not sent to ${work.farm.name}: ${whatIsUnsent([work])}`}
          message={whatBecomesOf(work)}
        >
          <Button label={`Open ${work.farm.name}`} onPress={() => request(() => enter(work.farm))} />
        </Notice>
      ))}
    </>
  );
}
