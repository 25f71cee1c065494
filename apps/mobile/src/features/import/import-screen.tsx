import { may } from '@grain/ledger';
import type { ImportName } from '@grain/sheets';
import { useLocalSearchParams } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useState } from 'react';

import { useFarm, useStoreValue } from '@/features/session';
import { Button, Notice, Panel, Screen, Select, Text } from '@/ui';

import { ExampleSheet } from './example-sheet';
import { KINDS } from './kinds';
import { PastImports } from './past-imports';
import { PreviewScreen } from './preview-screen';
import { SavingScreen } from './saving-screen';
import { useSaving } from './use-saving';
import { useSheet } from './use-sheet';
import { WholeFarm } from './whole-farm';

export function ImportScreen(): ReactElement {
  const { member, records } = useFarm();
  const allowed = (Object.keys(KINDS) as ImportName[]).filter((name) => may(member, KINDS[name].permission));
  const [chosen, setChosen] = useState(useLocalSearchParams<{ kind?: string }>().kind);
  const kind = allowed.find((name) => name === chosen) ?? 'tickets';
  const file = useSheet(
    ({ IMPORTS }) => IMPORTS[kind].fields,
    ({ IMPORTS }) => IMPORTS[kind].judge,
  );
  const { saving, start, stop, reset } = useSaving();
  const isDownloading = useStoreValue(useFarm(), () => records.status.downloading);

  function startAgain(): void {
    file.close();
    reset();
  }

  if (saving) return <SavingScreen kind={kind} saving={saving} onStop={stop} onAgain={startAgain} />;
  if (file.sheet)
    return (
      <PreviewScreen
        kind={kind}
        sheet={file.sheet}
        onChange={file.change}
        onClose={file.close}
        onImport={start}
      />
    );

  const { advice, example } = KINDS[kind];
  const footer = (
    <Button
      label="Choose a file"
      kind="primary"
      icon={FolderOpen}
      busy={file.reading}
      disabled={isDownloading}
      onPress={file.pick}
    />
  );
  return (
    <Screen title="Import" subtitle="From an Excel or CSV file" width="form" footer={footer}>
      {file.problem ? (
        <Notice tone="danger" title="That file could not be read" message={file.problem} />
      ) : null}
      {isDownloading && (
        <Notice message="The farm's records are still arriving. Import once they are here, so that nothing is added twice." />
      )}
      <Panel>
        {allowed.length > 1 && (
          <Select
            label="What the file holds"
            options={allowed.map((name) => ({ value: name, label: KINDS[name].label }))}
            disabled={file.reading}
            value={kind}
            onChange={setChosen}
          />
        )}
        <Text>{advice}</Text>
        <ExampleSheet rows={example} />
        <Text variant="secondary">
          Your own headings, in any order, will do. You see every row’s result before anything is saved.
          Importing a file twice adds nothing, and a corrected file updates its rows.
        </Text>
      </Panel>
      <PastImports />
      {may(member, 'owner') && <WholeFarm />}
    </Screen>
  );
}
