import { addBuyer, addContract, addTicket } from '@grain/ledger/testing';
import { strFromU8 } from 'fflate';

import { press, renderApp, screen } from '@/testing/render-app';

const mockFiles: Uint8Array[] = [];

// Jest cannot run `import()`, and the rest of the package needs the set-up in import.test.tsx.
jest.mock('@/features/export/load-sheets', () => ({
  loadSheets: async () => require('../../../../../packages/sheets/src/export/calendar'),
}));
jest.mock('@/platform/save-file', () => ({
  saveFile: async (_name: string, _type: string, pieces: Uint8Array[]) => mockFiles.push(...pieces),
}));

test('Home tells of a late check, and the deadlines go to a calendar', async () => {
  const seed = [
    addBuyer('coop', 'Riverside Co-op'),
    addContract('F-1', { startDate: '2098-10-01', endDate: '2098-10-31' }),
    addTicket('1', { date: '2020-10-12', unitPrice: 4.5 }),
  ];
  await renderApp({ seed });
  expect(await screen.findByTestId('deadlines')).toHaveTextContent(
    /A check from Riverside Co-op is late\$2,250.00 before charges, due since Oct 26, 2020/,
  );
  await press(/All deadlines/);
  await press('Add to a calendar');
  expect(strFromU8(mockFiles[0])).toMatch(/DATE:20981031.*SUMMARY:Last day to haul corn on F-1/s);
});
