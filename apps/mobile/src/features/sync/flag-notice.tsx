import type { Command, Flag } from '@grain/ledger';
import type { ReactElement } from 'react';

import { useCommand } from '@/features/session';
import { Button, Notice } from '@/ui';

/** A record's flags, on its own screen. Nothing while it has none. */
export function FlagNotice({
  flags,
  dismiss,
}: {
  flags: Flag[] | null;
  dismiss: Command;
}): ReactElement | null {
  const run = useCommand();
  if (!flags?.length) return null;
  return (
    <Notice tone="warning" title="Needs a look" message={flags.map(({ message }) => message).join('\n')}>
      <Button label="It is right" size="small" onPress={() => run(dismiss)} />
    </Notice>
  );
}
