import { countOf, formatDay, formatNumber, localDay, type PastImport, pastImports } from '@grain/ledger';
import type { ImportName, UndoPlan } from '@grain/sheets';
import { type ReactElement, useState } from 'react';

import { loadSheets } from '@/features/export';
import { request, useFarm, useFarmQuery, useMay, useToday } from '@/features/session';
import { Button, confirm, Panel, Row, Text, toast, usePaged } from '@/ui';

import { KINDS } from './kinds';
import { showTotal } from './plan-totals';
import { saveBatches } from './save-batches';

const MOST_KEPT_SHOWN = 5;
const NONE: PastImport[] = [];

function describeUndo({ undone, totals, kept }: UndoPlan): string {
  const moves = totals.map(
    (total) => `${total.label}: from ${showTotal(total, total.before)} to ${showTotal(total, total.after)}`,
  );
  const stay =
    kept.length > 0
      ? [`${countOf(kept.length, 'record')} will stay.`, ...kept.slice(0, MOST_KEPT_SHOWN)]
      : [];
  const paragraphs = [[`${countOf(undone, 'record')} will be taken out or put back.`], moves, stay];
  return paragraphs.flatMap((lines) => (lines.length > 0 ? lines.join('\n') : [])).join('\n\n');
}

function describeImport({ kind, added, updated, updatedAt }: PastImport): string {
  return [
    formatDay(localDay(new Date(updatedAt))),
    added > 0 && `${countOf(added, KINDS[kind as ImportName]?.noun ?? 'record')} added`,
    updated > 0 && `${formatNumber(updated)} updated`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function PastImports({ onUndone }: { onUndone?: () => void }): ReactElement | null {
  const { records, member } = useFarm();
  const [today, isOwner] = [useToday(), useMay('owner')];
  const { shown, more } = usePaged(useFarmQuery(pastImports, []) ?? NONE);
  const [busyId, setBusyId] = useState<string>();

  async function undo(id: string): Promise<void> {
    const plan = await (await loadSheets()).planUndo(records.farm, id, { actor: member, today });
    const question = {
      title: 'Undo this import?',
      message: describeUndo(plan),
      yes: 'Undo the import',
      danger: true,
    };
    if (!(await confirm(question))) return;
    const problem = await saveBatches(records, plan.batches);
    if (problem) throw new Error(`${problem} Undo it again to finish.`);
    toast(plan.kept.length > 0 ? `Undone, but for ${countOf(plan.kept.length, 'record')}` : 'Import undone');
    onUndone?.();
  }

  async function press(id: string): Promise<void> {
    setBusyId(id);
    await request(() => undo(id));
    setBusyId(undefined);
  }

  if (shown.length === 0) return null;
  return (
    <>
      <Panel rows title="Earlier imports" testID="past-imports">
        {shown.map((past) => (
          <Row
            key={past.id}
            title={past.fileName ?? 'A file'}
            detail={describeImport(past)}
            value={
              isOwner && (
                <Button
                  label="Undo"
                  size="small"
                  busy={busyId === past.id}
                  disabled={busyId !== undefined}
                  onPress={() => press(past.id)}
                />
              )
            }
          />
        ))}
      </Panel>
      {more}
      {!isOwner && <Text variant="secondary">An Owner can undo an import.</Text>}
    </>
  );
}
