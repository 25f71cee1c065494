import type { Command } from '@grain/ledger';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useCommand, useFarm } from '@/features/session';
import { Button, confirm, toast } from '@/ui';

import type { SavedKind } from './use-save-form';

interface ActionProps<Kind> {
  kind: Kind;
  record: { id: string; name: string; archived: boolean };
  onDone?: () => void;
}

export function ArchiveButton({
  kind,
  record: { id, name, archived },
  onDone,
}: ActionProps<SavedKind>): ReactElement {
  const run = useCommand();
  async function toggle(): Promise<void> {
    const command: Command = {
      name: `${kind}.save`,
      input: { id, isNew: false, changes: { archived: !archived } },
    };
    if (!(await run(command)).ok) return;
    toast.success(archived ? `${name} is back in use` : `${name} is archived`);
    onDone?.();
  }
  return (
    <Button
      label={archived ? 'Restore' : 'Archive'}
      icon={archived ? ArchiveRestore : Archive}
      onPress={toggle}
    />
  );
}

export function DeleteButton({
  kind,
  record: { id, name },
  onDone,
}: ActionProps<'bin' | 'buyer' | 'contract'>): ReactElement {
  const { records } = useFarm();
  const run = useCommand();
  async function remove(): Promise<void> {
    const command: Command = { name: `${kind}.delete`, input: { id } };
    const question = {
      title: `Delete ${name}?`,
      message: 'This cannot be undone.',
      yes: `Delete ${kind}`,
      danger: true,
    };
    // Nobody is asked to confirm what the ledger will refuse: running it shows why not.
    if ((await records.preview(command)).ok && !(await confirm(question))) return;
    if (!(await run(command)).ok) return;
    toast.success(`${name} is deleted`);
    onDone?.();
  }
  return <Button label="Delete" kind="danger" icon={Trash} onPress={remove} />;
}
