import { countOf } from '@grain/ledger';
import type { ImportName } from '@grain/sheets';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Notice, Panel, ProgressBar, Screen, Text } from '@/ui';

import { KINDS } from './kinds';
import { PastImports } from './past-imports';
import { ProblemList } from './problem-list';
import type { Saving } from './use-saving';

interface SavingScreenProps {
  kind: ImportName;
  saving: Saving;
  onStop: () => void;
  onAgain: () => void;
}

export function SavingScreen({
  kind,
  saving: { plan, progress, end },
  onStop,
  onAgain,
}: SavingScreenProps): ReactElement {
  const { noun, list } = KINDS[kind];
  const done = [
    plan.added > 0 && `${countOf(plan.added, noun)} added`,
    plan.updated > 0 && `${countOf(plan.updated, noun)} updated`,
  ];
  if (!end) {
    return (
      <Screen title="Import" width="form" back={false} footer={<Button label="Stop" onPress={onStop} />}>
        <Panel>
          <Text variant="heading">Saving {countOf(plan.added + plan.updated, noun)}…</Text>
          <ProgressBar fraction={progress} label="Saving" />
        </Panel>
      </Screen>
    );
  }
  const next = [
    plan.drafts > 0 &&
      `${countOf(plan.drafts, 'Draft')} will count once you finish ${plan.drafts === 1 ? 'it' : 'them'}.`,
    plan.skipped > 0 &&
      `Put right the ${countOf(plan.skipped, 'row')} left out and import the same file again: nothing is added twice.`,
  ].filter(Boolean);
  const footer = (
    <>
      <Button label="Import another file" onPress={onAgain} />
      <Button label={`See ${list.name}`} kind="primary" onPress={() => router.dismissTo(list.path)} />
    </>
  );
  return (
    <Screen title="Import" width="form" footer={footer}>
      {end.problem ? (
        <Notice tone="warning" title="The import stopped part way" message={end.problem} />
      ) : (
        <Notice
          tone="good"
          title={done.filter(Boolean).join(', ')}
          message={next.join(' ') || 'Your whole crew will see the same records.'}
        />
      )}
      <PastImports onUndone={onAgain} />
      <ProblemList problems={plan.problems} />
    </Screen>
  );
}
