import { countOf } from '@grain/ledger';
import type { ImportName } from '@grain/sheets';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Notice, Panel, ProgressBar, Screen, Text } from '@/ui';

import { KINDS } from './kinds';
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
  const added = countOf(plan.added, KINDS[kind].noun);
  if (!end) {
    return (
      <Screen title="Import" width="form" back={false} footer={<Button label="Stop" onPress={onStop} />}>
        <Panel>
          <Text variant="heading">Saving {added}…</Text>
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
      <Button label={`See ${kind}`} kind="primary" onPress={() => router.dismissTo(`/${kind}`)} />
    </>
  );
  return (
    <Screen title="Import" width="form" footer={footer}>
      {end.problem ? (
        <Notice tone="warning" title="The import stopped part way" message={end.problem} />
      ) : (
        <Notice
          tone="good"
          title={`${added} added`}
          message={next.join(' ') || 'Your whole crew will see the same records.'}
        />
      )}
      <ProblemList problems={plan.problems} />
    </Screen>
  );
}
