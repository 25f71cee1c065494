import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactElement, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { ReadinessSign } from '@/features/account/readiness';
import { useFlags } from '@/features/session';
import { addressOf, forgetAddress } from '@/platform/photos';
import { Button, Chip, Columns, Fact, Figure, Notice, Panel, Screen, Text } from '@/ui';

import { type ReaderTest, testReader } from './reader-test';

type Result = ReaderTest & { uri: string };

function seconds(ms: number): string {
  return (ms / 1000).toFixed(1);
}

function Verdict({ startMs, readMs, fields, uri }: Result): ReactElement {
  const right = fields.filter(({ isRight }) => isRight).length;
  const isSound = right === fields.length;
  return (
    <>
      <Notice
        tone={isSound ? 'good' : 'danger'}
        title={isSound ? 'The reader works on this device' : 'The reader made mistakes on this device'}
        message={`It got ${right} of ${fields.length} fields right.`}
      />
      <Panel>
        <Columns min={130}>
          <Figure label="To read a ticket" value={seconds(readMs)} unit="s" />
          {startMs >= 100 && <Figure label="To start, once" value={seconds(startMs)} unit="s" />}
        </Columns>
        <Image
          source={{ uri }}
          resizeMode="contain"
          style={styles.photo}
          accessibilityLabel="The test ticket, cropped"
        />
      </Panel>
      <Panel title="What it read" rows>
        {fields.map(({ label, read, isRight }) => (
          <Fact key={label} label={label}>
            {isRight ? read : <Chip tone="danger" label={`Wrong: ${read}`} />}
          </Fact>
        ))}
      </Panel>
    </>
  );
}

export function ReaderScreen(): ReactElement {
  const isReaderOn = useFlags().ai_extraction_enabled;
  const [{ isRunning, result, error }, setState] = useState<{
    isRunning?: boolean;
    result?: Result;
    error?: Error;
  }>({});
  useEffect(() => result && (() => forgetAddress(result.uri)), [result]);

  async function run(): Promise<void> {
    setState({ isRunning: true });
    try {
      const test = await testReader();
      setState({ result: { ...test, uri: addressOf(test.jpeg) } });
    } catch (thrown) {
      setState({ error: thrown as Error });
    }
  }

  const cause = error?.cause instanceof Error ? ` (${error.cause.message})` : '';
  return (
    <Screen
      title="Test the reader"
      width="form"
      footer={
        <Button kind="primary" label="Read the test ticket" icon={ScanText} busy={isRunning} onPress={run} />
      }
    >
      {!isReaderOn && (
        <Notice
          tone="warning"
          message="Whoever runs this server has turned reading off, so scanned tickets are typed in by hand."
        />
      )}
      {error && (
        <Notice
          tone="danger"
          title="The reader does not work on this device"
          message={error.message + cause}
        />
      )}
      {result ? (
        <Verdict {...result} />
      ) : (
        <Panel>
          <Text>
            Tickets are read on this device, with no signal needed. This reads a ticket that comes with the
            app, checks the answer and shows how long it took. Nothing is added to the farm.
          </Text>
        </Panel>
      )}
      <ReadinessSign />
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 1.8 } });
