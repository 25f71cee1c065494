import type { FarmReader, Row } from '@grain/ledger';
import type { ExportColumn, ExportTable, FileFormat } from '@grain/sheets';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';

import { request, useFarm, useToday } from '@/features/session';
import { saveFile } from '@/platform/save-file';
import { ask, Button, type ButtonProps, IconButton, useIsWide } from '@/ui';

import { fileName } from './file-name';
import { loadSheets } from './load-sheets';

/** Asked only when the button is pressed. Answer every row that the filter passes, not just the page on show. */
type Rows<Item> = (farm: FarmReader) => readonly Item[] | Promise<readonly Item[]>;

type RecordSource = { [T in ExportTable]: { table: T; rows: Rows<Row<T>> } }[ExportTable];

type ExportButtonProps<Item> = (
  RecordSource | { table?: undefined; columns: readonly ExportColumn<Item>[]; rows: Rows<Item> }
) & {
  /** "Tickets". It names the file. */
  name: string;
  /** For a button on the page. Without it, the button belongs in a Screen's `actions`. */
  kind?: ButtonProps['kind'];
};

/** Exports a list of records, or any rows with their columns, from the device's own copy. */
export function ExportButton<Item>(props: ExportButtonProps<Item>): ReactElement {
  const { name, kind } = props;
  const { records, member, farm } = useFarm();
  const today = useToday();
  const isWide = useIsWide();
  const [busy, setBusy] = useState(false);

  async function save(format: FileFormat): Promise<void> {
    const { FILE_TYPES, recordList, writeFile } = await loadSheets();
    const pieces = props.table
      ? writeFile(await recordList(records.farm, member, props.table, await props.rows(records.farm)), format)
      : writeFile({ name, columns: props.columns, items: await props.rows(records.farm) }, format);
    await saveFile(fileName([farm.name, name, today], format), FILE_TYPES[format], pieces);
  }

  async function choose(): Promise<void> {
    const format = await ask<FileFormat>({
      title: `Export ${name.charAt(0).toLowerCase()}${name.slice(1)}`,
      message: 'The file holds this list as it is filtered now.',
      choices: [
        { label: 'Excel (.xlsx)', value: 'xlsx', kind: 'primary' },
        { label: 'CSV', value: 'csv' },
      ],
    });
    if (!format) return;
    setBusy(true);
    await request(() => save(format));
    setBusy(false);
  }

  return kind || isWide ? (
    <Button label="Export" icon={Download} kind={kind ?? 'steel'} size="small" busy={busy} onPress={choose} />
  ) : (
    <IconButton label="Export" icon={Download} onSteel disabled={busy} onPress={choose} />
  );
}
