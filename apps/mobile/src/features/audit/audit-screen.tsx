import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';

import { CheckWays } from '@/features/payments';
import { Button, ButtonRow, Heading, Loading, Notice, Panel, Screen, Text } from '@/ui';

import { PasteSheet } from './paste-sheet';
import { ResultScreen } from './result-screen';
import { useStatement } from './use-statement';

export function AuditScreen(): ReactElement {
  const sheet = useStatement();
  const [isPasting, setPasting] = useState(false);
  if (sheet.open) return <ResultScreen {...sheet.open} onClose={sheet.close} />;

  const isReading = sheet.progress !== undefined;
  const footer = (
    <Button
      label="Choose a file"
      kind="primary"
      icon={FolderOpen}
      busy={isReading}
      onPress={sheet.pickFile}
    />
  );
  return (
    <Screen title="Enter a check" width="form" footer={footer}>
      <CheckWays way="audit" />
      {sheet.problem ? (
        <Notice tone="danger" title="That sheet could not be read" message={sheet.problem} />
      ) : null}
      {sheet.progress ? <Loading label={sheet.progress} /> : null}
      <Panel>
        <Heading>Were you paid for every load?</Heading>
        <Text>
          Load the buyer’s settlement: a PDF, an Excel or CSV file, photos of its pages in order, or pasted
          text. Each line is held against your own ticket and the buyer’s terms.
        </Text>
        <ButtonRow>
          <Button label="Choose photos" icon={Images} disabled={isReading} onPress={sheet.pickPhotos} />
          <Button
            label="Paste rows"
            icon={ClipboardPaste}
            disabled={isReading}
            onPress={() => setPasting(true)}
          />
        </ButtonRow>
        <Text variant="secondary">Nothing is saved until you record the check. A PDF needs a signal.</Text>
      </Panel>
      {isPasting && <PasteSheet onPaste={sheet.paste} onClose={() => setPasting(false)} />}
    </Screen>
  );
}
