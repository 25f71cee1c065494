import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useMay } from '@/features/session';
import { PendingMark } from '@/features/sync';
import { EmptyState, type Glyph, Panel, Row, Screen } from '@/ui';

interface Entry {
  id: string;
  name: string;
  archived: boolean;
}

export interface EntrySheetProps<E> {
  /** Without one, the sheet adds. */
  entry?: E;
  onClose: () => void;
}

interface EntriesScreenProps<E> {
  title: string;
  table: 'buyers' | 'crops' | 'fields' | 'owners';
  addLabel: string;
  actions: ReactNode;
  entries: E[] | undefined;
  detailOf: (entry: E) => string;
  sheet: (props: EntrySheetProps<E>) => ReactElement;
  empty: { icon: Glyph; title: string; message: string };
  /** Above the entries. */
  children?: ReactNode;
}

/** One of the farm's lists. Anyone adds to it, but for owners; changing an entry takes the finance permission. */
export function EntriesScreen<E extends Entry>(props: EntriesScreenProps<E>): ReactElement {
  const { title, table, addLabel, actions, entries, detailOf, sheet: Sheet, empty, children } = props;
  const mayEdit = useMay('finance');
  const mayAdd = mayEdit || table !== 'owners';
  const [open, setOpen] = useState<{ entry?: E }>();
  const groups = [
    { title: 'In use', members: entries?.filter(({ archived }) => !archived) },
    { title: 'Archived', members: entries?.filter(({ archived }) => archived) },
  ];
  return (
    <Screen
      title={title}
      width="form"
      actions={actions}
      mainAction={mayAdd ? { label: addLabel, icon: Plus, onPress: () => setOpen({}) } : undefined}
    >
      {children}
      {entries?.length === 0 && <EmptyState {...empty} />}
      {groups.map(({ title: heading, members = [] }) =>
        members.length === 0 ? null : (
          <Panel key={heading} title={heading} rows testID={heading}>
            {members.map((entry) => (
              <Row
                key={entry.id}
                title={entry.name}
                detail={detailOf(entry)}
                value={<PendingMark table={table} id={entry.id} compact />}
                onPress={mayEdit ? () => setOpen({ entry }) : undefined}
              />
            ))}
          </Panel>
        ),
      )}
      {open && <Sheet entry={open.entry} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}
