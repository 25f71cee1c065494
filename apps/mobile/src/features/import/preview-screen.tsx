import { allCrops, countOf, itemsOf } from '@grain/ledger';
import type { ImportName, ImportPlan } from '@grain/sheets';
import { type ReactElement, useState } from 'react';

import { useFarm, useFarmQuery, useToday } from '@/features/session';
import { Button, Notice, type Option, Panel, ProgressBar, Screen, Select, Text } from '@/ui';

import { type SheetProps, SpellingChoices } from './column-choices';
import { FilePanel } from './file-panel';
import { KINDS } from './kinds';
import { PlanSample, PlanSummary } from './plan-summary';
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

export function PreviewScreen({ kind, onClose, onImport, ...file }: PreviewScreenProps): ReactElement {
  const { library, table, spelling } = file.sheet;
  const { noun } = KINDS[kind];
  const { records, member } = useFarm();
  const today = useToday();
  const [buyer, setBuyer] = useState('');
  const [crop, setCrop] = useState('');
  const buyers = useFarmQuery((farm) => itemsOf(farm, 'buyers'), []) ?? [];
  const crops = useFarmQuery(allCrops, []) ?? [];
  const lacks = (field: string): boolean => kind !== 'bins' && table.matches[field] === undefined;
  const given = { buyer: lacks('buyer') ? buyer : '', crop: lacks('crop') ? crop : '' };
  const {
    value: plan,
    problem,
    progress,
  } = useWorkedOut(
    (job) =>
      library.planImport(records.farm, kind, table, { ...job, ...spelling, ...given, actor: member, today }),
    [kind, table, spelling, buyer, crop],
  );

  const label = !plan
    ? 'Import'
    : plan.added > 0
      ? `Import ${countOf(plan.added, noun)}`
      : 'Nothing new to import';
  const footer = (
    <Button label={label} kind="primary" disabled={!plan?.added} onPress={() => plan && onImport(plan)} />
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
      </FilePanel>
      {plan && <ProblemList problems={plan.problems} />}
      {plan && <PlanSample plan={plan} noun={noun} />}
    </Screen>
  );
}
