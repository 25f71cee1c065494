/**
 * Reads a workbook's visible tabs as a stream, and counts each part against the limits by the use that it is put
 * to. The workbook libraries build a tree of the shared text, which can take a hundred times its size.
 */
import { pauses } from '../pause';
import { type MergedDown, noteMerged } from './merged-cells';
import { readOpenDocument } from './read-ods';
import { readXml, unescaped, type XmlListener } from './read-xml';
import { checkByteCount, rowGatherer, type Sheet, SHEET_LIMITS, SheetError, tooLarge } from './sheet';
import { type Book, sharedTextListener, stylesListener, tabListener } from './xlsx-cells';
import { zipParts } from './zip-parts';

const DAMAGED =
  'This workbook is damaged, or is not an Excel file. Open it and save it again as .xlsx or .csv.';

const NO_WORKBOOK =
  'This is a ZIP, or a file of another program such as Numbers. Unpack it, or save it as .xlsx or .csv.';
const WHOLE_FARM =
  'This ZIP holds a whole farm. An Owner can bring it into a new farm, under “Moving a whole farm”.';

type ReadPart = (path: string, listener: XmlListener) => Promise<void>;

interface Relation {
  id?: string;
  type?: string;
  path: string;
}

/** The parts that a part names. The workbook itself is named by the part with no path. */
async function relationsOf(path: string, read: ReadPart): Promise<Relation[]> {
  const folder = path.slice(0, path.lastIndexOf('/') + 1);
  const relations: Relation[] = [];
  await read(`${folder}_rels/${path.slice(folder.length)}.rels`, {
    open(_, attributes) {
      const { Id: id, Type: type, Target: target } = attributes();
      if (!target) return;
      const written = unescaped(target).replaceAll('\\', '/').replace(/^\.\//, '');
      const path = written.startsWith('/') ? written.slice(1) : folder + written;
      relations.push({ id, type: type?.split('/').at(-1), path });
    },
  });
  return relations;
}

async function readBook(read: ReadPart): Promise<Book & { tabs: { name: string; path: string }[] }> {
  const path = (await relationsOf('', read)).find(({ type }) => type === 'officeDocument')?.path ?? '';
  const relations = await relationsOf(path, read);
  const book: Book = { shows: [], sharedText: [], countsFrom1904: false };
  const visible: { name: string; id?: string }[] = [];
  await read(path, {
    open(name, attributes) {
      if (name === 'workbookPr') book.countsFrom1904 ||= /^(1|true)$/.test(attributes().date1904 ?? '');
      if (name !== 'sheet' || /hidden/i.test(attributes().state ?? '')) return;
      const id = Object.entries(attributes()).find(([key]) => key.endsWith(':id'))?.[1];
      if (visible.push({ name: unescaped(attributes().name), id }) > SHEET_LIMITS.tabs)
        throw tooLarge(`${SHEET_LIMITS.tabs} tabs`);
    },
  });
  const listeners = { styles: stylesListener(book), sharedStrings: sharedTextListener(book) };
  for (const [type, listener] of Object.entries(listeners)) {
    const part = relations.find((relation) => relation.type === type);
    if (part) await read(part.path, listener);
  }
  // A tab may also be a chart, which has no cells.
  const tabs = visible.flatMap(({ name, id }) => {
    const part = relations.find((relation) => relation.id === id && relation.type === 'worksheet');
    return part ? { name, path: part.path } : [];
  });
  return { ...book, tabs };
}

async function readTabs(bytes: Uint8Array): Promise<Sheet[]> {
  const [{ at: partAt, has }, addRow, pause] = [await zipParts(bytes), rowGatherer(), pauses()];
  if (has('content.xml')) return readOpenDocument(partAt('content.xml'));
  if (!has('_rels/.rels')) throw new SheetError(has('records/tickets.jsonl') ? WHOLE_FARM : NO_WORKBOOK);
  let textBytes = 0;
  const countText = (more: number): void =>
    checkByteCount((textBytes += more), SHEET_LIMITS.unpackedTextBytes, ' of text when unpacked');

  const book = await readBook((path, listener) => {
    countText(partAt(path).size);
    return readXml(partAt(path), listener, pause);
  });
  const allBytes = book.tabs.reduce((sum, { path }) => sum + partAt(path).size, textBytes);
  checkByteCount(allBytes, SHEET_LIMITS.unpackedBytes, ' when unpacked');

  const sheets: Sheet[] = [];
  for (const { name, path } of book.tabs) {
    const sheet: Sheet = { name, rows: [] };
    const merged: MergedDown[] = [];
    const listener = tabListener(book, (number, cells) => addRow(sheet, number, cells), countText, merged);
    await readXml(partAt(path), listener, pause);
    noteMerged(sheet, merged);
    sheets.push(sheet);
  }
  return sheets;
}

export function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  return readTabs(bytes).catch((error: unknown) => {
    throw error instanceof SheetError ? error : new SheetError(DAMAGED, 'invalid', { cause: error });
  });
}
