import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildModels } from '@grain/reader/build';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { OperatorError } from '../operator-error';
import { read } from './read';

const PHOTO = createRequire(import.meta.url).resolve('@grain/reader/fixtures/clear-corn.jpg');

afterEach(() => vi.restoreAllMocks());

test('prints a line for each photo, and goes on past a bad one', async () => {
  buildModels();
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  await read(['no-such.jpg', import.meta.filename, PHOTO], { threads: '1', text: true });
  expect(log.mock.calls.map(([line]) => JSON.parse(line as string) as unknown)).toMatchObject([
    { file: 'no-such.jpg', error: 'There is no such file' },
    { file: import.meta.filename, error: "This file isn't a photo that can be opened" },
    {
      file: PHOTO,
      netLbs: 32560,
      contractNo: '651219',
      ms: expect.any(Number),
      lines: expect.arrayContaining([{ text: expect.stringContaining('555-0156') }]),
    },
  ]);
});

const folder = mkdtempSync(join(tmpdir(), 'grain-read-'));
afterAll(() => rmSync(folder, { recursive: true }));

function confirmedFile(...lines: string[]): string {
  const path = join(folder, 'confirmed.jsonl');
  writeFileSync(path, `\uFEFF${lines.join('\r\n')}\r\n\r\n`);
  return path;
}

test('--confirmed learns from readings as they were corrected, and goes on past a photo that will not open', async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  const warn = vi.spyOn(console, 'error').mockImplementation(() => {});
  const lastReading = () => JSON.parse(log.mock.lastCall![0] as string) as object;
  await read([PHOTO], { threads: '1' });
  copyFileSync(PHOTO, join(folder, 'beside.jpg'));
  const corrected = { ...lastReading(), buyer: 'The river house', crop: 'Corn' };
  const confirmed = confirmedFile(
    ...[PHOTO, 'beside.jpg', import.meta.filename].map((file) => JSON.stringify({ ...corrected, file })),
  );
  await read([PHOTO], { threads: '1', confirmed });
  expect(lastReading()).toMatchObject({ buyer: 'The river house', crop: 'corn', netBushels: 530.5 });
  expect(warn.mock.calls).toEqual([[expect.stringContaining('Nothing was learned from')]]);
}, 60_000);

test.each([
  ['[{"file": "a.jpg"}]', 'line 1: Each line must be one JSON object'],
  ['{"ticketNo": "1"}', 'line 1: file: Each line needs "file"'],
  ['{"file": "gone.jpg"}', 'line 1: There is no such photo: gone.jpg'],
  [JSON.stringify({ file: PHOTO, moisturePct: 155 }), 'line 1: moisturePct: Moisture'],
])('--confirmed refuses %s', async (line, message) => {
  await expect(read([PHOTO], { confirmed: confirmedFile(line) })).rejects.toThrow(message);
});

test('says what is wrong with its settings', async () => {
  await expect(read([PHOTO], { threads: 'many' })).rejects.toThrow(OperatorError);
  await expect(read([PHOTO], {}, 'no-such-folder')).rejects.toThrow(/couldn't start/);
});
