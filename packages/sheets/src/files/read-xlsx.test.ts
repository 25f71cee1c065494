import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readFile, SHEET_LIMITS } from '..';
import { workbook } from '../testing/saved-as';

const parts = unzipSync(await workbook({ name: 'Loads', rows: [['Ticket']] }));
const [SHEET, STRINGS] = ['xl/worksheets/sheet1.xml', 'xl/sharedStrings.xml'];
const RELATIONS = 'xl/_rels/workbook.xml.rels';
const TOO_LARGE = { code: 'too_large' };

const edited = (name: string, from: string | RegExp, to: string) => strFromU8(parts[name]!).replace(from, to);
const sheetOf = (rows: string) => `<worksheet><sheetData>${rows}</sheetData></worksheet>`;

function zipped(changes: Record<string, string>) {
  const changed = Object.entries(changes).map(([name, xml]) => [name, strToU8(xml)]);
  return Buffer.from(zipSync({ ...parts, ...Object.fromEntries(changed) }, { level: 1 }));
}

const rowsIn = async (changes: Record<string, string>) =>
  (await readFile(zipped(changes)))[0]!.rows.map(({ number, cells }) => [number, ...cells]);

test('text is read however it is stored', async () => {
  expect(
    await rowsIn({
      [STRINGS]: `<x:sst xmlns:x="x"><x:si/>
        <x:si><x:r><x:t xml:space="preserve">A </x:t></x:r> <x:r><x:t>&amp; B</x:t></x:r><x:rPh><x:t>ab</x:t></x:rPh></x:si>
        <x:si><x:t>Pe&#241;a_x000A_&#x1F33D; _x005F_x0041_</x:t></x:si></x:sst>`,
      [SHEET]: sheetOf(`<row r="3"><c r="B3" t="s"><v>1</v></c><c t="s"><v>2</v></c><c r="XFD3" s="0"/></row>
        <row><c t="inlineStr"><is><t><![CDATA[<007>]]></t></is></c><c/><c t="str"><f>A1</f><v>012</v></c>
        <c t="e"><v>#REF!</v></c><c t="b"><v>1</v></c><c t="d"><v>2026-05-08T23:00:00</v></c></row>`),
    }),
  ).toEqual([
    [3, '', 'A & B', 'Peña\n🌽 _x0041_'],
    [4, '<007>', '', '012', '#REF!', 'true', '2026-05-08'],
  ]);
});

test.each([
  ['', '2026-05-08'],
  ['<workbookPr date1904="1"/>', '2030-05-09'],
])('a number is read as the day or the percentage that its cell shows (%#)', async (system, day) => {
  const formats = ['[$-409]d\\-mmm;@', '#,##0 &quot;dry lbs&quot;;[Red]0', '0.0%', '0.0&quot;%&quot;'];
  const numFmts = formats.map((code, at) => `<numFmt numFmtId="${164 + at}" formatCode="${code}"/>`);
  const xfs = [14, 164, 165, 10, 166, 167].map((id) => `<xf numFmtId="${id}"/>`);
  const cells = [46150.99, 46150, 46150, 0.06, 0.155, 15.5].map((v, s) => `<c s="${s}"><v>${v}</v></c>`);
  expect(
    await rowsIn({
      'xl/workbook.xml': edited('xl/workbook.xml', '<sheets>', `${system}<sheets>`),
      'xl/styles.xml': `<styleSheet><numFmts>${numFmts.join('')}</numFmts>
        <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs><cellXfs>${xfs.join('')}</cellXfs></styleSheet>`,
      [SHEET]: sheetOf(`<row>${cells.join('')}</row>`),
    }),
  ).toEqual([[1, day, day, 46150, '6%', '15.5%', 15.5]]);
});

test('text past the limit is refused, under whatever name it is stored', async () => {
  const text = `<t>${'x'.repeat(30_000)}</t>`;
  const times = Math.ceil(SHEET_LIMITS.unpackedTextBytes / 30_000);
  const disguised = zipped({
    [RELATIONS]: edited(RELATIONS, 'sharedStrings.xml', 'worksheets/sheet9.xml'),
    'xl/worksheets/sheet9.xml': `<sst>${`<si>${text}</si>`.repeat(times)}</sst>`,
  });
  await expect(readFile(disguised)).rejects.toMatchObject(TOO_LARGE);
  const inline = sheetOf(`<row><c t="inlineStr"><is>${text}</is></c></row>`.repeat(times));
  await expect(rowsIn({ [SHEET]: inline })).rejects.toMatchObject(TOO_LARGE);
});

test('a part is held to the size that it declares, and that to the limit', async () => {
  function declaring(size: number) {
    const zip = zipped({});
    // In a ZIP's directory, an entry's unpacked size stands 22 bytes before its name.
    zip.writeUInt32LE(size, zip.lastIndexOf(SHEET) - 22);
    return readFile(zip);
  }
  await expect(declaring(parts[SHEET]!.length)).resolves.toHaveLength(1);
  await expect(declaring(SHEET_LIMITS.unpackedBytes)).rejects.toMatchObject(TOO_LARGE);
  for (const size of [0, 100]) await expect(declaring(size)).rejects.toThrow('damaged');
});

test.each([
  ['a far column', '<row><c r="XFD1"><v>1</v></c></row>', '200 columns'],
  ['endless nesting', `${'<a>'.repeat(1000)}${'</a>'.repeat(1000)}`, 'damaged'],
  ['an endless tag', `<row a="${'x'.repeat(2_000_000)}"/>`, 'damaged'],
  ['text that is not there', '<row><c t="s"><v>7</v></c></row>', 'damaged'],
])('a tab with %s is refused', async (_, rows, why) => {
  await expect(rowsIn({ [SHEET]: sheetOf(rows) })).rejects.toThrow(why);
});

test('a digit that was spoiled inside the ZIP is refused, and not read as another figure', async () => {
  const stored = zipSync(
    { ...parts, [SHEET]: strToU8(sheetOf('<row><c><v>61240</v></c></row>')) },
    { level: 0 },
  );
  await expect(readFile(stored)).resolves.toHaveLength(1);
  stored.set(strToU8('9'), Buffer.from(stored).indexOf('61240'));
  await expect(readFile(stored)).rejects.toThrow('damaged');
});
