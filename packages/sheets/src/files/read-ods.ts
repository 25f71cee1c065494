/** LibreOffice's own format, read as a stream as a workbook is. The library's reader would unpack 2 GB before it stopped. */
import { pauses } from '../pause';
import { type Attributes, readXml, unescaped } from './read-xml';
import {
  type Cell,
  checkByteCount,
  checkColumnCount,
  rowGatherer,
  type Sheet,
  SHEET_LIMITS,
  tooLarge,
} from './sheet';
import { percentCell } from './xlsx-cells';
import type { ZipPart } from './zip-parts';

function cellOf(attributes: Attributes, text: string): Cell {
  const figure = Number(attributes['office:value']);
  if (Number.isNaN(figure)) return attributes['office:date-value']?.slice(0, 10) ?? text.trim();
  return attributes['office:value-type'] === 'percentage' ? percentCell(figure) : figure;
}

export async function readOpenDocument(content: ZipPart): Promise<Sheet[]> {
  checkByteCount(content.size, SHEET_LIMITS.unpackedTextBytes, ' when unpacked');
  const addRow = rowGatherer();
  const sheets: Sheet[] = [];
  let [number, column, rowRepeats, text, isComment] = [1, 0, 1, '', false];
  let cells: Cell[] = [];
  let cell: Attributes = {};

  function open(name: string, attributes: () => Attributes): void {
    if (name === 'table') {
      number = 1;
      if (sheets.push({ name: unescaped(attributes()['table:name']), rows: [] }) > SHEET_LIMITS.tabs)
        throw tooLarge(`${SHEET_LIMITS.tabs} tabs`);
    } else if (name === 'table-row') {
      [cells, column, rowRepeats] = [[], 0, Number(attributes()['table:number-rows-repeated']) || 1];
    } else if (name.endsWith('table-cell')) [cell, text] = [attributes(), ''];
    else if (name === 'annotation') isComment = true;
    else if (name === 'p' || name === 's') text += name === 'p' ? '\n' : ' ';
  }

  function close(name: string): void {
    if (name === 'annotation') isComment = false;
    if (name.endsWith('table-cell')) {
      const [value, first] = [cellOf(cell, text), column];
      column += Number(cell['table:number-columns-repeated']) || 1;
      if (value === '') return;
      checkColumnCount(column);
      while (cells.length < column) cells.push(cells.length < first ? '' : value);
    } else if (name === 'table-row') {
      for (let copy = 0; cells.length > 0 && copy < rowRepeats; copy++)
        addRow(sheets.at(-1) as Sheet, number + copy, cells);
      number += rowRepeats;
    }
  }

  await readXml(content, { open, close, text: (more) => (text += isComment ? '' : more) }, pauses());
  return sheets;
}
