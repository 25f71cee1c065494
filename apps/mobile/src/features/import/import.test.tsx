import { findTickets } from '@grain/ledger';
import { fireEvent } from '@testing-library/react-native';
import { strFromU8, strToU8 } from 'fflate';

import { press, renderApp, screen, settle } from '@/testing/render-app';

import { saveBatches } from './save-batches';

const mockDisk = new Map<string, Uint8Array>();
const mockShared: { uri: string; mimeType: string }[] = [];
let mockPicked = '';

// Jest cannot run `import()`.
jest.mock('@/features/export/load-sheets', () => ({ loadSheets: async () => require('@grain/sheets') }));
jest.mock('expo-sharing', () => ({
  shareAsync: async (uri: string, { mimeType }: { mimeType: string }) => mockShared.push({ uri, mimeType }),
}));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ canceled: false, assets: [{ uri: mockPicked, name: 'picked' }] }),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...path: string[]) => {
    const uri = path.join('/');
    return {
      uri,
      bytes: async () => mockDisk.get(uri),
      create: () => mockDisk.set(uri, new Uint8Array()),
      delete: () => mockDisk.delete(uri),
      open: () => ({
        writeBytes: (bytes: Uint8Array) => mockDisk.set(uri, Uint8Array.of(...mockDisk.get(uri)!, ...bytes)),
        close() {},
      }),
    };
  }),
}));

// Hermes has no compression streams, so workbooks must be read and written without.
Object.assign(globalThis, { CompressionStream: undefined, DecompressionStream: undefined });

// Nor has it Node's Buffer, from which the text decoder, as it loads, would conclude that it runs on Node.
beforeAll(() => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  require('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer });
});

async function importFile(uri: string) {
  mockPicked = uri;
  await press('Choose a file');
  await settle();
}

test('a phone imports a Windows file, shares it as CSV and as a workbook, and knows the workbook again', async () => {
  const { records } = await renderApp({ url: '/import' });
  mockDisk.set('file:///book', strToU8('Ticket;Date;Buyer;Crop;Bushels\n00123;5/8/26;Peña;YC;555,89', true));
  await importFile('file:///book');
  await press('Import 1 ticket');
  expect(await findTickets(records.farm, {})).toMatchObject([
    { ticketNo: '00123', date: '2026-05-08', netBushels: 555.89 },
  ]);

  await press('See tickets');
  for (const format of ['CSV', 'Excel (.xlsx)']) {
    await press('Export');
    await press(format);
  }
  expect(mockShared.map(({ mimeType }) => mimeType)).toEqual([
    'text/csv',
    expect.stringContaining('spreadsheetml'),
  ]);
  expect(strFromU8(mockDisk.get(mockShared[0].uri)!)).toContain('00123,2026-05-08,Peña,Corn');

  await press('Settings', 'tab');
  await press(/^Import/);
  await importFile(mockShared[1].uri);
  expect(await screen.findByText('1 already in the farm')).toBeTruthy();
});

test('a corrected file is offered as an update, with the totals, and can be undone', async () => {
  const { records } = await renderApp({ url: '/import' });
  const book = (bushels: number) => strToU8(`Ticket,Date,Buyer,Crop,Bushels\n1,5/8/26,ADM,Corn,${bushels}`);
  mockDisk.set('file:///first', book(500)).set('file:///second', book(510));
  await importFile('file:///first');
  await press('Import 1 ticket');
  await press('Import another file');
  await importFile('file:///second');
  expect(await screen.findByText('Now 500 bu')).toBeTruthy();
  await press('Update 1 ticket');
  expect(await findTickets(records.farm, {})).toMatchObject([{ netBushels: 510 }]);

  fireEvent.press((await screen.findAllByRole('button', { name: 'Undo' }))[0]);
  expect(await screen.findByText(/from 510 bu to 500 bu/)).toBeTruthy();
  await press('Undo the import');
  expect(await findTickets(records.farm, {})).toMatchObject([{ netBushels: 500 }]);
});

test('Stop takes effect between batches, which hold whole rows', async () => {
  jest.useFakeTimers();
  const job = new AbortController();
  const submitAll = jest.fn(async () => (job.abort(), []));
  const batches = [[{ name: 'contract.save' }, { name: 'ticket.save' }], [{ name: 'contract.save' }]];
  const saving = saveBatches({ submitAll }, batches as never, job);
  await jest.advanceTimersByTimeAsync(1);
  expect(await saving).toBe('You stopped it.');
  expect(submitAll.mock.calls).toEqual([[batches[0]]]);
});
