import {
  isPdf,
  type Paper,
  PAPER_LIMITS,
  PaperError,
  type ReadPage,
  readPaper,
  readStatement,
  type SettlementPaper,
} from '@grain/reader';
import { useEffect, useState } from 'react';

import { loadSheets } from '@/features/export';
import { useFarm } from '@/features/session';
import type { Size } from '@/platform/photo';
import { addressOf, forgetAddress, openPhoto, pickPhotos } from '@/platform/photos';
import { pickFile } from '@/platform/pick-file';
import { reader } from '@/platform/reader';

/** A photographed page, stood upright, from which a doubt's strip is cut. */
export interface PagePicture extends Size {
  uri: string;
}

export interface OpenStatement {
  statement: SettlementPaper;
  pictures: PagePicture[];
}

interface Reading {
  open?: OpenStatement;
  /** What is being done, while something is. */
  progress?: string;
  problem?: string;
}

interface StatementState extends Reading {
  pickFile(): Promise<void>;
  pickPhotos(): Promise<void>;
  paste(text: string): Promise<void>;
  close(): void;
}

function settlementIn(paper: Paper, pictures: PagePicture[] = []): OpenStatement {
  if (paper.kind !== 'settlement')
    throw new Error('This is a contract, not a settlement. Add it under Contracts.');
  return { statement: paper, pictures };
}

async function readCells(bytes: Uint8Array): Promise<OpenStatement> {
  const { tabs, text } = await (await loadSheets()).plainCells(bytes);
  return settlementIn(readStatement(tabs, text));
}

/** The buyer's sheet that an audit works from. All of it is read on the device but a PDF, which the server reads. */
export function useStatement(): StatementState {
  const { api, farm } = useFarm();
  const [state, setState] = useState<Reading>({});
  const pictures = state.open?.pictures;
  useEffect(() => () => pictures?.forEach(({ uri }) => forgetAddress(uri)), [pictures]);

  async function attempt(read: () => Promise<OpenStatement | undefined>): Promise<void> {
    try {
      setState({ open: await read() });
    } catch (error) {
      setState({ problem: (error as Error).message });
    }
  }

  async function readFile(): Promise<OpenStatement | undefined> {
    const file = await pickFile();
    if (!file) return undefined;
    if (file.size > PAPER_LIMITS.fileBytes) throw new PaperError('too_large');
    setState({ progress: `Reading ${file.name}…` });
    const bytes = await file.read();
    return isPdf(bytes)
      ? settlementIn((await api.upload(farm.id, 'papers', bytes)) as Paper)
      : readCells(bytes);
  }

  async function readPhotos(): Promise<OpenStatement | undefined> {
    const picked = await pickPhotos({ several: true });
    if (picked.length === 0) return undefined;
    if (picked.length > PAPER_LIMITS.pages) throw new PaperError('too_many_pages');
    const pages: ReadPage[] = [];
    const upright: Uint8Array[] = [];
    for (const each of picked) {
      setState({ progress: `Reading page ${pages.length + 1} of ${picked.length}…` });
      const photo = await openPhoto(each);
      const page = await reader.readPage(photo);
      pages.push(page);
      upright.push(await reader.crop(photo, page.corners, 0));
    }
    const paper = readPaper(pages);
    return settlementIn(
      paper,
      pages.map(({ width, height }, at) => ({ uri: addressOf(upright[at]!), width, height })),
    );
  }

  return {
    ...state,
    pickFile: () => attempt(readFile),
    pickPhotos: () => attempt(readPhotos),
    paste: (text) => attempt(() => readCells(new TextEncoder().encode(text))),
    close: () => setState({}),
  };
}
