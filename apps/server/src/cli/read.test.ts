import { createRequire } from 'node:module';
import { buildModels } from '@grain/reader/build';
import { afterEach, expect, test, vi } from 'vitest';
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

test('says what is wrong with its settings', async () => {
  await expect(read([PHOTO], { threads: 'many' })).rejects.toThrow(OperatorError);
  await expect(read([PHOTO], {}, 'no-such-folder')).rejects.toThrow(/couldn't start/);
});
