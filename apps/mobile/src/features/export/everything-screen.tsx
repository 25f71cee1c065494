import { farmPath } from '@grain/sync';
import Download from 'lucide-react-native/icons/download';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { useFarm, useMay, useStoreValue, useToday } from '@/features/session';
import { saveFile } from '@/platform/save-file';
import { Button, Notice, Panel, Row, Screen, Text } from '@/ui';

import { fileName } from './file-name';

const MEGABYTE = 1024 * 1024;
/** Years of photos over a farm's line. */
const TIME_LIMIT_MS = 12 * 3_600_000;

async function* piecesOf(
  response: Response,
  onMegabytes: (count: number) => void,
): AsyncGenerator<Uint8Array> {
  // A captive portal answers too, with a page.
  if (!response.body || !response.headers.get('content-type')?.includes('zip')) throw new Error('Not a ZIP');
  const reader = response.body.getReader();
  for (let bytes = 0, piece = await reader.read(); !piece.done; piece = await reader.read()) {
    bytes += piece.value.length;
    onMegabytes(Math.floor(bytes / MEGABYTE));
    yield piece.value;
  }
}

export function EverythingScreen(): ReactElement {
  const inUse = useFarm();
  const { api, farm, records } = inUse;
  const isOwner = useMay('owner');
  const waiting = useStoreValue(inUse, () => records.status.waiting);
  const name = fileName([farm.name, 'everything', useToday()], 'zip');
  const [megabytes, setMegabytes] = useState<number>();
  const [result, setResult] = useState<{ problem?: string }>();
  const job = useRef<AbortController>(undefined);
  useEffect(() => () => job.current?.abort(), []);

  async function download(): Promise<void> {
    job.current = new AbortController();
    setResult(undefined);
    setMegabytes(0);
    try {
      await inUse.sync();
      await api.send({
        method: 'GET',
        path: farmPath(farm.id, 'exports/everything.zip'),
        timeLimitMs: TIME_LIMIT_MS,
        signal: job.current.signal,
        read: (response) => saveFile(name, 'application/zip', piecesOf(response, setMegabytes)),
      });
      setResult({});
    } catch (error) {
      setResult({ problem: (error as Error).message });
    }
    setMegabytes(undefined);
  }

  const detail = megabytes ? `${megabytes} MB so far` : undefined;
  const footer = isOwner && (
    <Button
      label="Download everything"
      detail={detail}
      kind="primary"
      icon={Download}
      busy={megabytes !== undefined}
      onPress={download}
    />
  );
  return (
    <Screen title="Download everything" width="form" footer={footer}>
      {!isOwner && <Notice tone="warning" message="Only an Owner can download the whole farm." />}
      {result?.problem ? (
        <Notice tone="danger" title="The download did not finish" message={result.problem} />
      ) : null}
      {result && !result.problem && <Notice tone="good" title="Downloaded" message={name} />}
      {waiting > 0 && (
        <Notice
          tone="warning"
          message="Changes on this device that have not reached the server will not be in it."
        />
      )}
      <Text>
        The records are yours. One ZIP file holds all of them, and opens without this app. A new farm can
        import it whole. It needs a signal.
      </Text>
      <Panel rows title="What is in it">
        <Row
          icon={FileSpreadsheet}
          title="A spreadsheet of every list"
          detail="Tickets, contracts, bins, movements, sales, payments, buyers, crops and fields"
        />
        <Row icon={Images} title="Every photo" detail="Tickets and settlement sheets" />
        <Row
          icon={FileBraces}
          title="Every record in full"
          detail="With the history of who changed what, for a programmer or another program"
        />
      </Panel>
    </Screen>
  );
}
