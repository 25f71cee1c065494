import type { Sheet, Spelling, Table } from '@grain/sheets';
import { useState } from 'react';

import { loadSheets, type Sheets } from '@/features/export';
import { pickFile } from '@/platform/pick-file';

/** A file that has been read, with what the person has said about it. */
export interface OpenSheet {
  library: Sheets;
  name: string;
  tabs: Sheet[];
  table: Table;
  tableOn(tab?: string): Table;
  spelling: Spelling;
}

export interface SheetState {
  sheet?: OpenSheet;
  reading: boolean;
  problem?: string;
  pick(): Promise<void>;
  paste(text: string): Promise<void>;
  change(changes: Partial<OpenSheet>): void;
  close(): void;
}

/** The file that an import or an audit works from. */
export function useSheet(
  fieldsOf: (library: Sheets) => Table['fields'],
  judgeOf?: (library: Sheets) => Parameters<Sheets['findTable']>[3],
): SheetState {
  const [state, setState] = useState<Pick<SheetState, 'sheet' | 'reading' | 'problem'>>({ reading: false });

  async function open(name: string, read: (library: Sheets) => Promise<Sheet[]>): Promise<void> {
    setState({ reading: true });
    try {
      const library = await loadSheets();
      const tabs = await read(library);
      const tableOn = (tab?: string): Table =>
        library.findTable(tabs, fieldsOf(library), tab, judgeOf?.(library));
      setState({ reading: false, sheet: { library, name, tabs, table: tableOn(), tableOn, spelling: {} } });
    } catch (error) {
      setState({ reading: false, problem: (error as Error).message });
    }
  }

  return {
    ...state,
    async pick() {
      const file = await pickFile().catch((error: Error) =>
        setState({ reading: false, problem: error.message }),
      );
      if (!file) return;
      await open(file.name, async ({ checkByteCount, readFile }) => {
        checkByteCount(file.size);
        return readFile(await file.read());
      });
    },
    paste: (text) => open('Pasted rows', async ({ readText }) => [await readText(text)]),
    change: (changes) => setState((now) => ({ ...now, sheet: now.sheet && { ...now.sheet, ...changes } })),
    close: () => setState({ reading: false }),
  };
}
