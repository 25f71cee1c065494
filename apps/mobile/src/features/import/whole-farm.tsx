import { countOf } from '@grain/ledger';
import { farmPath } from '@grain/sync';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { useFarm } from '@/features/session';
import { pickFile } from '@/platform/pick-file';
import { Button, Notice, Panel, Text } from '@/ui';

/** The device holds the file in memory while it sends it. */
const MOST_BYTES = 1024 ** 3;
const TIME_LIMIT_MS = 12 * 3_600_000;
const answerSchema = z.object({ records: z.object({ tickets: z.int() }), photos: z.int() });

/** Takes the ZIP of "Download everything". The server does the work, so it needs a signal. */
export function WholeFarm(): ReactElement {
  const inUse = useFarm();
  const [busy, setBusy] = useState(false);
  const [result, setResult] = useState<{ isDone: boolean; message: string }>();

  async function send(): Promise<string | undefined> {
    const file = await pickFile();
    if (!file) return undefined;
    if (file.size > MOST_BYTES)
      throw new Error(
        'A ZIP of over 1 GB is sent with a command, which the manual gives under “Moving a farm”.',
      );
    setBusy(true);
    await inUse.sync();
    const { records, photos } = await inUse.api.send({
      method: 'POST',
      path: farmPath(inUse.farm.id, 'imports/everything'),
      body: await file.read(),
      headers: { 'content-type': 'application/zip' },
      timeLimitMs: TIME_LIMIT_MS,
      read: async (response) => answerSchema.parse(await response.json()),
    });
    await inUse.sync();
    return `${countOf(records.tickets, 'ticket')} and ${countOf(photos, 'photo')}, with everything else. Invite your crew again under Team.`;
  }

  async function choose(): Promise<void> {
    setResult(
      await send().then(
        (message) => (message ? { isDone: true, message } : undefined),
        ({ message }: Error) => ({ isDone: false, message }),
      ),
    );
    setBusy(false);
  }

  return (
    <Panel title="Moving a whole farm">
      <Text variant="secondary">
        A new, empty farm can be filled from the ZIP of “Download everything”, photos and history included. It
        needs a signal.
      </Text>
      {result && (
        <Notice
          tone={result.isDone ? 'good' : 'danger'}
          title={result.isDone ? 'The farm is here' : 'The farm was not brought in'}
          message={result.message}
        />
      )}
      <Button label="Choose the ZIP" icon={FileArchive} size="small" busy={busy} onPress={choose} />
    </Panel>
  );
}
