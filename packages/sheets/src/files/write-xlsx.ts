/** A workbook of one tab. A column has one style, so a cell is one line of text: the libraries work each one out. */
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { pauses } from '../pause';
import { serialOf } from './excel-days';
import { type ColumnKind, type ExportColumn, type ExportList, inBatches, type Value } from './export-list';

/** A kind's place here is its style's number. The first is also the style of cells that have none. */
const NUMBER_FORMATS: Record<ColumnKind, string> = {
  number: 'General',
  text: '@',
  day: 'yyyy-mm-dd',
  pounds: '#,##0',
  bushels: '#,##0.00',
  dollars: '$#,##0.00',
  price: '$0.00###',
};
const KINDS = Object.keys(NUMBER_FORMATS);
const FIRST_OWN_FORMAT = 164;

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
/** By their type, under `xl/`. */
const PARTS = {
  worksheet: 'worksheets/sheet1.xml',
  styles: 'styles.xml',
  sharedStrings: 'sharedStrings.xml',
};

/** Excel spells what XML cannot hold as `_x000D_`, so an underscore that looks like that is spelled so too. */
function escaped(text: string): string {
  // eslint-disable-next-line no-control-regex
  return text.replace(/[&<>\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\da-fA-F]{4}_)/g, (mark) => {
    const entity = { '&': '&amp;', '<': '&lt;', '>': '&gt;' }[mark];
    return entity ?? `_x${mark.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
  });
}

function relationsTo(parts: Record<string, string>): string {
  const each = Object.entries(parts).map(
    ([type, path]) => `<Relationship Id="${type}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each.join('')}</Relationships>`;
}

function contentTypes(): string {
  const each = Object.entries({ 'sheet.main': 'workbook.xml', ...PARTS }).map(
    ([type, path]) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  return `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>${each.join('')}</Types>`;
}

function styles(): string {
  const codes = Object.values(NUMBER_FORMATS).slice(1);
  const formats = codes.map(
    (code, at) => `<numFmt numFmtId="${FIRST_OWN_FORMAT + at}" formatCode="${code}"/>`,
  );
  const plain = 'fontId="0" fillId="0" borderId="0"';
  const cellStyles = [0, ...codes.map((_, at) => FIRST_OWN_FORMAT + at)].map(
    (id) => `<xf numFmtId="${id}" ${plain} xfId="0" applyNumberFormat="1"/>`,
  );
  return `<styleSheet ${MAIN}><numFmts count="${formats.length}">${formats.join('')}</numFmts>
<fonts count="1"><font><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" ${plain}/></cellStyleXfs>
<cellXfs count="${cellStyles.length}">${cellStyles.join('')}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`;
}

function workbook(name: string): string {
  // Excel's rules for the name of a tab.
  const words = name.replace(/[^\p{L}\p{N}]+/gu, ' ');
  const sheet = `<sheet name="${words.slice(0, 31).trim() || 'List'}" sheetId="1" r:id="worksheet"/>`;
  return `<workbook ${MAIN} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews><sheets>${sheet}</sheets></workbook>`;
}

function lettersOf(column: number): string {
  return (
    (column < 26 ? '' : lettersOf(Math.floor(column / 26) - 1)) + String.fromCharCode(65 + (column % 26))
  );
}

function sheetHead(columns: readonly Omit<ExportColumn<never>, 'value'>[]): string {
  const widths = columns.map(({ title, kind = 'text' }, at) => {
    const width = Math.max(title.length + 3, kind === 'text' ? 18 : 13);
    return `<col min="${at + 1}" max="${at + 1}" width="${width}" style="${KINDS.indexOf(kind)}" customWidth="1"/>`;
  });
  return `<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join('')}</cols><sheetData>`;
}

/** `texts` gathers each text once, with the number that cells know it by. */
async function* sheet<Item>(
  { columns, items }: ExportList<Item>,
  texts: Map<string, number>,
): AsyncGenerator<string> {
  const layout = columns.map(({ kind = 'text' }, at) => ({
    letters: lettersOf(at),
    style: KINDS.indexOf(kind),
    isDay: kind === 'day',
  }));
  let number = 0;

  function row(values: Value[]): string {
    let xml = `<row r="${++number}">`;
    layout.forEach(({ letters, style, isDay }, at) => {
      const given = values[at] ?? '';
      if (given === '') return;
      const value = (isDay && serialOf(String(given))) || given;
      const head = `<c r="${letters}${number}" s="${style}"`;
      if (typeof value === 'number') {
        if (Number.isFinite(value)) xml += `${head}><v>${value}</v></c>`;
        return;
      }
      if (!texts.has(value)) texts.set(value, texts.size);
      xml += `${head} t="s"><v>${texts.get(value)}</v></c>`;
    });
    return `${xml}</row>`;
  }

  yield sheetHead(columns) + row(columns.map(({ title }) => title));
  for await (const batch of inBatches(items))
    yield batch.map((item) => row(columns.map(({ value }) => value(item)))).join('');
  yield '</sheetData></worksheet>';
}

async function* sharedText(texts: Map<string, number>): AsyncGenerator<string> {
  yield `<sst ${MAIN}>`;
  for await (const batch of inBatches([...texts.keys()]))
    yield batch.map((text) => `<si><t xml:space="preserve">${escaped(text)}</t></si>`).join('');
  yield '</sst>';
}

export async function* writeXlsx<Item>(list: ExportList<Item>): AsyncGenerator<Uint8Array> {
  const pause = pauses();
  const texts = new Map<string, number>();
  const parts: Record<string, string[] | AsyncIterable<string>> = {
    '[Content_Types].xml': [contentTypes()],
    '_rels/.rels': [relationsTo({ officeDocument: 'xl/workbook.xml' })],
    'xl/workbook.xml': [workbook(list.name)],
    'xl/_rels/workbook.xml.rels': [relationsTo(PARTS)],
    [`xl/${PARTS.styles}`]: [styles()],
    [`xl/${PARTS.worksheet}`]: sheet(list, texts),
    [`xl/${PARTS.sharedStrings}`]: sharedText(texts),
  };
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    packed.push(bytes);
  });
  for (const [path, pieces] of Object.entries(parts)) {
    const part = new ZipDeflate(path, { level: 1, mem: 2 });
    zip.add(part);
    part.push(strToU8(XML));
    for await (const xml of pieces) {
      part.push(strToU8(xml));
      yield* packed.splice(0);
      await pause();
    }
    part.push(new Uint8Array(), true);
  }
  zip.end();
  yield* packed;
}
