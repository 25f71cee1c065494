import { type Bin, type Command, formatBushels } from '@grain/ledger';
import type { ReactElement } from 'react';

import { useNames } from '@/features/lists';
import { useFarm, useFarmQuery } from '@/features/session';
import { Figure, Panel, Row } from '@/ui';

import { BinPicture } from './bin-picture';
import { cropOf, formatFill } from './bin-words';

/** The bin as it stands, and as it will once the form holds a movement that the ledger would take. */
export function MovePreview({ bin, command }: { bin: Bin; command: Command<'bin.move'> }): ReactElement {
  const { records } = useFarm();
  const names = useNames();
  // The field changes no balance, and may not be on the list yet.
  const input = { ...command.input, fieldId: null };
  const after = useFarmQuery(async () => {
    const { ok, farm } = await records.preview({ ...command, input });
    return ok ? farm.get('bins', bin.id) : undefined;
  }, [JSON.stringify(input)]);
  const shown = after ?? bin;
  return (
    <Panel rows testID="move-preview">
      <Row
        leading={<BinPicture bin={shown} width={52} />}
        title={after && after.currentBu !== bin.currentBu ? 'After this' : 'Now'}
        detail={`${cropOf(shown, names)} · ${formatFill(shown)} of ${formatBushels(bin.capacityBu)}`}
        value={<Figure value={formatBushels(shown.currentBu)} unit="bu" size="medium" />}
      />
    </Panel>
  );
}
