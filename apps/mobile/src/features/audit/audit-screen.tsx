import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useState } from 'react';

import { ExampleSheet, useSheet } from '@/features/import';
import { CheckWays } from '@/features/payments';
import { Button, Heading, Notice, Panel, Screen, Text } from '@/ui';

import { PasteSheet } from './paste-sheet';
import { ResultScreen } from './result-screen';

const EXAMPLE = [
  ['Receipt #', 'Bushels', 'Price', 'Net Amt'],
  ['20481', '965.71', '4.68', '4,509.86'],
  ['20502', '936.43', '4.68', '4,373.14'],
];

export function AuditScreen(): ReactElement {
  const file = useSheet(({ SETTLEMENT_FIELDS }) => SETTLEMENT_FIELDS);
  const [isPasting, setPasting] = useState(false);
  if (file.sheet) return <ResultScreen sheet={file.sheet} onChange={file.change} onClose={file.close} />;

  const footer = (
    <>
      <Button
        label="Paste rows"
        icon={ClipboardPaste}
        disabled={file.reading}
        onPress={() => setPasting(true)}
      />
      <Button
        label="Choose a file"
        kind="primary"
        icon={FolderOpen}
        busy={file.reading}
        onPress={file.pick}
      />
    </>
  );
  return (
    <Screen title="Enter a check" width="form" footer={footer}>
      <CheckWays way="audit" />
      {file.problem ? (
        <Notice tone="danger" title="That sheet could not be read" message={file.problem} />
      ) : null}
      <Panel>
        <Heading>Were you paid for every load?</Heading>
        <Text>
          Load the buyer’s settlement sheet, as an Excel or CSV file or as pasted rows. Each line is held
          against your own ticket.
        </Text>
        <ExampleSheet rows={EXAMPLE} />
        <Text variant="secondary">
          You will see any load that was left off or paid short. Nothing is saved until you record the check.
        </Text>
      </Panel>
      {isPasting && <PasteSheet onPaste={file.paste} onClose={() => setPasting(false)} />}
    </Screen>
  );
}
