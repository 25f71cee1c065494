import { allCrops, countOf, formatNumber, itemsOf } from '@grain/ledger';
import type { ImportName, ImportPlan } from '@grain/sheets';
import { type ReactElement, useState } from 'react';

import { newId, useFarm, useFarmQuery, useToday } from '@/features/session';
import { Button, Checkbox, Notice, type Option, Panel, ProgressBar, Screen, Select, Text } from '@/ui';

import { type SheetProps, SpellingChoices } from './column-choices';
import { FilePanel } from './file-panel';
import { KINDS } from './kinds';
import { PlanSample, PlanSummary } from './plan-summary';
import { PlanTotals, PlanUpdates } from './plan-totals';
import { ProblemList } from './problem-list';
import { useWorkedOut } from './use-worked-out';

interface PreviewScreenProps extends SheetProps {
  kind: ImportName;
  onClose: () => void;
  onImport: (plan: ImportPlan) => unknown;
}

function byName(entries: { name: string }[], chosen: string): Option[] {
  const names = new Set([...entries.map(({ name }) => name), ...(chosen ? [chosen] : [])]);
  return [...names].map((name) => ({ value: name, label: name }));
}

function actionOf({ added, updated }: ImportPlan, noun: string): string {
  if (added === 0) return updated > 0 ? `Update ${countOf(updated, noun)}` : 'Nothing new to import';
  return `Import ${countOf(added, noun)}${updated > 0 ? ` and update ${formatNumber(updated)}` : ''}`;
}

export function PreviewScreen({ kind, onClose, onImport, ...file }: PreviewScreenProps): ReactElement {
  const { library, name: fileName, table, spelling } = file.sheet;
  const { noun, given: mayGive } = KINDS[kind];
  const { records, member } = useFarm();
  const today = useToday();
  const [buyer, setBuyer] = useState('');
  const [crop, setCrop] = useState('');
  const buyers = useFarmQuery((farm) => itemsOf(farm, 'buyers'), []) ?? [];
  const crops = useFarmQuery(allCrops, []) ?? [];
  const [overwrite, setOverwrite] = useState(false);
  const hasNo = (field: 'buyer' | 'crop'): boolean =>
    mayGive.includes(field) && table.matches[field] === undefined;
  const given = { buyer: hasNo('buyer') ? buyer : '', crop: hasNo('crop') ? crop : '' };
  const {
    value: plan,
    problem,
    progress,
  } = useWorkedOut(
    (job) =>
      library.planImport(records.farm, kind, table, {
        ...job,
        ...spelling,
        ...given,
        actor: member,
        today,
        overwrite,
        fileName,
        importId: newId(),
      }),
    [kind, table, spelling, buyer, crop, overwrite],
  );

  // Lines above the rows may name what no column does.
  const lacks = (field: 'buyer' | 'crop'): boolean =>
    hasNo(field) && Boolean(given[field] || plan?.unnamed.includes(field));
  const footer = (
    <Button
      label={plan ? actionOf(plan, noun) : 'Import'}
      kind="primary"
      disabled={!plan?.batches.length}
      onPress={() => plan && onImport(plan)}
    />
  );
  return (
    <Screen
      title={`Import ${kind}`}
      subtitle="Nothing is saved yet"
      width="form"
      back={onClose}
      footer={footer}
    >
      {plan && <PlanSummary plan={plan} noun={noun} />}
      {plan && <PlanTotals totals={plan.totals} />}
      {problem ? <Notice tone="danger" message={problem} /> : null}
      {!plan && !problem && (
        <Panel>
          <Text variant="strong">Checking {countOf(table.rows.length, 'row')}…</Text>
          <ProgressBar fraction={progress} label="Checking" />
        </Panel>
      )}
      <FilePanel {...file} onClose={onClose} needsMatching={problem !== undefined}>
        {lacks('buyer') && (
          <Select
            label="Buyer for every row"
            hint="The file has no buyer column."
            highlighted={!buyer}
            options={byName(buyers, buyer)}
            value={buyer}
            onChange={setBuyer}
            onAdd={(name) => name}
          />
        )}
        {lacks('crop') && (
          <Select
            label="Crop for every row"
            hint="The file has no crop column."
            highlighted={!crop}
            options={byName(crops, crop)}
            value={crop}
            onChange={setCrop}
          />
        )}
        <SpellingChoices {...file} doubts={plan?.problems ?? []} />
        {(overwrite || plan?.problems.some(({ settledBy }) => settledBy === 'overwrite')) && (
          <Checkbox
            label="Where they differ, the file is right"
            hint="Otherwise what was typed, scanned or paid stays as it is."
            value={overwrite}
            onChange={setOverwrite}
          />
        )}
      </FilePanel>
      {plan && <PlanUpdates plan={plan} />}
      {plan && <ProblemList problems={plan.problems} />}
      {plan && <PlanSample plan={plan} noun={noun} />}
    </Screen>
  );
}
