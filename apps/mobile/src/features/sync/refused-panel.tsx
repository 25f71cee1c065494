import { type Command, formatDay } from '@grain/ledger';
import type { RefusedWrite } from '@grain/sync';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { request, runCommand, useFarm, useFarmQuery } from '@/features/session';
import { Button, ButtonRow, confirm, Heading, Inline, Notice, Panel, Stack, Text } from '@/ui';

import { FixSheet, typedFields } from './fix-sheet';
import { describeRefused } from './refused-content';

/** A write that the server turned down, whole, until the person fixes or discards it. */
export function RefusedPanel({ write }: { write: RefusedWrite }): ReactElement | null {
  const { records } = useFarm();
  const content = useFarmQuery((farm) => describeRefused(farm, write.command), [write]);
  const [isFixing, setFixing] = useState(false);
  if (!content) return null;
  const { action, subject, href, isDeleted, saveAgain, lines } = content;
  const retry = (again: Command): Promise<unknown> =>
    runCommand((command) => records.retry(write.id, command), again);

  async function discard(): Promise<void> {
    const isSure = await confirm({
      title: 'Discard this change?',
      message: 'The farm does not have it, and it cannot be brought back.',
      yes: 'Discard change',
      no: 'Keep it',
      danger: true,
    });
    if (isSure) await request(() => records.discard(write.id));
  }

  return (
    <Panel testID="refused">
      <Stack gap="none">
        <Heading>{subject ? `${action}: ${subject}` : action}</Heading>
        <Text variant="secondary">Made on {formatDay(write.madeOn)}</Text>
      </Stack>
      <Notice
        tone="danger"
        message={isDeleted ? 'Someone deleted it before this change reached the farm.' : write.message}
      />
      {lines.length > 0 && (
        <Stack gap="xs">
          {lines.map(({ label, value }) => (
            <Inline key={label} spread>
              <Text color="muted">{label}</Text>
              <Text variant="strong" tabular selectable>
                {value}
              </Text>
            </Inline>
          ))}
        </Stack>
      )}
      <ButtonRow>
        {saveAgain && (
          <Button kind="primary" label="Save the ticket again" onPress={() => retry(saveAgain)} />
        )}
        {!isDeleted && typedFields(write).length > 0 && (
          <Button kind="primary" label="Fix" onPress={() => setFixing(true)} />
        )}
        {!isDeleted && <Button label="Try again" onPress={() => retry(write.command)} />}
        {href ? <Button label="Open record" onPress={() => router.push(href)} /> : null}
        <Button kind="danger" label="Discard" onPress={discard} />
      </ButtonRow>
      {isFixing && <FixSheet write={write} title={action} onClose={() => setFixing(false)} />}
    </Panel>
  );
}
