import type { FarmReader } from '@grain/ledger';
import { type DependencyList, type ReactElement, type ReactNode, useState } from 'react';

import { useFarmQuery } from '@/features/session';
import { Button, Panel, Row, space, Stack } from '@/ui';

const PAGE = 12;

interface PagedPanelProps<Item> {
  title: string;
  aside?: ReactNode;
  /** Newest first. */
  read: (farm: FarmReader, limit: number) => Promise<Item[]>;
  deps: DependencyList;
  row: (item: Item) => ReactElement;
  empty: { title: string; detail: string };
  testID: string;
}

/** A long list on a detail screen. It grows on request, so that what stands under it stays in reach. */
export function PagedPanel<Item>({ read, deps, row, empty, ...panel }: PagedPanelProps<Item>): ReactElement {
  const [shown, setShown] = useState(PAGE);
  const items = useFarmQuery((farm) => read(farm, shown + 1), [shown, ...deps]);
  return (
    <Panel rows {...panel}>
      {items?.length === 0 && <Row {...empty} />}
      {items?.slice(0, shown).map(row)}
      {items && items.length > shown && (
        <Stack style={{ padding: space.md }}>
          <Button
            label="Show older"
            spoken={`Show older ${panel.title.toLowerCase()}`}
            onPress={() => setShown(shown * 2)}
          />
        </Stack>
      )}
    </Panel>
  );
}
